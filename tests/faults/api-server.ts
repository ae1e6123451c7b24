/** The production entry, with worker processes that the drill can kill. */
import { spawnSync } from "node:child_process";

import getPort from "get-port";

import { type ProcessOptions, stopProcess } from "@/scripts/child-processes";
import { startPython } from "@/scripts/dev-server";

const HOST = "127.0.0.1";
const WORKER_COUNT = 2;

export interface ApiServer {
  url: string;
  /** Whether every worker process exists and one of them answers the health check with 200. */
  isHealthy(): Promise<boolean>;
  killOldestWorker(): void;
  stop(): Promise<void>;
}

export async function startApiServer(options: ProcessOptions): Promise<ApiServer> {
  const port = String(await getPort({ host: HOST }));
  const url = `http://${HOST}:${port}`;
  const supervisor = startPython(
    [
      ...["-m", "uvicorn", "glowbug.main:app", "--host", HOST, "--port", port],
      ...["--workers", String(WORKER_COUNT), "--ws-max-size", "4096"],
    ],
    options,
  );

  function findWorkerPids(...pgrepOptions: string[]): number[] {
    // The pattern excludes the supervisor's other child, multiprocessing's resource tracker.
    const args = [...pgrepOptions, "-P", String(supervisor.pid), "-f", "spawn_main"];
    const { stdout, error } = spawnSync("pgrep", args, { encoding: "utf8" });
    if (error) throw error;
    return stdout.split("\n").filter(Boolean).map(Number);
  }

  return {
    url,
    async isHealthy() {
      const response = await fetch(`${url}/health`).catch(() => null);
      return response?.ok === true && findWorkerPids().length === WORKER_COUNT;
    },
    killOldestWorker() {
      const [pid] = findWorkerPids("-o");
      if (!pid) throw new Error(`Process ${supervisor.pid} has no worker.`);
      process.kill(pid, "SIGKILL");
    },
    stop: () => stopProcess(supervisor),
  };
}
