import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { TaskPlayer } from "@/components/tasks/task-player";
import { playHaptic } from "@/lib/haptics";
import type { Task } from "@/lib/tasks/types";
import { SAMPLE_TASKS } from "@/tests/support/sample-tasks";
import { pressTexts, typeAnswer } from "@/tests/support/task-actions";

jest.mock("@/lib/haptics");

async function renderTask(task: Task) {
  const onCheck = jest.fn();
  const nextAction = { label: "Continue", onPress: jest.fn() };
  await renderAsync(
    <TaskPlayer task={task} seed="seed" nextAction={nextAction} onCheck={onCheck} />,
  );
  return { onCheck };
}

beforeEach(() => jest.clearAllMocks());

test.each(Object.values(SAMPLE_TASKS))(
  "disables Check on an unanswered $type task",
  async (task) => {
    await renderTask(task);

    expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
  },
);

test("shows only the first hint on request", async () => {
  await renderTask(SAMPLE_TASKS.single);

  await pressTexts("Hint");

  expect(screen.getByText("Look at the edge.")).toBeOnTheScreen();
  expect(screen.queryByText("Second hint.")).toBeNull();
});

test.each([
  ["$50.00", "success"],
  ["$25.00", "error"],
])("checking %s plays the %s haptic", async (option, expectedHaptic) => {
  await renderTask(SAMPLE_TASKS.single);

  await pressTexts(option, "Check");

  expect(playHaptic).toHaveBeenLastCalledWith(expectedHaptic);
});

test("announces the result", async () => {
  await renderTask(SAMPLE_TASKS.single);

  await pressTexts("$50.00", "Check");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "That's right. Set up the state, act, then observe.",
  );
});

describe("single", () => {
  test("submits the last selected option", async () => {
    const { onCheck } = await renderTask(SAMPLE_TASKS.single);

    await pressTexts("$25.00", "$50.00", "Check");

    expect(onCheck.mock.calls).toEqual([[["edge"]]]);
  });

  test("explains a wrong option without marking the correct one", async () => {
    await renderTask(SAMPLE_TASKS.single);

    await pressTexts("$25.00", "Check");

    expect(screen.getByLabelText("$25.00, wrong, About middle.")).toBeOnTheScreen();
    expect(screen.getByLabelText("$50.00")).not.toBeChecked();
  });

  test("explains every option in the solution", async () => {
    await renderTask(SAMPLE_TASKS.single);

    await pressTexts("$25.00", "Check", "See solution");

    expect(screen.getByLabelText("$50.00, right, About edge.")).toBeChecked();
    expect(screen.getByLabelText("$25.00, not an answer, About middle.")).not.toBeChecked();
  });

  test("does not submit the solution as an attempt", async () => {
    const { onCheck } = await renderTask(SAMPLE_TASKS.single);

    await pressTexts("$25.00", "Check", "See solution", "Continue");

    expect(onCheck.mock.calls).toEqual([[["middle"]]]);
  });
});

describe("multi", () => {
  test("states how many options are missing", async () => {
    await renderTask(SAMPLE_TASKS.multi);

    await pressTexts("$74.99", "Check");

    expect(screen.getByText("Right so far, but one is missing")).toBeOnTheScreen();
  });

  test("keeps only the correct options for the next try", async () => {
    const { onCheck } = await renderTask(SAMPLE_TASKS.multi);

    await pressTexts("$74.99", "$37.50", "Check", "Try again", "$75.00", "Check");

    expect(onCheck).toHaveBeenLastCalledWith(["below", "edge"]);
  });
});

describe("order", () => {
  test("is solved with one tap per item", async () => {
    await renderTask(SAMPLE_TASKS.order);

    await pressTexts("Open the shop", "Add items", "Apply the coupon", "Check");

    expect(screen.getByText("That's right")).toBeOnTheScreen();
  });

  test("announces the position of a tapped item", async () => {
    await renderTask(SAMPLE_TASKS.order);

    await pressTexts("Open the shop", "Add items");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Add items, position 2 of 3",
    );
  });

  test("gives a freed position to the next tapped item", async () => {
    await renderTask(SAMPLE_TASKS.order);

    await pressTexts("Apply the coupon", "Add items", "Apply the coupon", "Open the shop");

    expect(screen.getByLabelText("Open the shop, position 1 of 3")).toBeOnTheScreen();
  });

  test("marks each item as placed rightly or wrongly", async () => {
    await renderTask(SAMPLE_TASKS.order);

    await pressTexts("Open the shop", "Apply the coupon", "Add items", "Check");

    expect(screen.getByLabelText("Open the shop, position 1 of 3, right")).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Add items, position 3 of 3, wrong, This belongs before the coupon."),
    ).toBeOnTheScreen();
  });

  test("explains a wrong order at once", async () => {
    await renderTask(SAMPLE_TASKS.order);

    await pressTexts("Open the shop", "Apply the coupon", "Add items", "Check");

    expect(screen.getByText("Two steps are swapped")).toBeOnTheScreen();
    expect(screen.getByText("Set up the state, act, then observe.")).toBeOnTheScreen();
  });

  test("keeps the correctly placed items for the next try", async () => {
    const { onCheck } = await renderTask(SAMPLE_TASKS.order);
    await pressTexts("Open the shop", "Apply the coupon", "Add items", "Check");

    await pressTexts("Try again", "Add items", "Apply the coupon", "Check");

    expect(onCheck).toHaveBeenLastCalledWith(["open", "add", "apply"]);
  });
});

