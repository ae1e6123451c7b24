import { scrambleItems, shuffleItems } from "@/lib/tasks/shuffle";

const ITEMS = ["a", "b", "c"];
const SEEDS = Array.from({ length: 200 }, (_, index) => `lesson.task:${index}`);

test("shuffleItems is stable for a seed", () => {
  const shuffleAll = () => SEEDS.map((seed) => shuffleItems(ITEMS, seed));

  expect(shuffleAll()).toEqual(shuffleAll());
});

test("shuffleItems reaches every permutation", () => {
  const results = new Set(SEEDS.map((seed) => shuffleItems(ITEMS, seed).join("")));

  expect([...results].sort()).toEqual(["abc", "acb", "bac", "bca", "cab", "cba"]);
});

test("scrambleItems reaches every permutation except the solution", () => {
  const results = new Set(SEEDS.map((seed) => scrambleItems(ITEMS, seed).join("")));

  expect([...results].sort()).toEqual(["acb", "bac", "bca", "cab", "cba"]);
});
