import type { TFunction } from "i18next";

import { getPosition } from "@/lib/games/word-search/grid";
import type { WordSearch } from "@/lib/games/word-search/moves";

export function describeCell(t: TFunction<"games">, game: WordSearch, cell: number): string {
  const { row, column } = getPosition(cell);
  return t("wordSearch.cell", { letter: game.letters[cell], row: row + 1, column: column + 1 });
}
