import type { CheatSheet } from "@/lib/content/types";

function extractText({ title, description, sections }: CheatSheet): string {
  const sectionTexts = sections.flatMap((section) => [
    section.title,
    section.body,
    ...section.snippets.flatMap(({ label, code }) => [label, code]),
  ]);
  return [title, description, ...sectionTexts].join("\n").toLowerCase();
}

/** The sheets that hold every word of `query`, in any case. */
export function filterSheets(sheets: CheatSheet[], query: string): CheatSheet[] {
  const words = query.toLowerCase().split(/\s+/);
  return sheets.filter((sheet) => {
    const text = extractText(sheet);
    return words.every((word) => text.includes(word));
  });
}
