import type { Task } from "@/lib/tasks/types";

const COMMON_FIELDS = {
  evidence: null,
  hints: ["Look at the edge.", "Second hint.", "Third hint."],
  explanation: "Set up the state, act, then observe.",
};

function buildOption(id: string, text: string, correct: boolean) {
  return { id, text, correct, explanation: `About ${id}.` };
}

export const SAMPLE_TASKS = {
  single: {
    ...COMMON_FIELDS,
    type: "single",
    prompt: "Which basket is on the edge?",
    options: [buildOption("edge", "$50.00", true), buildOption("middle", "$25.00", false)],
  },
  multi: {
    ...COMMON_FIELDS,
    type: "multi",
    prompt: "Which baskets test the edge?",
    options: [
      buildOption("below", "$74.99", true),
      buildOption("edge", "$75.00", true),
      buildOption("middle", "$37.50", false),
    ],
  },
  match: {
    ...COMMON_FIELDS,
    type: "match",
    prompt: "Match each code.",
    pairs: [
      { id: "ok", left: "200", right: "OK", explanation: "It worked." },
      { id: "created", left: "201", right: "Created", explanation: "Something is new." },
      { id: "missing", left: "404", right: "Not Found", explanation: "Nothing is there." },
    ],
  },
  order: {
    ...COMMON_FIELDS,
    type: "order",
    prompt: "How do you reproduce the bug?",
    items: [
      { id: "open", text: "Open the shop", explanation: "This comes first." },
      { id: "add", text: "Add items", explanation: "This belongs before the coupon." },
      { id: "apply", text: "Apply the coupon", explanation: "There is nothing to discount yet." },
    ],
  },
  gap: {
    ...COMMON_FIELDS,
    type: "gap",
    prompt: "List the commits.",
    isCode: true,
    text: "git {{command}} {{flag}}",
    gaps: [
      { id: "command", accepted: ["log"], mistakes: [], explanation: "The command is log." },
      {
        id: "flag",
        accepted: ["--oneline"],
        mistakes: [{ answers: ["-oneline"], explanation: "A long flag has two hyphens." }],
        explanation: "The flag is oneline.",
      },
    ],
  },
  typed: {
    ...COMMON_FIELDS,
    type: "typed",
    prompt: "Which command searches a file?",
    isCode: true,
    accepted: ["grep"],
    mistakes: [{ answers: ["find"], explanation: "That searches for files." }],
  },
} satisfies Record<Task["type"], Task>;
