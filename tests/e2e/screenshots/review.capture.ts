import { randomUUID } from "node:crypto";

import { captureScreen } from "@/tests/e2e/support/capture-screen";
import {
  failRequests,
  REQUEST_FAILURES,
  waitForFailure,
} from "@/tests/e2e/support/failing-requests";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { fetchLesson, getButton, openLesson } from "@/tests/e2e/support/lessons";
import { getRelativeDate, openReviewTab, pickLesson, pushEdits } from "@/tests/e2e/support/review";
import { buildCardState, buildNote } from "@/tests/support/seed-review";

const LESSON_IDS = ["what-testers-do", "expected-and-actual", "test-levels-and-types"];
const DUE_DAY_OFFSETS = [-2, 0, 0, 1, 1, 2, 2, 2, 3, 4, 4, 6, 6, 9, 9];
const LONG_NOTE = `https://moonbasket.example/${"orders/6027/".repeat(8)} ${"Check both sides. ".repeat(60)}`;

test("empty states", async ({ device: { page } }) => {
  await getButton(page, "Notes").click();
  await captureScreen(page, "notes-empty");
  await getButton(page, "Back").click();
  await openReviewTab(page);
  await expect(page.getByText("No cards yet")).toBeVisible();
  await captureScreen(page, "tab-empty");
  await page.getByRole("button", { name: /^Your mistakes/ }).click();
  await captureScreen(page, "mistakes-empty");
});

test("flashcards", async ({ account, openDevice }) => {
  const lessons = await Promise.all(LESSON_IDS.map((id) => fetchLesson(account, id)));
  await pushEdits(
    account,
    lessons
      .flatMap((lesson) => lesson.cards)
      .map(({ id }, index) => ({
        type: "cardState",
        key: id,
        data: buildCardState(getRelativeDate(DUE_DAY_OFFSETS[index] ?? 30)),
      })),
  );
  const { page } = await openDevice({ account });
  await expect(getButton(page, "Due today: 3 cards")).toBeVisible();
  await openReviewTab(page);
  await captureScreen(page, "tab");
  await getButton(page, "Start review").click();
  await expect(getButton(page, "Show answer")).toBeVisible();
  await captureScreen(page, "card-front");
  for (const grade of [/^Again/, /^Good/, /^Easy/]) {
    await getButton(page, "Show answer").click();
    if (grade.test("Good")) await captureScreen(page, "card-back");
    await page.getByRole("button", { name: grade }).click();
  }
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "card-summary");
  await getButton(page, "Done").click();
  await getButton(page, "Study a deck").click();
  await captureScreen(page, "decks");
  await page.getByRole("button", { name: `${lessons[0]?.topic}, ` }).click();
  await getButton(page, "Show answer").click();
  await captureScreen(page, "card-early");
});

test("questions and mistakes", async ({ account, openDevice }) => {
  const lesson = await fetchLesson(account, "test-levels-and-types");
  const data = { lastCorrectOn: null, lastWrongOn: getRelativeDate(-1) };
  await pushEdits(
    account,
    lesson.questions.slice(3).map(({ id }) => ({ type: "reviewResult", key: id, data })),
  );
  const { page } = await openDevice({ account });
  await pickLesson(page, /^Test questions/, lesson.topic);
  const wrongOption = lesson.questions[0]?.options.find((option) => !option.correct);
  await page.getByRole("radio", { name: wrongOption?.text }).click();
  await getButton(page, "Check").click();
  await captureScreen(page, "question-wrong");
  await getButton(page, "Report a problem").click();
  await page.getByRole("radio", { name: "There's a typo" }).click();
  await captureScreen(page, "report");
  await getButton(page, "Send report").click();
  await expect(page.getByText(/course editors/)).toBeVisible();
  await captureScreen(page, "report-sent");
  await page.reload();
  await openReviewTab(page);
  await page.getByRole("button", { name: /^Your mistakes/ }).click();
  await captureScreen(page, "mistakes");
  await getButton(page, "Back").click();
  await page.getByRole("button", { name: /^Glossary/ }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();
  await captureScreen(page, "glossary");
  await page.getByRole("searchbox").fill("xylophone");
  await captureScreen(page, "glossary-empty");
  await getButton(page, "Back").click();
  await page.getByRole("button", { name: /^Test questions/ }).click();
  await captureScreen(page, "questions");
  await page.getByRole("button", { expanded: false }).last().click();
  await page
    .getByRole("button", { name: /Locked$/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "questions-locked");
});

for (const failure of REQUEST_FAILURES) {
  test(`catalog: ${failure}`, async ({ account, openDevice }) => {
    const { page } = await openDevice({
      account,
      prepareContext: (context) => failRequests(context, /\/v1\/content\/catalog/, failure),
    });
    await openReviewTab(page);
    await waitForFailure(page, failure);
    await captureScreen(page, `tab-${failure}`);
  });

  test(`documents: ${failure}`, async ({ account, openDevice }) => {
    const { topic } = await fetchLesson(account, "what-testers-do");
    const { page } = await openDevice({
      account,
      prepareContext: (context) => failRequests(context, /\/v1\/content\/documents/, failure),
    });
    await pickLesson(page, /^Flashcard decks/, topic);
    await waitForFailure(page, failure);
    await captureScreen(page, `cards-${failure}`);
  });
}

test("search", async ({ device: { page } }) => {
  await getButton(page, "Search").click();
  await captureScreen(page, "search-start");
  await page.getByRole("searchbox").fill("regres");
  await expect(page.getByText(/Step \d/).first()).toBeVisible();
  await captureScreen(page, "search-results");
  await page.getByRole("searchbox").fill("xylophone");
  await expect(page.getByText("Nothing found")).toBeVisible();
  await captureScreen(page, "search-empty");
});

test("notes", async ({ account, openDevice }) => {
  const lesson = await fetchLesson(account, "what-testers-do");
  const texts = [
    "A person makes an error, that leaves a defect, and the defect causes a failure.",
    "QA prevents, QC finds.\nAsk which one the job is really about.",
    LONG_NOTE,
    "Say what I saw, not what I guess.",
  ];
  await pushEdits(
    account,
    texts.map((text, index) => ({
      type: "note",
      key: randomUUID(),
      data: { ...buildNote(lesson.id, lesson.steps[index + 1]!.id, text), baseVersion: 0 },
    })),
  );
  const { page } = await openDevice({ account });
  await getButton(page, "Notes").click();
  await getButton(page, "Delete note").last().click();
  await captureScreen(page, "notes-deleted");
  await getButton(page, "Back").click();
  await openLesson(page, lesson);
  await getButton(page, "Add a note").click();
  await page
    .getByRole("textbox")
    .fill("Testing gives information. It cannot prove there are no bugs.");
  await captureScreen(page, "note-sheet");
  await page.getByRole("textbox").fill(LONG_NOTE.repeat(2));
  await captureScreen(page, "note-too-long");
});
