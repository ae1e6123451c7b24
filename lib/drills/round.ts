import type { Drill } from "@/lib/content/types";
import { shuffleItems } from "@/lib/tasks/shuffle";
import type { Task } from "@/lib/tasks/types";

export const ROUND_SIZE = 10;

export type DrillTask = Task & {
  /** Names the item by its position in the drill, for problem reports and the helper. */
  itemId: string;
  /** Orders the options. */
  seed: string;
};

function convertItemToTask(drill: Drill, item: Drill["items"][number]): Task {
  const { answer, alternatives, distractors, explanation } = item;
  const base = {
    prompt: item.prompt ?? drill.prompt,
    evidence: [item.evidence, drill.evidence].filter(Boolean).join("\n\n"),
    hints: [drill.hint],
    explanation,
  };
  if (drill.choices.length === 0) {
    const accepted = [answer, ...alternatives];
    return { ...base, type: "typed", isCode: true, accepted, mistakes: [] };
  }
  const options = drill.choices
    .filter(({ id }) => id === answer || distractors.length === 0 || distractors.includes(id))
    .map(({ id, text, meaning }) => ({ id, text, correct: id === answer, explanation: meaning }));
  return { ...base, type: "single", options };
}

/** The tasks of one round: a sample of the drill's items that depends only on `seed`. */
export function drawRound(drill: Drill, seed: string): DrillTask[] {
  return shuffleItems(drill.items, seed)
    .slice(0, ROUND_SIZE)
    .map((item, index) => ({
      ...convertItemToTask(drill, item),
      itemId: `drill.${drill.id}.${drill.items.indexOf(item) + 1}`,
      seed: `${seed}/${index}`,
    }));
}
