import type { ApiSchemas } from "@/lib/api/api-client";
import { type DatedGame, listWordProgress } from "@/lib/games/game";
import type { GameType } from "@/lib/games/schedule";

export type GameResult = ApiSchemas["GameResult"];

export type GameStatus =
  | { kind: "new" }
  | { kind: "started"; savedGame: DatedGame }
  | { kind: "finished"; result: GameResult };

export function getResultKey(date: string, type: GameType): string {
  return `${date}.${type}`;
}

export function createResult({ date, game }: DatedGame): GameResult {
  const words = listWordProgress(game).map(({ term, status }) => ({
    termId: term.id,
    isScored: status === "scored",
  }));
  return { date, gameType: game.type, words };
}

export function getScore({ words }: GameResult): { score: number; wordCount: number } {
  return { score: words.filter((word) => word.isScored).length, wordCount: words.length };
}

/** One square per word, which shows the score without the words. */
export function formatResultSquares({ words }: GameResult): string {
  return words.map((word) => (word.isScored ? "🟩" : "🟨")).join("");
}

/** A saved game counts as started until its date has a result from any device. */
export function getGameStatus(
  type: GameType,
  today: string,
  savedGame: DatedGame | undefined,
  results: Record<string, GameResult>,
): GameStatus {
  const result = results[getResultKey(today, type)];
  if (result) return { kind: "finished", result };
  if (savedGame && !results[getResultKey(savedGame.date, type)]) {
    return { kind: "started", savedGame };
  }
  return { kind: "new" };
}
