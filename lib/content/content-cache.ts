import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiClient } from "@/lib/api/api-client";
import { ApiError, isConnectionError } from "@/lib/api/api-error";
import { fetchCatalog, fetchDocument } from "@/lib/content/content-api";
import { getDocumentKey, getImagePaths, isDocumentKind } from "@/lib/content/document-kinds";
import { downloadImage } from "@/lib/content/image-loader";
import { catalogSchema, documentSchema, type Downloads, downloadsSchema } from "@/lib/content/stored-content";
import type {
  Catalog,
  ContentDocument,
  DocumentKind,
  DocumentOfKind,
  DocumentSummary,
} from "@/lib/content/types";
import { isPlanSufficient, type Plan } from "@/lib/plans/plan";
import type { Services } from "@/lib/services/services";
import type { AccountStorage } from "@/lib/storage/account-storage";
import { StorageError } from "@/lib/storage/storage-error";
import { createBackgroundJob } from "@/lib/time/background-job";

const CATALOG_KEY = "catalog";
const DOWNLOADS_KEY = "downloads";
const DOWNLOAD_CONCURRENCY = 4;

export interface ContentState {
  catalog: Catalog | null;
  downloads: Downloads;
  isRefreshing: boolean;
  /** Why the last refresh failed. */
  error: Error | null;
}

export interface ContentCache {
  state: StoreApi<ContentState>;
  /** Updates the catalog, then the changed documents that the plan opens. Never rejects. */
  refresh(): Promise<void>;
  /** Reads the stored document, of any version, and sends a request only if there is none. */
  loadDocument<Kind extends DocumentKind>(kind: Kind, id: string): Promise<DocumentOfKind<Kind>>;
  stop(): void;
}

interface ContentCacheOptions {
  services: Services;
  api: ApiClient;
  storage: AccountStorage;
  getPlan(): Plan;
}

export async function openContentCache(options: ContentCacheOptions): Promise<ContentCache> {
  const { services, api, storage, getPlan } = options;
  const initialState: ContentState = {
    catalog: catalogSchema.safeParse(await storage.read(CATALOG_KEY)).data ?? null,
    downloads: downloadsSchema.safeParse(await storage.read(DOWNLOADS_KEY)).data ?? {},
    isRefreshing: false,
    error: null,
  };
  const state = createStore(() => initialState);
  let storedCatalog = initialState.catalog;
  let hasRemovedUnusedImages = false;
  let isStopped = false;

  async function readDocument(key: string): Promise<ContentDocument | undefined> {
    return documentSchema.safeParse(await storage.read(key)).data;
  }

  function saveDownloads(downloads: Downloads): Promise<void> {
    state.setState({ downloads });
    return storage.write([[DOWNLOADS_KEY, downloads]]);
  }

  async function downloadImages(paths: string[]): Promise<void> {
    for (const path of paths) await downloadImage(services, path);
  }

  async function downloadDocument(summary: DocumentSummary): Promise<void> {
    const key = getDocumentKey(summary);
    const download = state.getState().downloads[key];
    // The image cache is shared between accounts, so another one may have removed these images.
    if (download?.version === summary.version) return downloadImages(download.imagePaths);

    const storedDocument = await readDocument(key);
    const document =
      storedDocument?.version === summary.version
        ? storedDocument
        : await fetchDocument(api, summary.kind, summary.id);
    const imagePaths = getImagePaths(document);
    // Images come first, so that an interrupted update leaves the previous version complete.
    await downloadImages(imagePaths);
    await storage.write([[key, document]]);
    const { downloads } = state.getState();
    await saveDownloads({ ...downloads, [key]: { version: document.version, imagePaths } });
  }

  async function downloadOpenDocuments(catalog: Catalog): Promise<void> {
    const queue = catalog.documents.filter(
      ({ kind, requiredPlan }) => isDocumentKind(kind) && isPlanSufficient(getPlan(), requiredPlan),
    );
    const errors: unknown[] = [];

    async function drainQueue(): Promise<void> {
      for (let summary = queue.shift(); summary && !isStopped; summary = queue.shift()) {
        try {
          await downloadDocument(summary);
        } catch (error) {
          errors.push(error);
          // These would fail for every other document too.
          if (isConnectionError(error) || error instanceof StorageError) return;
        }
      }
    }

    await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, drainQueue));
    if (errors.length > 0) throw errors[0];
  }

  async function removeUnlistedDocuments(catalog: Catalog): Promise<void> {
    const listedKeys = new Set(catalog.documents.map(getDocumentKey));
    const entries = Object.entries(state.getState().downloads);
    const unlistedKeys = entries.map(([key]) => key).filter((key) => !listedKeys.has(key));
    if (unlistedKeys.length === 0) return;
    await storage.remove(unlistedKeys);
    await saveDownloads(Object.fromEntries(entries.filter(([key]) => listedKeys.has(key))));
  }

  /** Runs once per session, because later an open lesson may still show a replaced image. */
  async function removeUnusedImages(): Promise<void> {
    if (hasRemovedUnusedImages || isStopped) return;
    const downloads = Object.values(state.getState().downloads);
    await services.imageCache.removeAllExcept(downloads.flatMap(({ imagePaths }) => imagePaths));
    hasRemovedUnusedImages = true;
  }

  async function refreshContent(): Promise<void> {
    state.setState({ isRefreshing: true });
    const catalog = await fetchCatalog(api, state.getState().catalog);
    // The catalog is shown even if it cannot be stored.
    state.setState({ catalog });
    if (catalog !== storedCatalog) await storage.write([[CATALOG_KEY, catalog]]);
    storedCatalog = catalog;
    await removeUnlistedDocuments(catalog);
    await downloadOpenDocuments(catalog);
    await removeUnusedImages();
    state.setState({ isRefreshing: false, error: null });
  }

  const job = createBackgroundJob(refreshContent, (error) => {
    state.setState({ isRefreshing: false, error });
    if (!(error instanceof ApiError)) services.reportError(error);
  });

  async function loadDocument<Kind extends DocumentKind>(kind: Kind, id: string) {
    const key = getDocumentKey({ kind, id });
    let document = await readDocument(key);
    if (!document) {
      document = await fetchDocument(api, kind, id);
      // The document is usable even if it cannot be stored.
      await storage.write([[key, document]]).catch(services.reportError);
    }
    return document as DocumentOfKind<Kind>;
  }

  function stop(): void {
    isStopped = true;
    job.stop();
  }

  return { state, refresh: job.run, loadDocument, stop };
}
