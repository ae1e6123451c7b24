import { TOKEN_PATTERN } from "@/lib/search/tokenize";

const LEADING_TOKEN_COUNT = 5;
const SNIPPET_TOKEN_COUNT = 22;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` so that each token among `terms` is a segment of its own. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    if (!terms.includes(token.toLowerCase())) continue;
    segments.push(
      { text: text.slice(offset, index), isMatch: false },
      { text: token, isMatch: true },
    );
    offset = index + token.length;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}

/** The index at which the longest run of matches starts, or 0 if there is no match. */
function findLongestRun(isMatchByIndex: boolean[]): number {
  let longest = { start: 0, length: 0 };
  let length = 0;
  isMatchByIndex.forEach((isMatch, index) => {
    length = isMatch ? length + 1 : 0;
    if (length > longest.length) longest = { start: index - length + 1, length };
  });
  return longest.start;
}

/** The part of `text` around its best match of `terms`, with an ellipsis at each cut. */
export function extractSnippet(text: string, terms: string[]): string {
  const tokens = [...text.matchAll(TOKEN_PATTERN)];
  const matchIndex = findLongestRun(tokens.map(([token]) => terms.includes(token.toLowerCase())));
  const firstIndex = Math.max(matchIndex - LEADING_TOKEN_COUNT, 0);
  const start = firstIndex === 0 ? 0 : tokens[firstIndex]?.index;
  const end = tokens[firstIndex + SNIPPET_TOKEN_COUNT]?.index;
  return `${start ? "…" : ""}${text.slice(start, end).trimEnd()}${end ? "…" : ""}`;
}
