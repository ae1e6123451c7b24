import { type GameTerm, getWordStatus, type WordProgress } from "@/lib/games/terms";
import {
  generateWordSearch,
  type HiddenWord,
  type WordSearchPuzzle,
} from "@/lib/games/word-search/generate";

export interface WordSearch extends WordSearchPuzzle {
  type: "wordSearch";
  /** In the order that they were found. */
  foundTermIds: string[];
  /** The number of leading letters that are revealed, by term ID. */
  revealedCounts: Record<string, number>;
}

export function createWordSearch(terms: GameTerm[], seed: string): WordSearch {
  const puzzle = generateWordSearch(terms, seed);
  return { type: "wordSearch", ...puzzle, foundTermIds: [], revealedCounts: {} };
}

export function isWordFound(game: WordSearch, word: HiddenWord): boolean {
  return game.foundTermIds.includes(word.term.id);
}

export function listRevealedCells(game: WordSearch, word: HiddenWord): number[] {
  return word.cells.slice(0, game.revealedCounts[word.term.id] ?? 0);
}

/** The revealed cells of the words that are not found yet. */
export function listOpenRevealedCells(game: WordSearch): number[] {
  return game.words
    .filter((word) => !isWordFound(game, word))
    .flatMap((word) => listRevealedCells(game, word));
}

export function listWordSearchProgress(game: WordSearch): WordProgress[] {
  return game.words.map((word) => ({
    term: word.term,
    status: getWordStatus(isWordFound(game, word), !game.revealedCounts[word.term.id]),
  }));
}

function markWordFound(game: WordSearch, word: HiddenWord): WordSearch {
  return { ...game, foundTermIds: [...game.foundTermIds, word.term.id] };
}

/** Returns `game` itself unless the two cells, in either order, are the ends of an open word. */
export function selectLine(game: WordSearch, start: number, end: number): WordSearch {
  const word = game.words.find(({ cells }) =>
    [cells[0], cells.at(-1)].every((cell) => cell === start || cell === end),
  );
  return word && !isWordFound(game, word) ? markWordFound(game, word) : game;
}

/** The word that `revealLetter` acts on. */
export function findFirstOpenWord(game: WordSearch): HiddenWord | undefined {
  return game.words.find((word) => !isWordFound(game, word));
}

/** Reveals the next letter of the first open word. Its last letter finds the word. */
export function revealLetter(game: WordSearch): WordSearch {
  const word = findFirstOpenWord(game);
  if (!word) return game;
  const count = listRevealedCells(game, word).length + 1;
  const nextGame = { ...game, revealedCounts: { ...game.revealedCounts, [word.term.id]: count } };
  return count === word.cells.length ? markWordFound(nextGame, word) : nextGame;
}
