import {
  type CrosswordEntry,
  type CrosswordPuzzle,
  generateCrossword,
} from "@/lib/games/crossword/generate";
import { type GameTerm, getWordStatus, type WordProgress } from "@/lib/games/terms";

export interface Crossword extends CrosswordPuzzle {
  type: "crossword";
  /** The typed letter of each cell, or "". */
  letters: string[];
  revealedCells: number[];
  /** Cells that a check found wrong and that have not been edited since. */
  wrongCells: number[];
  entryIndex: number;
  cursorCell: number;
}

export function createCrossword(terms: GameTerm[], seed: string): Crossword {
  const puzzle = generateCrossword(terms, seed);
  return {
    type: "crossword",
    ...puzzle,
    letters: puzzle.solution.map(() => ""),
    revealedCells: [],
    wrongCells: [],
    entryIndex: 0,
    cursorCell: puzzle.entries[0]!.cells[0]!,
  };
}

export function getActiveEntry(game: Crossword): CrosswordEntry {
  return game.entries[game.entryIndex]!;
}

export function isEntrySolved(game: Crossword, entry: CrosswordEntry): boolean {
  return entry.cells.every((cell) => game.letters[cell] === game.solution[cell]);
}

export function isCellSolved(game: Crossword, cell: number): boolean {
  return game.entries.some((entry) => entry.cells.includes(cell) && isEntrySolved(game, entry));
}

function isCellLocked(game: Crossword, cell: number): boolean {
  return game.revealedCells.includes(cell) || isCellSolved(game, cell);
}

export function listCrosswordProgress(game: Crossword): WordProgress[] {
  return game.entries.map((entry) => {
    const hasRevealedCell = entry.cells.some((cell) => game.revealedCells.includes(cell));
    return {
      term: entry.term,
      status: getWordStatus(isEntrySolved(game, entry), !hasRevealedCell),
    };
  });
}

export function selectEntry(game: Crossword, entryIndex: number): Crossword {
  return { ...game, entryIndex, cursorCell: game.entries[entryIndex]!.cells[0]! };
}

/** Selects the nearest unsolved entry after (1) or before (-1) the active one, cyclically. */
export function selectAdjacentEntry(game: Crossword, step: 1 | -1): Crossword {
  const count = game.entries.length;
  const entryIndex = game.entries
    .map((_, offset) => (game.entryIndex + step * (offset + 1) + count) % count)
    .find((index) => !isEntrySolved(game, game.entries[index]!));
  return entryIndex === undefined ? game : selectEntry(game, entryIndex);
}

/** Moves the cursor. Selecting the cursor's own cell switches direction at a crossing. */
export function selectCell(game: Crossword, cell: number): Crossword {
  const activeEntry = getActiveEntry(game);
  const entries = game.entries.filter((entry) => entry.cells.includes(cell));
  const preferredEntry =
    cell === game.cursorCell
      ? entries.find((entry) => entry !== activeEntry)
      : (entries.find((entry) => entry === activeEntry) ??
        entries.find((entry) => !isEntrySolved(game, entry)));
  const entryIndex = game.entries.indexOf(preferredEntry ?? entries[0]!);
  return { ...game, entryIndex, cursorCell: cell };
}

function setLetter(game: Crossword, cell: number, letter: string): Crossword {
  return {
    ...game,
    letters: game.letters.map((current, index) => (index === cell ? letter : current)),
    wrongCells: game.wrongCells.filter((wrongCell) => wrongCell !== cell),
  };
}

/** The active entry's cells from the cursor to its end. */
function listRemainingCells(game: Crossword): number[] {
  return getActiveEntry(game).cells.filter((cell) => cell >= game.cursorCell);
}

function moveCursorPast(game: Crossword, cell: number): Crossword {
  const { cells } = getActiveEntry(game);
  return { ...game, cursorCell: cells.find((nextCell) => nextCell > cell) ?? cell };
}

/** A solved entry keeps the cursor until its locked last letters have been typed or skipped. */
function advanceCursor(game: Crossword, cell: number): Crossword {
  const entry = getActiveEntry(game);
  const isComplete = isEntrySolved(game, entry) && cell === entry.cells.at(-1);
  return isComplete ? selectAdjacentEntry(game, 1) : moveCursorPast(game, cell);
}

/** A locked letter can be typed or left out: any other letter goes to the next unlocked cell. */
export function typeLetter(game: Crossword, letter: string): Crossword {
  const cell = listRemainingCells(game).find(
    (candidate) => game.letters[candidate] === letter || !isCellLocked(game, candidate),
  );
  if (cell !== undefined) return advanceCursor(setLetter(game, cell, letter), cell);
  if (!isEntrySolved(game, getActiveEntry(game))) return game;
  const nextGame = selectAdjacentEntry(game, 1);
  return nextGame === game ? game : typeLetter(nextGame, letter);
}

/** Clears the cursor's letter or, if there is none to clear, the previous unlocked cell. */
export function deleteLetter(game: Crossword): Crossword {
  const { cursorCell, letters } = game;
  const cell = getActiveEntry(game)
    .cells.filter((candidate) => !isCellLocked(game, candidate))
    .filter(
      (candidate) => candidate < cursorCell || (candidate === cursorCell && letters[candidate]),
    )
    .at(-1);
  return cell === undefined ? game : { ...setLetter(game, cell, ""), cursorCell: cell };
}

export function checkLetters(game: Crossword): Crossword {
  const wrongCells = game.letters.flatMap((letter, cell) =>
    letter && letter !== game.solution[cell] ? [cell] : [],
  );
  return { ...game, wrongCells };
}

/** Reveals the first empty or wrong cell from the cursor, in the nearest unsolved entry. */
export function revealLetter(game: Crossword): Crossword {
  const target = isEntrySolved(game, getActiveEntry(game)) ? selectAdjacentEntry(game, 1) : game;
  const cell = [...listRemainingCells(target), ...getActiveEntry(target).cells].find(
    (candidate) => game.letters[candidate] !== game.solution[candidate],
  );
  if (cell === undefined) return game;
  const revealedCells = [...game.revealedCells, cell];
  return advanceCursor({ ...setLetter(target, cell, game.solution[cell]!), revealedCells }, cell);
}
