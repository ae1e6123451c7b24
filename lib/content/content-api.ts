import { type ApiClient, getResponseData } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import type { Catalog, ContentDocument, DocumentKind } from "@/lib/content/types";

const NOT_MODIFIED_STATUS = 304;

/** Resolves to `cachedCatalog` itself if it is still the current release. */
export async function fetchCatalog(api: ApiClient, cachedCatalog: Catalog | null): Promise<Catalog> {
  const headers = cachedCatalog ? { "If-None-Match": `"${cachedCatalog.version}"` } : {};
  try {
    const catalog = await getResponseData(api.GET("/v1/content/catalog", { headers }));
    return catalog.version === cachedCatalog?.version ? cachedCatalog : catalog;
  } catch (error) {
    const isNotModified = error instanceof ApiError && error.status === NOT_MODIFIED_STATUS;
    if (isNotModified && cachedCatalog) return cachedCatalog;
    throw error;
  }
}

export function fetchDocument(
  api: ApiClient,
  kind: DocumentKind,
  id: string,
): Promise<ContentDocument> {
  return getResponseData(
    api.GET("/v1/content/documents/{kind}/{id}", { params: { path: { kind, id } } }),
  );
}
