import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { putRecord } from "@/dev/canned-server/state";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { createFreeServices } from "@/tests/support/paywall";
import { flushBackgroundWork } from "@/tests/support/render-lesson";
import { buildFinishedProgress, createServicesWithProgress } from "@/tests/support/seed-progress";
import { buildCardState } from "@/tests/support/seed-review";
import { pressTexts } from "@/tests/support/task-actions";
import { createTestServices } from "@/tests/support/test-services";

// The real sheet's worklets enumerate React Native's exports, which loads native modules.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z") }));

async function openFlippedDueCard() {
  const services = await launchApp(
    createServicesWithProgress({ "basics-1": buildFinishedProgress(80) }),
  );
  await pressLabels("Due today: 1 card", "Start review", "Show answer");
  return services;
}

async function openFirstLessonOf(rowLabel: RegExp) {
  await pressLabels(/^Due today/, rowLabel);
  await fireEventAsync.press(screen.getAllByLabelText(/^Testing basics, 1 /)[0]!);
  await flushBackgroundWork();
}

describe("flashcards", () => {
  test("a graded card leaves the due list", async () => {
    await openFlippedDueCard();

    await pressLabels("Good, 2 days", "Done");

    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });

  test("undo makes the card new again", async () => {
    await openFlippedDueCard();

    await pressLabels("Easy, 4 days", "Undo last card", "Show answer");

    expect(screen.getByLabelText("Good, 2 days")).toBeOnTheScreen();
  });

  test("a grade that cannot be stored keeps the card on screen", async () => {
    const services = await openFlippedDueCard();
    services.storage.isFull = true;

    await pressLabels("Good, 2 days");

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByText("At the edges")).toBeOnTheScreen();
  });

  test("a purchase for a locked deck returns to the decks", async () => {
    await launchApp(createFreeServices());
    await pressLabels(/^Due today/, /^Flashcard decks/);
    await fireEventAsync.press(screen.getAllByRole("button", { expanded: false }).at(-1)!);
    await fireEventAsync.press(screen.getAllByLabelText(/Locked$/i)[0]!);
    await flushBackgroundWork();

    await pressLabels(/free trial$/);

    expect(screen.getByRole("heading", { name: "Flashcard decks" })).toBeOnTheScreen();
  });

  test("a card that is not due offers no grades", async () => {
    const services = createTestServices({ signedInAs: "free" });
    putRecord(
      services.server.getLoginUser("free"),
      "cardState",
      "basics-1.card",
      buildCardState("2027-05-04"),
    );
    await launchApp(services);
    await openFirstLessonOf(/^Flashcard decks/);

    await pressLabels("Show answer");

    expect(screen.getByText(/Not due until May 4/)).toBeOnTheScreen();
    expect(screen.queryByText("Good")).toBeNull();
  });
});

describe("questions", () => {
  test("a wrong answer explains every option", async () => {
    await launchApp();
    await openFirstLessonOf(/^Test questions/);

    await pressLabels("Nine", "Check");

    expect(screen.getByLabelText('Nine, wrong, About "Nine".')).toBeOnTheScreen();
    expect(screen.getByLabelText('Eleven, right, About "Eleven".')).toBeOnTheScreen();
  });

  test("a wrong answer names the right one beside the actions", async () => {
    await launchApp();
    await openFirstLessonOf(/^Test questions/);

    await pressLabels("Nine", "Check");

    expect(screen.getByText("Answer: Eleven")).toBeOnTheScreen();
  });

  test("a report made offline is sent on reconnect", async () => {
    const services = await launchApp();
    await openFirstLessonOf(/^Test questions/);
    act(() => services.setOnline(false));
    await pressLabels("Report a problem", "There's a typo", "Send report");

    act(() => services.setOnline(true));
    await flushBackgroundWork();

    expect(services.server.getLoginUser("free").problemReports).toEqual([
      { itemId: "basics-1.question", contentVersion: "1", reason: "typo", comment: "" },
    ]);
  });
});

test("an earlier mistake is cleared by solving its task", async () => {
  const services = createTestServices({ signedInAs: "free" });
  const summary = { attemptCount: 1, lastCorrectOn: null, lastWrongOn: "2027-01-10" };
  putRecord(services.server.getLoginUser("free"), "taskSummary", "basics-1.single", summary);
  await launchApp(services);
  await pressLabels(/^Due today/, "Your mistakes, 1 to try again", "Try 1 again");

  await pressTexts("$50.00", "Check", "Finish");
  await pressLabels("Done");

  expect(screen.getByText("No mistakes to fix")).toBeOnTheScreen();
});

test("the glossary finds a term by a word of its definition", async () => {
  await launchApp();
  await pressLabels(/^Due today/, /^Glossary/);

  await enterText("Search 1 term", "Flaw");

  expect(screen.getByText("defect")).toBeOnTheScreen();
});
