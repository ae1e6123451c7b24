import type { GlossaryTerm } from "@/lib/content/types";
import { tokenize } from "@/lib/search/tokenize";

/** The terms whose name holds `query`, then those whose definition does, each from A to Z. */
export function filterTerms(terms: GlossaryTerm[], query: string): GlossaryTerm[] {
  const phrase = tokenize(query).join(" ");
  const hasPhrase = (text: string) => ` ${tokenize(text).join(" ")}`.includes(` ${phrase}`);
  const sortedTerms = [...terms].sort((first, second) =>
    first.term.toLowerCase() < second.term.toLowerCase() ? -1 : 1,
  );
  return [
    ...sortedTerms.filter(({ term }) => hasPhrase(term)),
    ...sortedTerms.filter(({ term, definition }) => !hasPhrase(term) && hasPhrase(definition)),
  ];
}
