import { z } from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type ApiClient, getResponseData } from "@/lib/api/api-client";
import { ApiError, isConnectionError } from "@/lib/api/api-error";
import type { Services } from "@/lib/services/services";
import type { AccountStorage } from "@/lib/storage/account-storage";
import { getUnsentChanges, pushChanges } from "@/lib/sync/push-changes";
import type { RecordStore } from "@/lib/sync/record-store";
import { RECORD_TYPE_NAMES } from "@/lib/sync/record-types";
import type { ServerClock } from "@/lib/sync/server-clock";
import { createBackgroundJob } from "@/lib/time/background-job";

const CHECKPOINT_KEY = "syncCheckpoint";
// Edits within this interval share one push.
const PUSH_DELAY_MS = 300;

const checkpointSchema = z.object({
  cursor: z.string(),
  /** The record types that the app knew when it pulled. It dropped records of other types. */
  recordTypes: z.array(z.string()),
  lastSyncedAt: z.nullable(z.string()),
});

export interface SyncState {
  status: "idle" | "syncing" | "offline" | "failed";
  /** Why the last sync failed: an `ApiError` or a `StorageError`. */
  error: Error | null;
  /** The server's time at the end of the last complete sync. */
  lastSyncedAt: string | null;
}

export interface SyncEngine {
  state: StoreApi<SyncState>;
  /** Pushes, then pulls. Never rejects: a failure is put in `state` and retried with backoff. */
  run(): Promise<void>;
  stop(): void;
}

interface SyncEngineOptions {
  services: Pick<Services, "reportError">;
  api: ApiClient;
  storage: AccountStorage;
  records: RecordStore;
  serverClock: ServerClock;
}

export async function openSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { services, api, storage, records, serverClock } = options;
  const checkpoint = checkpointSchema.safeParse(await storage.read(CHECKPOINT_KEY)).data;
  const hasSameTypes = RECORD_TYPE_NAMES.every((type) => checkpoint?.recordTypes.includes(type));
  let cursor = hasSameTypes && !records.hasCorruptRecords ? checkpoint?.cursor : undefined;

  const state = createStore<SyncState>(() => ({
    status: "idle",
    error: null,
    lastSyncedAt: checkpoint?.lastSyncedAt ?? null,
  }));

  /** Returns the server's time of the last page. */
  async function pullRecords(): Promise<string> {
    for (;;) {
      const page = await getResponseData(
        api.GET("/v1/sync/pull", { params: { query: { cursor } } }),
      );
      await serverClock.synchronize(page.serverTime);
      if (page.isReset) await records.resetVersions();
      await records.receive(page.records);

      // The cursor is written after its records, so that a crash repeats a page and skips none.
      const nextCheckpoint: z.infer<typeof checkpointSchema> = {
        cursor: page.cursor,
        recordTypes: RECORD_TYPE_NAMES,
        lastSyncedAt: page.hasMore ? state.getState().lastSyncedAt : page.serverTime,
      };
      await storage.write([[CHECKPOINT_KEY, nextCheckpoint]]);
      cursor = page.cursor;
      if (!page.hasMore) return page.serverTime;
    }
  }

  async function synchronize(): Promise<void> {
    state.setState({ status: "syncing" });
    await pushChanges(api, records);
    const lastSyncedAt = await pullRecords();
    await records.completePull();
    state.setState({ status: "idle", error: null, lastSyncedAt });
  }

  const job = createBackgroundJob(synchronize, (error) => {
    state.setState({ status: isConnectionError(error) ? "offline" : "failed", error });
    if (!(error instanceof ApiError)) services.reportError(error);
  });

  records.state.subscribe(() => {
    if (getUnsentChanges(records).length > 0) job.schedule(PUSH_DELAY_MS);
  });

  return { state, run: job.run, stop: job.stop };
}
