import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await condition())) {
    if (signal.aborted) throw new Error(`Waited ${TIMEOUT_MS} ms until ${description}.`);
    await sleep(POLL_INTERVAL_MS);
  }
}
