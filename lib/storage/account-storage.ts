import type { KeyValueStorage } from "@/lib/services/services";
import { parseJson } from "@/lib/storage/parse-json";
import { createSerialQueue } from "@/lib/storage/serial-queue";
import { throwStorageError } from "@/lib/storage/storage-error";

// AsyncStorage's multiGet removes duplicate keys in quadratic time.
const READ_BATCH_SIZE = 250;

export type StorageEntry = [key: string, value: unknown];

/** One account's JSON values. A missing or corrupt value is read as undefined. */
export interface AccountStorage {
  read(key: string): Promise<unknown>;
  readAll(keyPrefix: string): Promise<StorageEntry[]>;
  /** Rejects with `StorageError`. A write of several entries is not atomic. */
  write(entries: StorageEntry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Waits for earlier writes and refuses later ones, such as that of a late response. */
  close(): Promise<void>;
  /**
   * Closes the storage and removes all of the account's keys. Keys without a slash go first: they
   * hold the sync cursor and the list of downloads, which must not outlive what they describe.
   */
  erase(): Promise<void>;
}

export function createAccountStorage(storage: KeyValueStorage, accountId: string): AccountStorage {
  const accountPrefix = `account/${accountId}/`;
  const enqueue = createSerialQueue();
  let isClosed = false;

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const fullPrefix = accountPrefix + keyPrefix;
    return (await storage.getAllKeys()).filter((key) => key.startsWith(fullPrefix));
  }

  async function readAll(keyPrefix: string): Promise<StorageEntry[]> {
    const keys = await listKeys(keyPrefix);
    const entries: StorageEntry[] = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      const batch = await storage.multiGet(keys.slice(index, index + READ_BATCH_SIZE));
      for (const [key, text] of batch) {
        entries.push([key.slice(accountPrefix.length), parseJson(text)]);
      }
    }
    return entries;
  }

  function enqueueWrite(keyCount: number, operation: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (isClosed) throw new Error(`The storage is closed: accountId=${accountId}`);
      // AsyncStorage refuses an empty list.
      if (keyCount > 0) await operation();
    }).catch(throwStorageError);
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  function close(): Promise<void> {
    return enqueue(async () => {
      isClosed = true;
    });
  }

  return {
    read: async (key) => parseJson(await storage.getItem(accountPrefix + key)),
    readAll,
    write: (entries) =>
      enqueueWrite(entries.length, () =>
        storage.multiSet(
          entries.map(([key, value]) => [accountPrefix + key, JSON.stringify(value)]),
        ),
      ),
    remove: (keys) =>
      enqueueWrite(keys.length, () => storage.multiRemove(keys.map((key) => accountPrefix + key))),
    close,
    async erase() {
      await close();
      const keys = await listKeys("");
      const isNested = (key: string) => key.includes("/", accountPrefix.length);
      await removeKeys(keys.filter((key) => !isNested(key)));
      await removeKeys(keys.filter(isNested));
    },
  };
}
