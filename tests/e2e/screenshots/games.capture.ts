import { getWord } from "@/lib/games/terms";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import { expect, test } from "@/tests/e2e/support/fixtures";
import {
  addTiles,
  answerQuestions,
  chooseOption,
  continueGame,
  fetchGame,
  openGame,
  solveEntries,
  tapWord,
  typeLetters,
} from "@/tests/e2e/support/games";
import { getButton } from "@/tests/e2e/support/lessons";

const DAY_MS = 24 * 60 * 60 * 1000;

test("crossword", async ({ account, device }) => {
  const { page } = device;
  const { entries } = await fetchGame(account, "crossword");
  await expect(page.getByRole("button", { name: /: Play$/ })).toBeVisible();
  await captureScreen(page, "home");
  await openGame(page, "Crossword");
  await solveEntries(page, entries.slice(0, 2));
  await getButton(page, "Reveal a letter").click();
  await typeLetters(page, "Z");
  await getButton(page, "Check").click();
  await captureScreen(page, "crossword");
  await getButton(page, "Clues").click();
  await captureScreen(page, "crossword-clues");
  await device.clock.setSystemTime(Date.now() + DAY_MS);
  await device.restartApp();
  await openGame(page, "Crossword");
  await captureScreen(page, "earlier-game");
});

test("word search", async ({ account, device: { page } }) => {
  const { words } = await fetchGame(account, "wordSearch");
  await openGame(page, "Word search");
  await captureScreen(page, "word-search-start");
  for (const { cells } of words.slice(0, 4)) await tapWord(page, cells);
  await getButton(page, "Reveal a letter").click();
  await captureScreen(page, "word-search");
  for (const { cells } of words.slice(4)) await tapWord(page, cells);
  await captureScreen(page, "word-search-finished");
});

test("anagrams", async ({ account, device: { page } }) => {
  const { rounds } = await fetchGame(account, "anagrams");
  const word = getWord(rounds[0]!.term);
  await openGame(page, "Anagrams");
  await getButton(page, "Reveal a letter").click();
  await addTiles(page, word.slice(1, 2));
  await captureScreen(page, "anagrams");
  await addTiles(page, word.slice(2));
  await captureScreen(page, "anagrams-solved");
});

test("quiz, result and tab", async ({ account, device: { page } }) => {
  const { questions } = await fetchGame(account, "quiz");
  const { term, options } = questions[0]!;
  await openGame(page, "Quiz");
  await chooseOption(page, options.find((option) => option !== term)!.term);
  await captureScreen(page, "quiz-wrong");
  await continueGame(page);
  await captureScreen(page, "quiz");
  await answerQuestions(page, questions.slice(1));
  await captureScreen(page, "result");
  await getButton(page, "Back").click();
  await captureScreen(page, "tab");
});
