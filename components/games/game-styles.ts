import type { IconName } from "@/components/ui/icon";
import type { GameType } from "@/lib/games/schedule";
import type { TileColor } from "@/lib/theme/palette";

export const GAME_STYLES: Record<GameType, { icon: IconName; color: TileColor }> = {
  crossword: { icon: "grid", color: "indigo" },
  wordSearch: { icon: "search", color: "teal" },
  anagrams: { icon: "shuffle", color: "amber" },
  quiz: { icon: "help-circle", color: "pink" },
};
