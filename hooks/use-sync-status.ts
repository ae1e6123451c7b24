import { useStore } from "zustand";

import { useAccountScope } from "@/hooks/data-provider";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Change } from "@/lib/sync/stored-record";
import type { SyncState } from "@/lib/sync/sync-engine";

export interface SyncStatus extends SyncState {
  /** Changes that wait to be sent, without the rejected ones. */
  pendingCount: number;
  rejectedChanges: Change[];
  /** Resolves after a push and a pull. A failure appears in `status`, not as a rejection. */
  syncNow(): Promise<void>;
  retryRejected(): Promise<void>;
  discardRejected(): Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  const { records, sync } = useAccountScope();
  const syncState = useStore(sync.state);
  const changes = useStore(records.state, (state) => state.changes);
  const isOnline = useIsOnline();
  const rejectedChanges = changes.filter((change) => change.rejection);

  return {
    ...syncState,
    status: isOnline ? syncState.status : "offline",
    pendingCount: changes.length - rejectedChanges.length,
    rejectedChanges,
    syncNow: sync.run,
    retryRejected: records.retryRejected,
    discardRejected: records.discardRejected,
  };
}
