import type { Page } from "@playwright/test";

import type { Anagrams } from "@/lib/games/anagrams";
import { type Crossword, typeLetter } from "@/lib/games/crossword/moves";
import { createGame, isGameFinished } from "@/lib/games/game";
import type { Quiz } from "@/lib/games/quiz";
import type { GameType } from "@/lib/games/schedule";
import { getWord } from "@/lib/games/terms";
import { getPosition } from "@/lib/games/word-search/grid";
import type { TestAccount } from "@/tests/e2e/support/accounts";
import { getButton } from "@/tests/e2e/support/lessons";
import { getRelativeDate } from "@/tests/e2e/support/review";

/** Generates today's game from the server's pool, as a second device would. */
export async function fetchGame<Type extends GameType>({ api }: TestAccount, type: Type) {
  const { data: pools } = await api.GET("/v1/games/pools");
  return createGame(pools![0]!.terms, type, getRelativeDate(0));
}

export async function openGame(page: Page, title: string): Promise<void> {
  await page.getByRole("tab", { name: "Games" }).click();
  await page.getByRole("button", { name: new RegExp(`^${title}, `) }).click();
}

export async function typeLetters(page: Page, ...texts: string[]): Promise<void> {
  for (const letter of texts.join("")) await getButton(page, letter).click();
}

/**
 * The letters to type for each entry, in clue order, which is the order that the cursor follows.
 * Crossings can complete the grid before the last entry is typed out, and the keyboard then closes.
 */
export function listKeystrokes(crossword: Crossword): string[] {
  let game = crossword;
  return crossword.entries.map(({ term }) => {
    let text = "";
    for (const letter of getWord(term)) {
      if (isGameFinished(game)) break;
      game = typeLetter(game, letter);
      text += letter;
    }
    return text;
  });
}

export function getGridCell(page: Page, cell: number) {
  const { row, column } = getPosition(cell);
  return page.getByRole("button", { name: `, row ${row + 1}, column ${column + 1}` });
}

export async function tapWord(page: Page, cells: number[]): Promise<void> {
  await getGridCell(page, cells[0]!).click();
  await getGridCell(page, cells.at(-1)!).click();
}

export async function dragWord(page: Page, cells: number[]): Promise<void> {
  await getGridCell(page, cells[0]!).hover();
  await page.mouse.down();
  for (const cell of cells.slice(1)) await getGridCell(page, cell).hover();
  await page.mouse.up();
}

export async function addTiles(page: Page, text: string): Promise<void> {
  for (const letter of text) await getButton(page, `Add ${letter}`).first().click();
}

export async function continueGame(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^(Next|See results)$/ }).click();
}

export async function solveRounds(page: Page, rounds: Anagrams["rounds"]): Promise<void> {
  for (const { term } of rounds) {
    await addTiles(page, getWord(term));
    await continueGame(page);
  }
}

export async function chooseOption(page: Page, text: string): Promise<void> {
  await page.getByRole("radio", { name: text, exact: true }).click();
  await getButton(page, "Check").click();
}

export async function answerQuestions(page: Page, questions: Quiz["questions"]): Promise<void> {
  for (const { term, optionField } of questions) {
    await chooseOption(page, term[optionField]);
    await continueGame(page);
  }
}
