import type { Services } from "@/lib/services/services";

/** After `kill` nothing reaches the storage or the server. After `full` keys can still be removed. */
export type StorageFault = "kill" | "full";

export interface FaultInjection {
  services: Services;
  hasFailed(): boolean;
}

/** Wraps `services` so that `fault` occurs after `writeLimit` writes, counted per key. */
export function injectStorageFault(
  services: Services,
  fault: StorageFault,
  writeLimit: number,
): FaultInjection {
  const { storage, tokenStore, imageCache } = services;
  let writeCount = 0;
  const hasFailed = () => writeCount > writeLimit;

  function assertRunning(): void {
    if (fault === "kill" && hasFailed()) throw new Error("The process was killed");
  }

  async function runRemoval(remove: () => Promise<void>): Promise<void> {
    writeCount += 1;
    assertRunning();
    await remove();
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    writeCount += 1;
    assertRunning();
    if (hasFailed()) throw new Error("ENOSPC: no space left on device");
    await write();
  }

  return {
    hasFailed,
    services: {
      ...services,
      async fetch(request, init) {
        assertRunning();
        return services.fetch(request, init);
      },
      storage: {
        ...storage,
        setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
        async multiSet(entries) {
          for (const [key, value] of entries) await runWrite(() => storage.setItem(key, value));
        },
        async multiRemove(keys) {
          for (const key of keys) await runRemoval(() => storage.multiRemove([key]));
        },
      },
      tokenStore: {
        ...tokenStore,
        write: (value) => runWrite(() => tokenStore.write(value)),
        clear: () => runRemoval(tokenStore.clear),
      },
      imageCache: {
        ...imageCache,
        store: (path, bytes) => runWrite(() => imageCache.store(path, bytes)),
      },
      reportError() {},
    },
  };
}
