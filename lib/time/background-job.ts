import { calculateBackoffMs } from "@/lib/time/backoff";

export interface BackgroundJob {
  /** Resolves after an execution that started no earlier than this call. Never rejects. */
  run(): Promise<void>;
  /** Runs after `delayMs`, unless an execution is already scheduled. */
  schedule(delayMs: number): void;
  stop(): void;
}

/** Wraps `execute` so that executions never overlap and a failed one is retried with backoff. */
export function createBackgroundJob(
  execute: () => Promise<void>,
  onError: (error: Error) => void,
): BackgroundJob {
  let lastExecution = Promise.resolve();
  let isQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function executeOnce(): Promise<void> {
    isQueued = false;
    if (isStopped) return;
    cancelTimer();
    try {
      await execute();
      failureCount = 0;
    } catch (error) {
      if (isStopped) return;
      onError(error instanceof Error ? error : new Error(String(error)));
      schedule(calculateBackoffMs(failureCount++));
    }
  }

  function run(): Promise<void> {
    if (!isQueued) {
      isQueued = true;
      lastExecution = lastExecution.then(executeOnce);
    }
    return lastExecution;
  }

  function schedule(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(() => void run(), delayMs);
  }

  function stop(): void {
    isStopped = true;
    cancelTimer();
  }

  return { run, schedule, stop };
}
