// SQLite on Android, Foundation and POSIX on iOS.
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|no space left|out of space|ENOSPC|Code=640/i;

/** A failed write to the device. Nothing was changed in memory, so the caller can retry. */
export class StorageError extends Error {
  readonly code: "storage_full" | "storage_failed";

  constructor(cause: unknown) {
    super(`The storage write failed: ${String(cause)}`, { cause });
    this.name = "StorageError";
    this.code = DISK_FULL_PATTERN.test(String(cause)) ? "storage_full" : "storage_failed";
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}
