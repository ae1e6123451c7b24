/** A simulated device: the app's own record store, sync engine and socket, without its screens. */
import { randomUUID } from "node:crypto";

import { createApiClient } from "@/lib/api/api-client";
import { createNoteActions, type NoteActions } from "@/lib/notes/note-actions";
import { createProgressActions, type ProgressActions } from "@/lib/progress/progress-actions";
import { createAccountStorage } from "@/lib/storage/account-storage";
import { createLiveUpdates } from "@/lib/sync/live-updates";
import { openRecordStore, type RecordStore } from "@/lib/sync/record-store";
import { openServerClock } from "@/lib/sync/server-clock";
import { openSyncEngine } from "@/lib/sync/sync-engine";
import type { Network } from "@/tests/faults/network";
import { createMemoryStorage } from "@/tests/support/memory-storage";

export interface Device {
  network: Network;
  records: RecordStore;
  notes: NoteActions;
  progress: ProgressActions;
  /** Whether the socket is open and has had an announcement. */
  isConnected(): boolean;
  /** Whether the last sync succeeded and left no unacknowledged change. */
  isIdle(): boolean;
}

export async function startDevice(
  apiUrl: string,
  token: string,
  network: Network,
): Promise<Device> {
  const services = {
    apiUrl,
    fetch: network.fetch,
    openSocket: network.openSocket,
    clock: { getTime: Date.now, getTimeZone: () => "UTC" },
    generateUuid: () => randomUUID(),
    reportError: console.error,
  };
  const api = createApiClient(services, { token, onUnauthorized: console.error });
  const storage = createAccountStorage(createMemoryStorage(), "learner");
  const records = await openRecordStore(storage, services);
  const serverClock = await openServerClock(storage, services.clock);
  const sync = await openSyncEngine({ services, api, storage, records, serverClock });
  createLiveUpdates(services, token, () => void sync.run()).reconnect();

  return {
    network,
    records,
    notes: createNoteActions(records, serverClock, services),
    progress: createProgressActions({ services, records, serverClock }),
    isConnected: () => network.announcedVersion !== null,
    isIdle: () =>
      sync.state.getState().status === "idle" && records.state.getState().changes.length === 0,
  };
}
