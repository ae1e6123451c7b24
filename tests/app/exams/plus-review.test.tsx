import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { getRecordData, updateAccount } from "@/dev/canned-server/state";
import { enterText, launchApp, pressLabels } from "@/tests/support/drive-app";
import { flushBackgroundWork } from "@/tests/support/render-lesson";
import { pressTexts } from "@/tests/support/task-actions";
import { createTestServices } from "@/tests/support/test-services";

// The real sheet's worklets enumerate React Native's exports, which loads native modules.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00Z") }));

async function openReviewTab(signedInAs: "free" | "plus" = "plus") {
  const services = await launchApp(createTestServices({ signedInAs }));
  await pressLabels(/^Due today/);
  return services;
}

async function startExam() {
  const services = await openReviewTab();
  await pressLabels(/^Mock exam/, /^Testing basics, Not taken/, "Start exam");
  return services;
}

async function askAboutMistake() {
  await pressTexts("Why is my answer wrong?");
  await flushBackgroundWork();
}

test("on the free plan, a row opens the paywall with the feature's name", async () => {
  await openReviewTab("free");

  await pressLabels(/^Drills/);

  expect(screen.getByText("Plus unlocks “Drills”.")).toBeOnTheScreen();
});

describe("mock exam", () => {
  test("the submit dialog counts unanswered and flagged questions", async () => {
    await startExam();

    await pressLabels("Eleven", "Flag this question", "All questions", "Finish exam");

    expect(screen.getByText(/^2 questions have no answer.* 1 is still flagged/)).toBeOnTheScreen();
  });

  test("the review explains a wrong answer", async () => {
    await startExam();

    await pressLabels("Nine", "All questions", "Finish exam", "Submit", "Review answers");

    expect(screen.getByText('About "Nine".')).toBeOnTheScreen();
  });

  test("a running exam has no helper", async () => {
    await startExam();

    expect(screen.queryByLabelText("Ask helper")).toBeNull();
  });

  test("the review asks the helper about the chosen option", async () => {
    const services = await startExam();
    await pressLabels("Nine", "All questions", "Finish exam", "Submit", "Review answers");

    await pressLabels("Ask helper");
    await askAboutMistake();

    expect(services.server.getLoginUser("plus").helperMessages).toMatchObject([
      { taskId: expect.stringMatching(/^exam\.[\w-]+\.1$/), request: { attempt: ["within"] } },
    ]);
  });

  test("time that runs out offline gives the score on reconnection", async () => {
    const services = await startExam();
    act(() => services.setOnline(false));
    await pressLabels("Eleven");
    jest.setSystemTime(new Date("2027-01-11T13:01:00Z"));
    await flushBackgroundWork();
    expect(screen.getByText("Needs connection")).toBeOnTheScreen();

    act(() => services.setOnline(true));
    await flushBackgroundWork();

    expect(screen.getByText("1 of 3 correct")).toBeOnTheScreen();
  });

  test("the course list shows the score of an exam that ran out while it was closed", async () => {
    await startExam();
    await pressLabels("Eleven", "Close");

    jest.setSystemTime(new Date("2027-01-11T13:01:00Z"));
    await flushBackgroundWork();

    expect(screen.getByText("Best score 33%")).toBeOnTheScreen();
  });

  test("an answer that cannot be stored is reported and not shown as chosen", async () => {
    const services = await startExam();
    services.storage.isFull = true;

    await pressLabels("Eleven");

    expect(screen.getByText("That answer wasn’t saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Eleven")).not.toBeChecked();
  });

  test("a lapse locks the open exam", async () => {
    const services = await startExam();

    updateAccount(services.server.getLoginUser("plus"), { plan: "free" });
    await flushBackgroundWork();

    expect(screen.getByText("Plus unlocks “Mock exam”.")).toBeOnTheScreen();
  });
});

describe("drill", () => {
  async function finishRoundAfterOneMistake() {
    const services = await openReviewTab();
    await pressLabels(/^Drills/, /^Status codes/, "200 OK", "Check", "Try again");
    for (let index = 0; index < 10; index += 1) {
      await pressLabels("404 Not Found", "Check", /^(Continue|Finish)$/);
    }
    return services.server.getLoginUser("plus");
  }

  test("the best counts only first attempts", async () => {
    const user = await finishRoundAfterOneMistake();

    expect(getRecordData(user, "drillBest", "status-codes")?.correctCount).toBe(9);
  });

  test("the review asks the helper about the first attempt", async () => {
    const user = await finishRoundAfterOneMistake();

    await pressLabels(/^Review answers/, "Ask helper");
    await askAboutMistake();

    expect(user.helperMessages).toMatchObject([
      {
        taskId: expect.stringMatching(/^drill\.status-codes\.\d+$/),
        request: { attempt: ["200"] },
      },
    ]);
  });
});

describe("cheat sheets", () => {
  test("a sheet is found by its code", async () => {
    await openReviewTab();
    await pressLabels(/^Cheat sheets/);

    await enterText("Search 1 sheet", " GREP -c");

    expect(screen.getByText("Command line")).toBeOnTheScreen();
  });

  test("a snippet is copied offline", async () => {
    const services = await openReviewTab();
    act(() => services.setOnline(false));

    await pressLabels(/^Cheat sheets/, /^Command line/, "Copy: Count errors");

    expect(setStringAsync).toHaveBeenCalledWith("grep -c ERROR app.log");
  });
});
