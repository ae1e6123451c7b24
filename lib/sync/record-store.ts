import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/lib/services/services";
import type { AccountStorage } from "@/lib/storage/account-storage";
import { createSerialQueue } from "@/lib/storage/serial-queue";
import {
  getStorageKey,
  isEmptyRecord,
  readRecords,
  type RecordIdentity,
  writeRecords,
} from "@/lib/sync/record-storage";
import {
  getVisibleData,
  isEditableType,
  isRecordType,
  type RecordData,
  type RecordEdit,
  type RecordType,
  RECORD_TYPE_NAMES,
} from "@/lib/sync/record-types";
import type { Change, Rejection, StoredRecord } from "@/lib/sync/stored-record";

const RESET_VERSION = -1;

export type RecordsByType = { [Type in RecordType]: Record<string, RecordData[Type]> };

export interface RecordState {
  /** What screens show: the server's records with this device's pending edits applied. */
  records: RecordsByType;
  /** Unacknowledged edits, oldest first, rejected ones included. */
  changes: Change[];
}

export interface ServerRecord {
  type: string;
  key: string;
  version: number;
  data: Record<string, unknown>;
}

export interface ChangeOutcome {
  change: Change;
  rejection: Rejection | null;
}

/** An account's records. Each method writes to storage first and changes `state` only after. */
export interface RecordStore {
  state: StoreApi<RecordState>;
  /** Whether a stored record was unreadable on load, so that only a full pull restores it. */
  hasCorruptRecords: boolean;
  /** `buildEdits` runs after all earlier writes, so it can derive edits from current records. */
  edit(buildEdits: (records: RecordsByType) => RecordEdit[]): Promise<void>;
  receive(serverRecords: ServerRecord[], outcomes?: ChangeOutcome[]): Promise<void>;
  /** Lets any version replace the stored ones, because the server's versions started over. */
  resetVersions(): Promise<void>;
  /** Queues the records that a restored server no longer has, and removes corrupt ones. */
  completePull(): Promise<void>;
  retryRejected(): Promise<void>;
  discardRejected(): Promise<void>;
  waitForWrites(): Promise<void>;
}

/** Copies only the types that changed, so that a selector of another type keeps its result. */
function applyToRecords(records: RecordsByType, updates: StoredRecord[]): RecordsByType {
  const copies: Partial<Record<RecordType, Record<string, unknown>>> = {};
  for (const record of updates) {
    if (!isRecordType(record.type)) continue;
    const recordsOfType = (copies[record.type] ??= { ...records[record.type] });
    if (isEmptyRecord(record)) delete recordsOfType[record.key];
    else recordsOfType[record.key] = getVisibleData(record.type, record);
  }
  return { ...records, ...copies } as RecordsByType;
}

export async function openRecordStore(
  storage: AccountStorage,
  services: Pick<Services, "generateUuid" | "reportError">,
): Promise<RecordStore> {
  const { records: loadedRecords, corruptKeys } = await readRecords(storage);
  if (corruptKeys.length > 0) {
    services.reportError(new Error(`Skipped corrupt records: keys=${corruptKeys.join(",")}`));
  }

  const storedRecords = new Map<string, StoredRecord>();
  const changesByKey = new Map<string, Change>();
  const enqueue = createSerialQueue();
  const state = createStore<RecordState>(() => ({
    records: Object.fromEntries(RECORD_TYPE_NAMES.map((type) => [type, {}])) as RecordsByType,
    changes: [],
  }));

  function getRecord({ type, key }: RecordIdentity): StoredRecord {
    const record = storedRecords.get(getStorageKey({ type, key }));
    return record ?? { type, key, server: null, pending: null };
  }

  function publishUpdates(updates: StoredRecord[]): void {
    for (const record of updates) {
      const { type, key, pending } = record;
      const storageKey = getStorageKey(record);
      if (isEmptyRecord(record)) storedRecords.delete(storageKey);
      else storedRecords.set(storageKey, record);
      if (pending) changesByKey.set(storageKey, { type, key, ...pending });
      else changesByKey.delete(storageKey);
    }
    const changes = [...changesByKey.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
    state.setState({ records: applyToRecords(state.getState().records, updates), changes });
  }

  function commitUpdates(buildUpdates: () => StoredRecord[]): Promise<void> {
    return enqueue(async () => {
      const updates = buildUpdates();
      if (updates.length === 0) return;
      await writeRecords(storage, updates);
      publishUpdates(updates);
    });
  }

  function buildEditUpdates(edits: RecordEdit[]): StoredRecord[] {
    const firstSequence = (state.getState().changes.at(-1)?.sequence ?? 0) + 1;
    return edits.map((edit, index) => ({
      ...getRecord(edit),
      pending: {
        changeId: services.generateUuid(),
        sequence: firstSequence + index,
        data: edit.data,
        rejection: null,
      },
    }));
  }

  function buildServerUpdates(serverRecords: ServerRecord[], outcomes: ChangeOutcome[]) {
    const updates = new Map<string, StoredRecord>();
    for (const { change, rejection } of outcomes) {
      const record = getRecord(change);
      // The record was edited again while this change was in flight.
      if (record.pending?.changeId !== change.changeId) continue;
      const pending = rejection && { ...record.pending, rejection };
      updates.set(getStorageKey(record), { ...record, pending });
    }
    for (const { type, key, version, data } of serverRecords) {
      const storageKey = getStorageKey({ type, key });
      const record = updates.get(storageKey) ?? getRecord({ type, key });
      if (!isRecordType(type) || (record.server && record.server.version >= version)) continue;
      updates.set(storageKey, { ...record, server: { version, data } });
    }
    return [...updates.values()];
  }

  function getRejectedRecords(): StoredRecord[] {
    return [...storedRecords.values()].filter((record) => record.pending?.rejection);
  }

  function getLostRecordEdits(): RecordEdit[] {
    return [...storedRecords.values()]
      .filter(({ type, server, pending }) => {
        return server?.version === RESET_VERSION && !pending && isEditableType(type);
      })
      .map(({ type, key, server }) => ({ type, key, data: server?.data }) as RecordEdit);
  }

  async function completePull(): Promise<void> {
    await commitUpdates(() => buildEditUpdates(getLostRecordEdits()));
    // Until now these keys stayed, so that an interrupted full pull starts again on next launch.
    await enqueue(() =>
      storage.remove(corruptKeys.splice(0).filter((key) => !storedRecords.has(key))),
    );
  }

  publishUpdates(loadedRecords);
  return {
    state,
    hasCorruptRecords: corruptKeys.length > 0,
    edit: (buildEdits) =>
      commitUpdates(() => buildEditUpdates(buildEdits(state.getState().records))),
    receive: (serverRecords, outcomes = []) =>
      commitUpdates(() => buildServerUpdates(serverRecords, outcomes)),
    resetVersions: () =>
      commitUpdates(() =>
        [...storedRecords.values()].map((record) => ({
          ...record,
          server: record.server && { ...record.server, version: RESET_VERSION },
        })),
      ),
    completePull,
    retryRejected: () =>
      commitUpdates(() =>
        getRejectedRecords().map((record) => ({
          ...record,
          pending: record.pending && { ...record.pending, rejection: null },
        })),
      ),
    waitForWrites: () => commitUpdates(() => []),
    discardRejected: () =>
      commitUpdates(() => getRejectedRecords().map((record) => ({ ...record, pending: null }))),
  };
}
