import type { AccountStorage } from "@/lib/storage/account-storage";
import { type StoredRecord, storedRecordSchema } from "@/lib/sync/stored-record";

const KEY_PREFIX = "record/";

export type RecordIdentity = Pick<StoredRecord, "type" | "key">;

export function getStorageKey({ type, key }: RecordIdentity): string {
  return `${KEY_PREFIX}${type}/${key}`;
}

export function isEmptyRecord(record: StoredRecord): boolean {
  return record.server === null && record.pending === null;
}

export async function readRecords(
  storage: AccountStorage,
): Promise<{ records: StoredRecord[]; corruptKeys: string[] }> {
  const records: StoredRecord[] = [];
  const corruptKeys: string[] = [];
  for (const [storageKey, value] of await storage.readAll(KEY_PREFIX)) {
    const result = storedRecordSchema.safeParse(value);
    if (result.success) records.push(result.data);
    else corruptKeys.push(storageKey);
  }
  return { records, corruptKeys };
}

/** Stores `records`, and removes the empty ones. */
export async function writeRecords(
  storage: AccountStorage,
  records: StoredRecord[],
): Promise<void> {
  // Removal comes first, so that acknowledged attempts free space on a full disk.
  await storage.remove(records.filter(isEmptyRecord).map(getStorageKey));
  const retainedRecords = records.filter((record) => !isEmptyRecord(record));
  await storage.write(retainedRecords.map((record) => [getStorageKey(record), record]));
}
