import type { ApiSchemas } from "@/lib/api/api-client";

export type GamePool = ApiSchemas["GamePool"];
export type GameTerm = ApiSchemas["GameTerm"];

/** `unscored` is a word with a revealed letter, or a wrong quiz answer. */
export type WordStatus = "open" | "scored" | "unscored";

export interface WordProgress {
  term: GameTerm;
  status: WordStatus;
}

export function getWord(term: GameTerm): string {
  return term.term.toUpperCase();
}

export function getWordStatus(isFinished: boolean, isScored: boolean): WordStatus {
  if (!isFinished) return "open";
  return isScored ? "scored" : "unscored";
}

/** `pools` ascend by `effectiveOn`. A date before all of them takes the first. */
export function selectPool(pools: GamePool[], date: string): GamePool | undefined {
  return pools.filter((pool) => pool.effectiveOn <= date).at(-1) ?? pools[0];
}
