import type { KeyValueStorage, Services } from "@/lib/services/services";

const FORMAT_VERSION_KEY = "formatVersion";
const VERSION_PATTERN = /^[1-9]\d*$/;

/** Converts the stored data to the next format. It runs again if the app is killed halfway. */
export type StorageMigration = (storage: KeyValueStorage) => Promise<void>;

/** The migration at index N converts format N + 1 to format N + 2. Only append to this list. */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

/** Brings the device's storage to the current format. Call it before any other read. */
export async function prepareStorage(
  { storage, tokenStore }: Pick<Services, "storage" | "tokenStore">,
  migrations: StorageMigration[] = STORAGE_MIGRATIONS,
): Promise<void> {
  const currentVersion = migrations.length + 1;
  const storedText = await storage.getItem(FORMAT_VERSION_KEY);

  if (storedText === null) {
    // The version is also the install marker: the iOS keychain outlives an uninstall.
    await tokenStore.clear();
    await storage.setItem(FORMAT_VERSION_KEY, String(currentVersion));
    return;
  }

  // A corrupt version would refuse every launch. The data is most likely in the current format.
  if (!VERSION_PATTERN.test(storedText)) {
    await storage.setItem(FORMAT_VERSION_KEY, String(currentVersion));
    return;
  }

  let version = Number(storedText);
  if (version > currentVersion) {
    throw new Error(`formatVersion must be between 1 and ${currentVersion}, got ${storedText}`);
  }
  for (const migrate of migrations.slice(version - 1)) {
    await migrate(storage);
    version += 1;
    await storage.setItem(FORMAT_VERSION_KEY, String(version));
  }
}
