/** Starts the server's dev entry, for `npm run dev`, the end-to-end tests and the benchmarks. */
import type { ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import { isRunning, type ProcessOptions, startProcess, waitForSuccess } from "./child-processes";
import { GLOWBUG_CLI_PATH, PYTHON_PATH, SERVER_DIRECTORY } from "./repository";

export const DATABASE_URL =
  process.env.DATABASE_URL || "postgresql://postgres@127.0.0.1:5432/glowbug_dev";

// The API, the worker and the inbox also read SMTP_PORT, which the caller chooses.
const MAIL_SETTINGS = {
  SMTP_HOST: "127.0.0.1",
  SMTP_SECURITY: "none",
  SMTP_SENDER: "no-reply@glowbug.example",
};

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

/** Starts the Python of the server's virtual environment, in server/. */
export function startPython(args: string[], options: ProcessOptions = {}): ChildProcess {
  return startProcess(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    ...options,
    env: { DATABASE_URL, ...MAIL_SETTINGS, ...options.env },
  });
}

/** Returns the address of an unused database name on the server of `DATABASE_URL`. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/glowbug_${purpose}_${randomUUID().slice(0, 8)}`;
  return url.href;
}

/** Drops the database that `options.env` names. */
export function dropDatabase(options: ProcessOptions): Promise<void> {
  const script =
    "import os; from dev.databases import drop_database; drop_database(os.environ['DATABASE_URL'])";
  return waitForSuccess(startPython(["-c", script], options));
}

export function assertServerPackagesInstalled(): void {
  // pip writes the project's own command after all of its dependencies.
  if (existsSync(GLOWBUG_CLI_PATH)) return;
  throw new Error(
    "The server's packages are not installed. Run this in the repository root:\n" +
      "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
  );
}

export function startApi(
  address: { host: string; port: number; shouldReload?: boolean },
  options: ProcessOptions = {},
): ChildProcess {
  return startPython(
    [
      ...["-m", "uvicorn", "dev.main:app", "--no-access-log"],
      ...["--host", address.host, "--port", String(address.port)],
      ...(address.shouldReload ? ["--reload"] : []),
    ],
    options,
  );
}

/** Starts the gRPC sandbox. It and the API read its port from GRPC_PORT. */
export function startGrpcServer(host: string, options: ProcessOptions = {}): ChildProcess {
  return startPython(["-m", "dev.grpc_main", "--host", host], options);
}

/** Starts the SMTP server that prints the worker's mail, and saves it if given a directory. */
export function startMailInbox(
  outputDirectory?: string,
  options: ProcessOptions = {},
): ChildProcess {
  const args = outputDirectory ? ["--output-directory", outputDirectory] : [];
  return startPython(["-m", "dev.mail_inbox", ...args], options);
}

export function startWorker(options: ProcessOptions = {}): ChildProcess {
  return startPython(
    ["-m", "celery", "--quiet", "--app", "glowbug.worker", "worker", "--beat", "--pool", "solo"],
    options,
  );
}

/** Polls `url` until it returns a success status. Throws if `child`, its server, exits first. */
export async function waitForServer(url: string, child: ChildProcess): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (isRunning(child) && !signal.aborted) {
    const isReady = await fetch(url, { signal }).then(
      (response) => response.ok,
      () => false,
    );
    if (isReady) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    signal.aborted
      ? `${url} did not respond within ${START_TIMEOUT_MS} ms.`
      : `The server of ${url} exited during start-up.`,
  );
}
