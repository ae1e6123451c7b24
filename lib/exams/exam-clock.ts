import type { Clock } from "@/lib/services/services";

/** The server's time, which setting the device's clock back does not rewind. */
export interface ExamClock {
  getTime(): number;
  synchronize(serverTimeMs: number): void;
}

export function createExamClock(deviceClock: Clock, initialTimeMs: number): ExamClock {
  function takeReading(serverTimeMs: number) {
    return { serverTimeMs, deviceTimeMs: deviceClock.getTime(), monotonicMs: performance.now() };
  }

  let reading = takeReading(initialTimeMs);
  return {
    // The monotonic clock stops while the device sleeps, and the device's clock can be set back.
    getTime: () =>
      reading.serverTimeMs +
      Math.max(
        deviceClock.getTime() - reading.deviceTimeMs,
        Math.floor(performance.now() - reading.monotonicMs),
      ),
    synchronize(serverTimeMs) {
      reading = takeReading(serverTimeMs);
    },
  };
}
