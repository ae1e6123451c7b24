import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import { usePlan } from "@/hooks/use-plan";
import { getDocumentKey } from "@/lib/content/document-kinds";
import type { DocumentKind, DocumentOfKind } from "@/lib/content/types";
import { isPlanSufficient, type Plan } from "@/lib/plans/plan";

export type DocumentNotReady =
  | { status: "loading" }
  | { status: "locked"; requiredPlan: Plan }
  | { status: "unavailable"; error: Error; retry(): void };

export type DocumentResult<Kind extends DocumentKind> =
  DocumentNotReady | { status: "ready"; document: DocumentOfKind<Kind> };

/**
 * A document from the device, or from the server if it is not downloaded yet. The caller keeps
 * the version that it first got until it unmounts.
 */
export function useContentDocument<Kind extends DocumentKind>(
  kind: Kind,
  id: string,
): DocumentResult<Kind> {
  const { content } = useAccountScope();
  const key = getDocumentKey({ kind, id });
  const catalog = useStore(content.state, (state) => state.catalog);
  const isDownloaded = useStore(content.state, (state) => key in state.downloads);
  const summary = catalog?.documents.find((entry) => entry.kind === kind && entry.id === id);
  const requiredPlan = summary?.requiredPlan ?? "free";
  const isOpen = isPlanSufficient(usePlan(), requiredPlan);

  const { data, error, isError, refetch } = useQuery({
    queryKey: [key],
    queryFn: () => content.loadDocument(kind, id),
    enabled: isOpen,
    staleTime: Infinity,
    gcTime: 0,
  });

  useLoadAfterDownload(isDownloaded, isError, refetch);

  if (!isOpen) return { status: "locked", requiredPlan };
  if (data) return { status: "ready", document: data };
  if (error) return { status: "unavailable", error, retry: () => void refetch() };
  return { status: "loading" };
}

/** Retries a failed load once, when the background download has stored the document. */
function useLoadAfterDownload(isDownloaded: boolean, isError: boolean, refetch: () => unknown) {
  const retryIfFailed = useEffectEvent(() => isError && refetch());
  useEffect(() => {
    if (isDownloaded) retryIfFailed();
  }, [isDownloaded]);
}
