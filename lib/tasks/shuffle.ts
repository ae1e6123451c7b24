import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export function hashSeed(seed: string): number {
  return [...seed].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) | 0, 0);
}

/** A uniform permutation of `items` that depends only on `seed`. */
export function shuffleItems<Item>(items: readonly Item[], seed: string): Item[] {
  const generator = mersenne(hashSeed(seed));
  const remaining = [...items];
  return items.flatMap(() => remaining.splice(uniformInt(generator, 0, remaining.length - 1), 1));
}

/** Like `shuffleItems`, but never returns the given order, which is the task's solution. */
export function scrambleItems<Item>(items: readonly Item[], seed: string): Item[] {
  const shuffled = shuffleItems(items, seed);
  const isUnchanged = shuffled.every((item, index) => item === items[index]);
  return isUnchanged ? [...shuffled.slice(1), ...shuffled.slice(0, 1)] : shuffled;
}
