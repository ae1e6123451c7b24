import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import { useUnlockedLessons } from "@/hooks/use-unlocked-lessons";
import { getDocumentKey } from "@/lib/content/document-kinds";
import type { Catalog } from "@/lib/content/types";
import { stripBlockMarkdown } from "@/lib/markdown/parsers";
import { buildSearchEntries } from "@/lib/search/search-entries";
import { buildSearchIndex, type SearchIndex } from "@/lib/search/search-index";

const INDEX_RETENTION_MS = 60 * 60 * 1000;

/** An index of all lesson titles, and of the steps of the unlocked lessons on the device. */
export function useSearchIndex(catalog: Catalog): UseQueryResult<SearchIndex> {
  const { content } = useAccountScope();
  const downloads = useStore(content.state, (state) => state.downloads);
  const isRefreshing = useStore(content.state, (state) => state.isRefreshing);
  const downloadedLessons = useUnlockedLessons().flatMap(({ id }) => {
    const download = downloads[getDocumentKey({ kind: "lesson", id })];
    return download ? { id, version: download.version } : [];
  });

  async function buildIndex(): Promise<SearchIndex> {
    const lessons = await Promise.all(
      downloadedLessons.map(({ id }) => content.loadDocument("lesson", id)),
    );
    const entries = buildSearchEntries(catalog, lessons);
    return buildSearchIndex(
      entries.map((entry) => ({ ...entry, body: stripBlockMarkdown(entry.body) })),
    );
  }

  return useQuery({
    queryKey: ["searchIndex", catalog.version, downloadedLessons],
    queryFn: buildIndex,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // During a download each new lesson supersedes the index.
    gcTime: isRefreshing ? 0 : INDEX_RETENTION_MS,
  });
}