describe("match", () => {
  test("is solved with one tap per pair", async () => {
    await renderTask(SAMPLE_TASKS.match);

    await pressTexts("OK", "Created", "Not Found", "Check");

    expect(screen.getByText("That's right")).toBeOnTheScreen();
  });

  test("announces the pair and its position", async () => {
    await renderTask(SAMPLE_TASKS.match);

    await pressTexts("404", "Not Found");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "404, 3 of 3, matched with Not Found",
    );
  });

  test("lets a pair be changed", async () => {
    await renderTask(SAMPLE_TASKS.match);

    await pressTexts("Created", "200", "OK");

    expect(screen.getByLabelText("200, 1 of 3, matched with OK")).toBeOnTheScreen();
  });

  test("keeps the correct pairs for the next try", async () => {
    const { onCheck } = await renderTask(SAMPLE_TASKS.match);
    await pressTexts("Created", "OK", "Not Found", "Check");

    await pressTexts("Try again", "OK", "Created", "Check");

    expect(onCheck).toHaveBeenLastCalledWith(["ok", "created", "missing"]);
  });
});

describe("gap", () => {
  async function submitGaps(command: string, flag: string) {
    await renderTask(SAMPLE_TASKS.gap);
    typeAnswer("Gap 1 of 2", command);
    typeAnswer("Gap 2 of 2", flag);
    await pressTexts("Check");
  }

  test("explains a listed mistake", async () => {
    await submitGaps("log", "-oneline");

    expect(screen.getByText("Gap 2. A long flag has two hyphens.")).toBeOnTheScreen();
  });

  test("withholds the explanation that states the answer", async () => {
    await submitGaps("show", "--oneline");

    expect(screen.queryByText(/The command is log/)).toBeNull();
  });

  test("locks a correct gap and keeps a wrong one editable for the next try", async () => {
    await submitGaps("log", "-oneline");

    await pressTexts("Try again");

    expect(screen.getByLabelText("Gap 1 of 2, right")).toHaveProp("readOnly", true);
    expect(screen.getByLabelText("Gap 2 of 2")).toHaveDisplayValue("-oneline");
  });
});

describe("typed", () => {
  test("turns off autocorrect, capitalization and smart punctuation", async () => {
    await renderTask(SAMPLE_TASKS.typed);

    expect(screen.getByLabelText("Your answer").props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: "none",
      spellCheck: false,
      keyboardType: "ascii-capable",
    });
  });

  test("submits the text as typed", async () => {
    const { onCheck } = await renderTask(SAMPLE_TASKS.typed);
    typeAnswer("Your answer", "grep");

    await pressTexts("Check");

    expect(onCheck).toHaveBeenCalledWith(["grep"]);
  });

  test("checks on the return key", async () => {
    await renderTask(SAMPLE_TASKS.typed);
    typeAnswer("Your answer", "Grep ");

    fireEvent(screen.getByLabelText("Your answer"), "submitEditing");

    expect(screen.getByText("That's right")).toBeOnTheScreen();
  });

  test("ignores the return key on blank input", async () => {
    const { onCheck } = await renderTask(SAMPLE_TASKS.typed);
    typeAnswer("Your answer", "  ");

    fireEvent(screen.getByLabelText("Your answer"), "submitEditing");

    expect(onCheck).not.toHaveBeenCalled();
  });

  test("fills in the solution", async () => {
    await renderTask(SAMPLE_TASKS.typed);
    typeAnswer("Your answer", "find");

    await pressTexts("Check", "See solution");

    expect(screen.getByLabelText("Your answer, right")).toHaveDisplayValue("grep");
  });
});
