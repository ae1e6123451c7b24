import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

import { REPOSITORY_ROOT } from "./repository";

const STOP_TIMEOUT_MS = 5_000;

export type ProcessOptions = Omit<SpawnOptions, "env"> & {
  /** Added to the current environment. */
  env?: Record<string, string>;
};

/** Starts a process, by default in the repository root and with this process's output streams. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  return spawn(command, args, {
    cwd: REPOSITORY_ROOT,
    stdio: ["ignore", "inherit", "inherit"],
    ...options,
    env: { ...process.env, ...options.env },
  });
}

/** Starts the Expo CLI in offline mode, since it otherwise fails without internet access. */
export function startExpo(args: string[], options: ProcessOptions = {}): ChildProcess {
  // Headless mode skips the debugger's download and Bonjour, which only interactive use needs.
  const headlessEnvironment = process.stdout.isTTY ? undefined : { EXPO_UNSTABLE_HEADLESS: "1" };
  return startProcess(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    ...options,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...headlessEnvironment, ...options.env },
  });
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (isRunning(child)) await once(child, "exit");
}

/** Waits for `child` to exit, and throws unless its exit code is 0. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    const status = child.signalCode ?? `code ${child.exitCode}`;
    throw new Error(`\`${child.spawnargs.join(" ")}\` exited with ${status}.`);
  }
}

/** Sends SIGTERM, then SIGKILL after a timeout, and waits for `child` to exit. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill("SIGTERM");
  const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
  await waitForExit(child);
  clearTimeout(killTimer);
}
