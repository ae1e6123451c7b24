import type { ApiSchemas } from "@/lib/api/api-client";
import { type GameTerm, getWord } from "@/lib/games/terms";
import { hashSeed, shuffleItems } from "@/lib/tasks/shuffle";
import { getDayNumber } from "@/lib/time/local-date";

export type GameType = ApiSchemas["GameResult"]["gameType"];

export const GAME_TYPES: GameType[] = ["crossword", "wordSearch", "anagrams", "quiz"];

const BUCKET_COUNT = 8;
const MIN_CANDIDATE_COUNT = 14;

/** Depends on the word alone, so a term keeps its bucket when the pool changes. */
function getBucketIndex(term: GameTerm): number {
  // The prime modulus mixes the high bits of the hash into the low ones.
  return (Math.abs(hashSeed(getWord(term))) % 1009) % BUCKET_COUNT;
}

/**
 * The terms that one puzzle chooses from, shuffled. A game visits each bucket every
 * `BUCKET_COUNT` days, and the games of one date use different buckets.
 */
export function listCandidateTerms(terms: GameTerm[], type: GameType, date: string): GameTerm[] {
  const gameOffset = (GAME_TYPES.indexOf(type) * BUCKET_COUNT) / GAME_TYPES.length;
  const bucketIndex = (getDayNumber(date) + gameOffset) % BUCKET_COUNT;
  const seed = `${date}/${type}`;
  const bucket = terms.filter((term) => getBucketIndex(term) === bucketIndex);
  if (bucket.length >= MIN_CANDIDATE_COUNT) return shuffleItems(bucket, seed);

  // With a small pool, an early repeat is preferred to an incomplete puzzle.
  const otherTerms = terms.filter((term) => !bucket.includes(term));
  const candidates = [...shuffleItems(bucket, seed), ...shuffleItems(otherTerms, seed)];
  return candidates.slice(0, MIN_CANDIDATE_COUNT);
}

/** All game types, starting with the one that is featured on `date`. */
export function rotateGameTypes(date: string): GameType[] {
  const startIndex = getDayNumber(date) % GAME_TYPES.length;
  return [...GAME_TYPES.slice(startIndex), ...GAME_TYPES.slice(0, startIndex)];
}
