import { findBlockedRanges } from "@/lib/games/blocked-words";
import { type GameTerm, getWord, getWordStatus, type WordProgress } from "@/lib/games/terms";
import { shuffleItems } from "@/lib/tasks/shuffle";

const ROUND_COUNT = 5;
const MIN_WORD_LENGTH = 4;
const MAX_SHUFFLE_COUNT = 50;

/** A tile is the index of its letter in the word. */
export interface AnagramRound {
  term: GameTerm;
  /** All tiles, in the order shown. */
  tiles: number[];
  /** The tile in each position of the answer. */
  slots: (number | null)[];
  /** The number of leading slots that are revealed, and so locked. */
  revealedCount: number;
}

export interface Anagrams {
  type: "anagrams";
  rounds: AnagramRound[];
  roundIndex: number;
}

export function spellTiles(term: GameTerm, tiles: (number | null)[]): string {
  return tiles.map((tile) => (tile === null ? "" : getWord(term).charAt(tile))).join("");
}

/** Reorders `tiles` so that they spell something new that is neither the answer nor blocked. */
function scrambleTiles(term: GameTerm, tiles: number[], seed: string): number[] {
  const excludedTexts = [getWord(term), spellTiles(term, tiles)];
  for (let attempt = 0; attempt < MAX_SHUFFLE_COUNT; attempt += 1) {
    const shuffledTiles = shuffleItems(tiles, `${seed}/${attempt}`);
    const text = spellTiles(term, shuffledTiles);
    if (!excludedTexts.includes(text) && findBlockedRanges(text).length === 0) return shuffledTiles;
  }
  return tiles;
}

/** The rounds go from the shortest word to the longest. */
export function createAnagrams(terms: GameTerm[], seed: string): Anagrams {
  const rounds = terms
    .filter(({ term }) => term.length >= MIN_WORD_LENGTH)
    .slice(0, ROUND_COUNT)
    .sort((first, second) => first.term.length - second.term.length)
    .map((term) => {
      const tiles = [...term.term].map((_, index) => index);
      const slots = tiles.map(() => null);
      return {
        term,
        tiles: scrambleTiles(term, tiles, `${seed}/${term.id}`),
        slots,
        revealedCount: 0,
      };
    });
  return { type: "anagrams", rounds, roundIndex: 0 };
}

export function isRoundSolved({ term, slots }: AnagramRound): boolean {
  return spellTiles(term, slots) === getWord(term);
}

export function isRoundWrong(round: AnagramRound): boolean {
  return !round.slots.includes(null) && !isRoundSolved(round);
}

export function listAnagramProgress(game: Anagrams): WordProgress[] {
  return game.rounds.map((round) => ({
    term: round.term,
    status: getWordStatus(isRoundSolved(round), round.revealedCount === 0),
  }));
}

export function replaceRound(game: Anagrams, round: AnagramRound): Anagrams {
  const rounds = game.rounds.map((current, index) => (index === game.roundIndex ? round : current));
  return { ...game, rounds };
}

/** Takes `tile` out of the answer, or else puts it in the first empty slot. */
export function toggleTile(round: AnagramRound, tile: number): AnagramRound {
  const isUsed = round.slots.includes(tile);
  const slotIndex = round.slots.indexOf(isUsed ? tile : null);
  const slots = [...round.slots];
  slots[slotIndex] = isUsed ? null : tile;
  return { ...round, slots };
}

export function clearSlots(round: AnagramRound): AnagramRound {
  const slots = round.slots.map((_, index) => (index < round.revealedCount ? index : null));
  return { ...round, slots };
}

export function shuffleTiles(round: AnagramRound, seed: string): AnagramRound {
  return { ...round, tiles: scrambleTiles(round.term, round.tiles, seed) };
}

/** Locks the answer up to and including its first empty or wrong slot, and clears the rest. */
export function revealLetter(round: AnagramRound): AnagramRound {
  const word = getWord(round.term);
  const index = round.slots.findIndex((tile, slot) => tile === null || word[tile] !== word[slot]);
  return index < 0 ? round : clearSlots({ ...round, revealedCount: index + 1 });
}
