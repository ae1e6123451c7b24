import { CANNED_POOL } from "@/dev/canned-server/routes/games";
import * as anagrams from "@/lib/games/anagrams";
import * as crossword from "@/lib/games/crossword/moves";
import { createGame, type Game, isGameFinished, listWordProgress } from "@/lib/games/game";
import { snapDragEnd } from "@/lib/games/word-search/grid";
import * as wordSearch from "@/lib/games/word-search/moves";

const buildTerm = (term: string) => ({ id: term, term, clue: "", definition: "", lesson: "" });
const listStatuses = (game: Game) => listWordProgress(game).map(({ status }) => status);

describe("crossword", () => {
  // LOG across the top row, and GIT down the right column.
  const EMPTY_GAME: crossword.Crossword = {
    type: "crossword",
    columnCount: 3,
    solution: ["L", "O", "G", "", "", "I", "", "", "T"],
    entries: [
      { term: buildTerm("log"), number: 1, direction: "across", cells: [0, 1, 2] },
      { term: buildTerm("git"), number: 2, direction: "down", cells: [2, 5, 8] },
    ],
    letters: Array(9).fill(""),
    revealedCells: [],
    wrongCells: [],
    entryIndex: 0,
    cursorCell: 0,
  };
  const typeText = (text: string, game = EMPTY_GAME) =>
    [...text].reduce((current, letter) => crossword.typeLetter(current, letter), game);

  test.each(["LOGGIT", "LOGIT"])(
    "a solved crossing letter can be typed or left out: %s",
    (text) => {
      expect(listStatuses(typeText(text))).toEqual(["scored", "scored"]);
    },
  );

  test("a second tap on a crossing switches direction", () => {
    const game = crossword.selectCell(crossword.selectCell(EMPTY_GAME, 2), 2);

    expect(crossword.getActiveEntry(game).direction).toBe("down");
  });

  test("delete on an empty cell clears the previous one", () => {
    expect(crossword.deleteLetter(typeText("LA")).letters.join("")).toBe("L");
  });

  test("delete keeps a solved word's letter", () => {
    expect(crossword.deleteLetter(typeText("LOG")).letters.join("")).toBe("LOG");
  });

  test("check marks only wrong letters", () => {
    expect(crossword.checkLetters(typeText("LA")).wrongCells).toEqual([1]);
  });

  test("a revealed letter unscores only its word", () => {
    const game = typeText("OGIT", crossword.revealLetter(EMPTY_GAME));

    expect(listStatuses(game)).toEqual(["unscored", "scored"]);
  });

  test("reveal corrects a wrong letter before the cursor", () => {
    expect(crossword.revealLetter(typeText("LAG")).revealedCells).toEqual([1]);
  });
});

describe("word search", () => {
  const game = createGame(CANNED_POOL.terms, "wordSearch", "2027-01-11");
  const { term, cells } = game.words[0]!;

  test("a word is found from its last letter to its first", () => {
    expect(wordSearch.selectLine(game, cells.at(-1)!, cells[0]!).foundTermIds).toEqual([term.id]);
  });

  test("a part of a word finds nothing", () => {
    expect(wordSearch.selectLine(game, cells[0]!, cells[1]!)).toBe(game);
  });

  test("revealing every letter finishes the game", () => {
    const allCells = game.words.flatMap((word) => word.cells);

    expect(isGameFinished(allCells.reduce(wordSearch.revealLetter, game))).toBe(true);
  });

  test.each([
    ["a row", 0.6, 3.1, 3],
    ["a diagonal", 2.7, 3.4, 30],
    ["the edge", 0, 20, 8],
  ])("a drag snaps to %s", (_, rowOffset, columnOffset, expectedCell) => {
    expect(snapDragEnd(0, rowOffset, columnOffset)).toBe(expectedCell);
  });
});

describe("anagrams", () => {
  const EMPTY_ROUND: anagrams.AnagramRound = {
    term: buildTerm("test"),
    tiles: [2, 3, 0, 1],
    slots: [null, null, null, null],
    revealedCount: 0,
  };
  const addTiles = (tiles: number[]) => tiles.reduce(anagrams.toggleTile, EMPTY_ROUND);

  test("tiles with the same letter are interchangeable", () => {
    expect(anagrams.isRoundSolved(addTiles([3, 1, 2, 0]))).toBe(true);
  });

  test("a second tap on a tile takes its letter back", () => {
    expect(addTiles([3, 1, 3]).slots).toEqual([null, 1, null, null]);
  });

  test("reveal keeps the correct prefix and corrects the next slot", () => {
    expect(anagrams.revealLetter(addTiles([0, 2, 1])).slots).toEqual([0, 1, null, null]);
  });

  test("clear keeps revealed letters", () => {
    const round = anagrams.toggleTile(anagrams.revealLetter(EMPTY_ROUND), 2);

    expect(anagrams.clearSlots(round).slots).toEqual([0, null, null, null]);
  });

  test("shuffle changes the order", () => {
    const { term, tiles } = anagrams.shuffleTiles(EMPTY_ROUND, "seed");

    expect(["STTE", "TEST"]).not.toContain(anagrams.spellTiles(term, tiles));
  });
});
