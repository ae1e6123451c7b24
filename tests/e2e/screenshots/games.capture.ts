import { spellTiles } from "@/lib/games/anagrams";
import { getWord } from "@/lib/games/terms";
import { captureScreen } from "@/tests/e2e/support/capture-screen";
import {
  failRequests,
  REQUEST_FAILURES,
  waitForFailure,
} from "@/tests/e2e/support/failing-requests";
import { expect } from "@/tests/e2e/support/fixtures";
import {
  addTiles,
  answerQuestions,
  chooseOption,
  continueGame,
  fetchGame,
  listKeystrokes,
  openGame,
  solveRounds,
  tapWord,
  typeLetters,
} from "@/tests/e2e/support/games";
import { getButton } from "@/tests/e2e/support/lessons";
import { test } from "@/tests/e2e/support/without-lessons";

const DAY_MS = 24 * 60 * 60 * 1000;
const POOLS_URL = /\/v1\/games\/pools/;

test("crossword", async ({ account, device }) => {
  const { page } = device;
  const keystrokes = listKeystrokes(await fetchGame(account, "crossword"));
  await openGame(page, "Crossword");
  await typeLetters(page, ...keystrokes.slice(0, 2));
  await getButton(page, "Reveal a letter").click();
  await typeLetters(page, "Z");
  await getButton(page, "Check").click();
  await captureScreen(page, "crossword");
  // A tablet shows the clues beside the grid.
  if (await getButton(page, "Clues").isVisible()) await getButton(page, "Clues").click();
  await captureScreen(page, "crossword-clues");
  await device.clock.setSystemTime(Date.now() + DAY_MS);
  await device.restartApp();
  await openGame(page, "Crossword");
  await captureScreen(page, "earlier-game");
});

test("solved crossword", async ({ account, device: { page } }) => {
  const keystrokes = listKeystrokes(await fetchGame(account, "crossword"));
  await openGame(page, "Crossword");
  await typeLetters(page, ...keystrokes);
  await expect(page.getByText("Crossword solved")).toBeVisible();
  await captureScreen(page, "crossword-finished");
});

test("word search", async ({ account, device: { page } }) => {
  const { words } = await fetchGame(account, "wordSearch");
  await openGame(page, "Word search");
  await captureScreen(page, "word-search-start");
  for (const { cells } of words.slice(0, 4)) await tapWord(page, cells);
  await getButton(page, "Reveal a letter").click();
  await captureScreen(page, "word-search");
  await getButton(page, "Use arrows").click();
  await getButton(page, "Move left").click();
  await captureScreen(page, "word-search-arrows");
  for (const { cells } of words.slice(4)) await tapWord(page, cells);
  await captureScreen(page, "word-search-finished");
});

test("anagrams", async ({ account, device: { page } }) => {
  const { rounds } = await fetchGame(account, "anagrams");
  const word = getWord(rounds[0]!.term);
  const lastRound = rounds.at(-1)!;
  await openGame(page, "Anagrams");
  await getButton(page, "Reveal a letter").click();
  await addTiles(page, word.slice(1, 2));
  await captureScreen(page, "anagrams");
  await addTiles(page, word.slice(2));
  await captureScreen(page, "anagrams-solved");
  await continueGame(page);
  await solveRounds(page, rounds.slice(1, -1));
  await addTiles(page, spellTiles(lastRound.term, lastRound.tiles));
  await captureScreen(page, "anagrams-longest-wrong");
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
  await page.getByRole("heading", { name: "Games" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "tab");
});

for (const failure of REQUEST_FAILURES) {
  test(`pools: ${failure}`, async ({ account, openDevice }) => {
    const { page } = await openDevice({
      account,
      prepareContext: (context) => failRequests(context, POOLS_URL, failure),
    });
    await page.getByRole("tab", { name: "Games" }).click();
    await waitForFailure(page, failure);
    await captureScreen(page, `tab-${failure}`);
  });
}

test("no pools", async ({ account, openDevice }) => {
  const { page } = await openDevice({
    account,
    prepareContext: (context) =>
      context.route(POOLS_URL, async (route) =>
        route.fulfill({ response: await route.fetch(), json: [] }),
      ),
  });
  await page.getByRole("tab", { name: "Games" }).click();
  await expect(page.getByText("No puzzles yet")).toBeVisible();
  await captureScreen(page, "tab-empty");
});
