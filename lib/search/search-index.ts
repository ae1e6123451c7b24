import MiniSearch, { type SearchOptions } from "minisearch";

import type { SearchEntry } from "@/lib/search/search-entries";
import { extractSnippet, highlightTerms, type TextSegment } from "@/lib/search/snippet";
import { tokenize } from "@/lib/search/tokenize";

const MAX_RESULT_COUNT = 40;
const TITLE_BOOST = 2;
const INDEXING_CHUNK_SIZE = 100;

export interface SearchResult extends Pick<SearchEntry, "lessonId" | "stepId"> {
  title: TextSegment[];
  snippet: TextSegment[];
}

export interface SearchIndex {
  /** The best entries that match every token of `query`. Those with the exact phrase come first. */
  search(query: string): SearchResult[];
}

/** A number matches only itself: 404 is not a misspelling of 403. */
function isWord(term: string): boolean {
  return /\D/.test(term);
}

function getMaxEditDistance(term: string): number | false {
  if (!isWord(term) || term.length < 4) return false;
  // Two swapped letters count as two edits.
  return term.length === 4 ? 1 : 2;
}

const PREFIX_OPTIONS: SearchOptions = {
  combineWith: "AND",
  boost: { title: TITLE_BOOST },
  prefix: (term) => isWord(term) && term.length > 1,
};
const FUZZY_OPTIONS: SearchOptions = { ...PREFIX_OPTIONS, fuzzy: getMaxEditDistance };

/** Indexes in chunks, so that typing stays responsive meanwhile. */
export async function buildSearchIndex(entries: SearchEntry[]): Promise<SearchIndex> {
  const documents = entries.map((entry, id) => ({
    ...entry,
    id,
    tokenText: ` ${tokenize(`${entry.title} ${entry.body}`).join(" ")}`,
  }));
  const index = new MiniSearch({ fields: ["title", "body"], tokenize });
  await index.addAllAsync(documents, { chunkSize: INDEXING_CHUNK_SIZE });

  function findMatches(query: string) {
    const prefixMatches = index.search(query, PREFIX_OPTIONS);
    // Only as a fallback, because a correctly spelled word has many near neighbors.
    const matches = prefixMatches.length > 0 ? prefixMatches : index.search(query, FUZZY_OPTIONS);
    const phrase = ` ${tokenize(query).join(" ")}`;
    return matches.flatMap(({ id, terms }) => {
      const document = documents[id as number];
      return document ? { document, terms, hasPhrase: document.tokenText.includes(phrase) } : [];
    });
  }

  return {
    search(query) {
      const matches = findMatches(query);
      return [
        ...matches.filter((match) => match.hasPhrase),
        ...matches.filter((match) => !match.hasPhrase),
      ]
        .slice(0, MAX_RESULT_COUNT)
        .map(({ document: { lessonId, stepId, title, body }, terms }) => ({
          lessonId,
          stepId,
          title: highlightTerms(title, terms),
          snippet: highlightTerms(extractSnippet(body, terms), terms),
        }));
    },
  };
}
