import { CANNED_POOL } from "@/dev/canned-server/routes/games";
import { type Anagrams, spellTiles } from "@/lib/games/anagrams";
import { BLOCKED_WORDS } from "@/lib/games/blocked-words";
import type { Crossword } from "@/lib/games/crossword/moves";
import { createGame, type Game, listWordProgress } from "@/lib/games/game";
import type { Quiz } from "@/lib/games/quiz";
import { GAME_TYPES } from "@/lib/games/schedule";
import { getWord, selectPool } from "@/lib/games/terms";
import { FULL_LINES, GRID_SIZE } from "@/lib/games/word-search/grid";
import type { WordSearch } from "@/lib/games/word-search/moves";
import { addDays } from "@/lib/time/local-date";
import { readGameTerms } from "@/scripts/game-terms";

const TERMS = readGameTerms();
const DATES = Array.from({ length: 1000 }, (_, index) => addDays("2027-01-01", index));
const GAMES = {
  crossword: DATES.map((date) => createGame(TERMS, "crossword", date)),
  wordSearch: DATES.map((date) => createGame(TERMS, "wordSearch", date)),
  anagrams: DATES.map((date) => createGame(TERMS, "anagrams", date)),
  quiz: DATES.map((date) => createGame(TERMS, "quiz", date)),
};

const listWords = (game: Game) => listWordProgress(game).map(({ term }) => getWord(term));
const listFailingDates = <State>(games: State[], isValid: (game: State) => boolean) =>
  DATES.filter((_, index) => !isValid(games[index]!));
const isSameList = (first: Iterable<string>, second: Iterable<string>) =>
  `${[...first].sort()}` === `${[...second].sort()}`;

function listRepeatedWords(games: Game[]) {
  const wordLists = games.map(listWords);
  return wordLists.flatMap((words, index) => {
    const recentWords = wordLists.slice(Math.max(index - 7, 0), index).flat();
    return words.filter((word) => recentWords.includes(word));
  });
}

describe.each(GAME_TYPES)("%s", (type) => {
  test("repeats no word within 7 days", () => {
    expect(listRepeatedWords(GAMES[type])).toEqual([]);
  });

  test("repeats no word within 7 days of a pool change", () => {
    const newTerms = TERMS.filter((_, index) => index % 20 !== 0);
    const newGames = DATES.slice(8, 16).map((date) => createGame(newTerms, type, date));

    expect(listRepeatedWords([...GAMES[type].slice(0, 8), ...newGames])).toEqual([]);
  });

  test("is the same when generated again", () => {
    expect(createGame(TERMS, type, DATES[5]!)).toEqual(GAMES[type][5]);
  });

  test("is complete with a small pool", () => {
    const wordCounts = DATES.slice(0, 16).map(
      (date) => listWords(createGame(CANNED_POOL.terms, type, date)).length,
    );

    expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(5);
  });
});

describe("crossword", () => {
  function listLetterRuns({ solution, columnCount }: Crossword) {
    const rows: string[][] = [];
    const columns: string[][] = [];
    solution.forEach((letter, cell) => {
      (rows[Math.floor(cell / columnCount)] ??= []).push(letter || " ");
      (columns[cell % columnCount] ??= []).push(letter || " ");
    });
    return [...rows, ...columns].flatMap((line) => line.join("").match(/\w{2,}/g) ?? []);
  }

  function isConnected({ entries }: Crossword) {
    const reachedEntries = new Set([entries[0]!]);
    for (const { cells } of reachedEntries) {
      entries
        .filter((entry) => entry.cells.some((cell) => cells.includes(cell)))
        .forEach((entry) => reachedEntries.add(entry));
    }
    return reachedEntries.size === entries.length;
  }

  test.each<[string, (game: Crossword) => boolean]>([
    ["has 6 to 9 entries", ({ entries }) => entries.length >= 6 && entries.length <= 9],
    ["is connected", isConnected],
    [
      "spells its entries and nothing else",
      (game) => isSameList(listLetterRuns(game), listWords(game)),
    ],
    [
      "fits 9 columns and 8 rows",
      (game) => game.columnCount <= 9 && game.solution.length <= 8 * game.columnCount,
    ],
  ])("%s", (_, isValid) => {
    expect(listFailingDates(GAMES.crossword, isValid)).toEqual([]);
  });
});

describe("word search", () => {
  const LINES = [...FULL_LINES, ...FULL_LINES.map((line) => [...line].reverse())];
  // All lines in one sequence, with a cell outside the grid between each two.
  const CELLS = LINES.flatMap((line) => [...line, GRID_SIZE ** 2]);

  /** The cells of each occurrence of one of `words`, in all eight directions. */
  function findOccurrences({ letters }: WordSearch, words: string[]) {
    const text = CELLS.map((cell) => letters[cell] ?? " ").join("");
    return words
      .filter((word) => text.includes(word))
      .flatMap((word) =>
        Array.from(text.matchAll(new RegExp(`(?=${word})`, "g")), ({ index }) =>
          CELLS.slice(index, index + word.length),
        ),
      );
  }

  test("has 9 rows, 9 columns and 34 diagonals that cover each cell 4 times", () => {
    expect([FULL_LINES.length, FULL_LINES.flat().length]).toEqual([52, 324]);
  });

  test("holds each of its 7 words once, at the stated cells", () => {
    const isValid = (game: WordSearch) =>
      game.words.length === 7 &&
      isSameList(
        findOccurrences(game, listWords(game)).map(String),
        game.words.map(({ cells }) => String(cells)),
      );

    expect(listFailingDates(GAMES.wordSearch, isValid)).toEqual([]);
  });

  test("spells no blocked word outside a hidden word", () => {
    const isValid = (game: WordSearch) =>
      findOccurrences(game, BLOCKED_WORDS).every((cells) =>
        game.words.some((word) => cells.every((cell) => word.cells.includes(cell))),
      );

    expect(listFailingDates(GAMES.wordSearch, isValid)).toEqual([]);
  });
});

test("anagrams has 5 rounds whose tiles are the answer's letters in another order", () => {
  const isValid = ({ rounds }: Anagrams) =>
    rounds.length === 5 &&
    rounds.every(({ term, tiles }) => {
      const text = spellTiles(term, tiles);
      return text !== getWord(term) && isSameList(text, getWord(term));
    });

  expect(listFailingDates(GAMES.anagrams, isValid)).toEqual([]);
});

test("quiz has 5 questions of 4 distinct options that include the answer", () => {
  const isValid = ({ questions }: Quiz) =>
    questions.length === 5 &&
    questions.every(
      ({ term, options, optionField }) =>
        options.includes(term) && new Set(options.map((option) => option[optionField])).size === 4,
    );

  expect(listFailingDates(GAMES.quiz, isValid)).toEqual([]);
});

test.each([
  ["2027-01-17", "2000-01-01"],
  ["2027-01-18", "2027-01-18"],
])("the date %s uses the pool of %s", (date, expectedDate) => {
  const pools = ["2000-01-01", "2027-01-18"].map((effectiveOn) => ({ effectiveOn, terms: [] }));

  expect(selectPool(pools, date)?.effectiveOn).toBe(expectedDate);
});
