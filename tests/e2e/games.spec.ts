import { expect, test } from "@/tests/e2e/support/fixtures";
import {
  answerQuestions,
  continueGame,
  dragWord,
  fetchGame,
  listKeystrokes,
  openGame,
  solveRounds,
  tapWord,
  typeLetters,
} from "@/tests/e2e/support/games";
import { getButton } from "@/tests/e2e/support/lessons";

// Every control is found by its role and accessible name, on the smallest supported screen.
test.use({ viewport: { width: 320, height: 568 } });

test("the crossword is solved across an offline restart", async ({ account, device }) => {
  const { page } = device;
  const keystrokes = listKeystrokes(await fetchGame(account, "crossword"));
  await openGame(page, "Crossword");
  await typeLetters(page, ...keystrokes.slice(0, 1));

  await device.goOffline();
  await device.restartApp();
  await openGame(page, "Crossword");
  await typeLetters(page, ...keystrokes.slice(1));
  await continueGame(page);

  await expect(page.getByText("Flawless!")).toBeVisible();
});

test("the word search is solved by drags and taps", async ({ account, device: { page } }) => {
  const { words } = await fetchGame(account, "wordSearch");
  await openGame(page, "Word search");

  for (const { cells } of words.slice(0, 2)) await dragWord(page, cells);
  for (const { cells } of words.slice(2)) await tapWord(page, cells);
  await continueGame(page);

  await expect(page.getByText("7 of 7 words without help")).toBeVisible();
});

test("the anagrams end in links to lessons", async ({ account, device: { page } }) => {
  const { rounds } = await fetchGame(account, "anagrams");
  await openGame(page, "Anagrams");

  await solveRounds(page, rounds);

  await expect(page.getByRole("link", { name: /^Lesson: / })).toHaveCount(5);
});

test("a quiz result and its streak day sync", async ({ account, device: { page }, openDevice }) => {
  const { questions } = await fetchGame(account, "quiz");
  await openGame(page, "Quiz");

  await answerQuestions(page, questions);

  const tablet = await openDevice({ account });
  await expect(tablet.page.getByLabel("Streak: 1 day")).toBeVisible();
  await tablet.page.getByRole("tab", { name: "Games" }).click();
  await expect(getButton(tablet.page, "Quiz, Scored 5 of 5")).toBeVisible();
});
