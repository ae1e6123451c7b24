import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";

import { WordSearchBoard } from "@/components/games/word-search/word-search-board";
import { ALL_CELLS } from "@/lib/games/word-search/grid";
import type { WordSearch } from "@/lib/games/word-search/moves";

// LOG runs diagonally down from the center cell, where the cursor starts.
const GAME: WordSearch = {
  type: "wordSearch",
  letters: ALL_CELLS.map(() => "X"),
  words: [
    { term: { id: "log", term: "log", clue: "", definition: "", lesson: "" }, cells: [40, 50, 60] },
  ],
  foundTermIds: [],
  revealedCounts: {},
};

test("a word is found with the arrow keys alone", async () => {
  const onChange = jest.fn();
  await renderAsync(<WordSearchBoard game={GAME} onChange={onChange} onShowResult={jest.fn()} />);
  const moves = ["Move down", "Move right", "Move down", "Move right"];

  for (const label of ["Use arrows", "Start a word here", ...moves, "End the word here"]) {
    await fireEventAsync.press(screen.getByLabelText(label));
  }

  expect(onChange).toHaveBeenCalledWith({ ...GAME, foundTermIds: ["log"] });
});
