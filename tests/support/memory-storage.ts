import type { KeyValueStorage, TokenStore } from "@/lib/services/services";

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, writes fail as they do on Android. */
  isFull: boolean;
}

export function createMemoryStorage(entries: [string, string][] = []): MemoryStorage {
  const values = new Map(entries);
  const storage: MemoryStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(newEntries) {
      if (storage.isFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      newEntries.forEach(([key, value]) => values.set(key, value));
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}

export function createMemoryTokenStore(initialValue: string | null = null): TokenStore {
  let value = initialValue;
  return {
    read: async () => value,
    write: async (newValue) => void (value = newValue),
    clear: async () => void (value = null),
  };
}

/** Replaces the value of the key that ends with `keySuffix`. */
export function corruptValue(storage: MemoryStorage, keySuffix: string, text: string): void {
  const key = [...storage.values.keys()].find((storedKey) => storedKey.endsWith(keySuffix));
  if (key === undefined) throw new Error(`No stored key ends with ${keySuffix}`);
  storage.values.set(key, text);
}
