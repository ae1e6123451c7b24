import { findBlockedRanges } from "@/lib/games/blocked-words";
import { type GameTerm, getWord } from "@/lib/games/terms";
import {
  ALL_CELLS,
  FULL_LINES,
  type Step,
  traceLine,
  WORD_STEPS,
} from "@/lib/games/word-search/grid";
import { shuffleItems } from "@/lib/tasks/shuffle";

const WORD_COUNT = 7;
const MAX_ATTEMPT_COUNT = 500;
// Roughly English letter frequencies, so that the hidden words do not stand out.
const FILLER_LETTERS = [..."EEEEEEAAAAIIIOOOUUTTTTNNNRRRRSSLLLDDDHHCCMMPPBGFVWYK".repeat(2)];

export interface HiddenWord {
  term: GameTerm;
  cells: number[];
}

export interface WordSearchPuzzle {
  letters: string[];
  /** In alphabetical order. */
  words: HiddenWord[];
}

function reverseText(text: string): string {
  return [...text].reverse().join("");
}

/** Whether one word contains the other, like VALID and INVALID, which would hide it twice. */
function areWordsNested(first: string, second: string): boolean {
  if (first.length < second.length) return areWordsNested(second, first);
  return first.includes(second) || first.includes(reverseText(second));
}

function findFreeLine(letters: string[], word: string, step: Step, startCells: number[]) {
  for (const start of startCells) {
    const cells = traceLine(start, step, word.length);
    const isFree = cells.every((cell, index) => !letters[cell] || letters[cell] === word[index]);
    if (cells.length === word.length && isFree) return cells;
  }
  return undefined;
}

function buildPuzzle(terms: GameTerm[], seed: string): WordSearchPuzzle {
  const letters = ALL_CELLS.map(() => "");
  const words: HiddenWord[] = [];
  const startCells = shuffleItems(ALL_CELLS, `${seed}/cells`);
  for (const term of terms) {
    const word = getWord(term);
    if (words.some((hidden) => areWordsNested(getWord(hidden.term), word))) continue;
    const step = WORD_STEPS[words.length % WORD_STEPS.length]!;
    const cells = findFreeLine(letters, word, step, startCells);
    if (!cells) continue;
    cells.forEach((cell, index) => (letters[cell] = word.charAt(index)));
    words.push({ term, cells });
    if (words.length === WORD_COUNT) break;
  }
  words.sort((first, second) => (getWord(first.term) < getWord(second.term) ? -1 : 1));
  const filler = shuffleItems(FILLER_LETTERS, seed);
  return { letters: letters.map((letter, cell) => letter || filler[cell]!), words };
}

/** Whether any line holds a blocked word or a second copy of a hidden word. */
function hasUnintendedWord({ letters, words }: WordSearchPuzzle): boolean {
  const spellings = words.flatMap(({ term }) => [getWord(term), reverseText(getWord(term))]);
  return FULL_LINES.some((line) => {
    const text = line.map((cell) => letters[cell]).join("");
    const ranges = findBlockedRanges(text);
    for (const spelling of spellings.filter((candidate) => text.includes(candidate))) {
      for (const start of [text.indexOf(spelling), text.lastIndexOf(spelling)]) {
        ranges.push({ start, end: start + spelling.length });
      }
    }
    // A match within a hidden word, as in ASSERTION, is part of that word.
    return ranges.some(({ start, end }) =>
      words.every(({ cells }) => !cells.includes(line[start]!) || !cells.includes(line[end - 1]!)),
    );
  });
}

export function generateWordSearch(terms: GameTerm[], seed: string): WordSearchPuzzle {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const puzzle = buildPuzzle(terms, `${seed}/${attempt}`);
    const isComplete = puzzle.words.length === WORD_COUNT;
    if (isComplete && !hasUnintendedWord(puzzle)) return puzzle;
  }
  throw new Error(`No word search after ${MAX_ATTEMPT_COUNT} attempts: seed=${seed}`);
}
