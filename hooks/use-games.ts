import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { type GameStatus, getGameStatus } from "@/lib/games/results";
import { GAME_TYPES, type GameType, rotateGameTypes } from "@/lib/games/schedule";

export function useGameStatuses(): Record<GameType, GameStatus> {
  const savedGames = useStore(useAccountScope().games.state, (state) => state.savedGames);
  const results = useRecords("gameResult");
  const today = useToday();
  return Object.fromEntries(
    GAME_TYPES.map((type) => [type, getGameStatus(type, today, savedGames[type], results)]),
  ) as Record<GameType, GameStatus>;
}

/** Today's first unfinished game, starting from the featured one. */
export function useNextGameType(): GameType | undefined {
  const statuses = useGameStatuses();
  return rotateGameTypes(useToday()).find((type) => statuses[type].kind !== "finished");
}
