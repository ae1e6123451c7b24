import { applyOpacity, type TileColor } from "@/lib/theme/palette";
import { tileColors } from "@/theme.config";

const WORD_COLORS: TileColor[] = ["teal", "pink", "amber", "sky", "violet", "emerald", "rose"];

/** The tint that a found word has both in the grid and in the list. */
export function getWordColor(wordIndex: number): string {
  return applyOpacity(tileColors[WORD_COLORS[wordIndex % WORD_COLORS.length]!], 0.32);
}
