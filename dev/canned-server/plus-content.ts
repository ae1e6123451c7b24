import type { CheatSheetSet, DrillSet } from "@/lib/content/types";

const DRILL_ITEM_COUNT = 25;

export const DRILL_SET: DrillSet = {
  kind: "drillSet",
  id: "drills",
  version: "1",
  drills: [
    {
      id: "status-codes",
      title: "Status codes",
      description: "Pick the code that fits",
      order: 1,
      icon: "swap-horizontal",
      color: "sky",
      lesson: "basics-1",
      prompt: "Which status code fits?",
      evidence: null,
      hint: "Whose fault is it?",
      choices: [
        { id: "200", text: "200 OK", meaning: "The request worked." },
        { id: "404", text: "404 Not Found", meaning: "Nothing is at that address." },
      ],
      items: Array.from({ length: DRILL_ITEM_COUNT }, (_, index) => ({
        prompt: null,
        evidence: `Order ${6001 + index} does not exist.`,
        answer: "404",
        alternatives: [],
        distractors: [],
        explanation: "The path names no order.",
      })),
    },
  ],
};

export const CHEAT_SHEET_SET: CheatSheetSet = {
  kind: "cheatSheetSet",
  id: "cheat-sheets",
  version: "1",
  sheets: [
    {
      id: "command-line",
      title: "Command line",
      description: "Files and pipes",
      order: 1,
      icon: "terminal",
      color: "teal",
      sections: [
        {
          title: "Search a log",
          body: "Capital letters matter.",
          snippets: [{ label: "Count errors", language: "bash", code: "grep -c ERROR app.log" }],
        },
      ],
    },
  ],
};
