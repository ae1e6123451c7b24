import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import type { Catalog } from "@/lib/content/types";

export type CatalogResult =
  | { status: "loading" }
  | { status: "ready"; catalog: Catalog }
  | { status: "error"; error: Error; isRetrying: boolean; retry(): void };

/** The catalog on the device. It is `loading` or `error` only before the first download. */
export function useCatalog(): CatalogResult {
  const { content } = useAccountScope();
  const catalog = useStore(content.state, (state) => state.catalog);
  const error = useStore(content.state, (state) => (state.catalog ? null : state.error));
  const isRetrying = useStore(content.state, (state) => !state.catalog && state.isRefreshing);

  if (catalog) return { status: "ready", catalog };
  if (error) return { status: "error", error, isRetrying, retry: () => void content.refresh() };
  return { status: "loading" };
}
