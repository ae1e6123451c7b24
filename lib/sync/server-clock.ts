import type { Clock } from "@/lib/services/services";
import type { AccountStorage } from "@/lib/storage/account-storage";

const STORAGE_KEY = "clockOffsetMs";
// A smaller difference is network latency.
const MIN_CORRECTION_MS = 1_000;

/** The device's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  getTime(): number;
  /** An ISO timestamp for an edit, always later than that of the version that it edits. */
  createEditTimestamp(previousUpdatedAt?: string): string;
  synchronize(serverTime: string): Promise<void>;
}

export async function openServerClock(storage: AccountStorage, clock: Clock): Promise<ServerClock> {
  const storedOffset = await storage.read(STORAGE_KEY);
  let offsetMs = typeof storedOffset === "number" ? storedOffset : 0;

  const getTime = () => clock.getTime() + offsetMs;

  return {
    getTime,
    createEditTimestamp(previousUpdatedAt) {
      const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
      return new Date(Math.max(getTime(), earliestTime)).toISOString();
    },
    async synchronize(serverTime) {
      const correctionMs = Date.parse(serverTime) - getTime();
      if (Math.abs(correctionMs) < MIN_CORRECTION_MS) return;
      offsetMs += correctionMs;
      await storage.write([[STORAGE_KEY, offsetMs]]);
    },
  };
}
