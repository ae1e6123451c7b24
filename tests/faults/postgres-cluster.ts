/** A temporary PostgreSQL cluster on loopback, made with the installed server's own programs. */
import { type ChildProcess, execFileSync } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import getPort from "get-port";

import { startProcess, waitForExit, waitForSuccess } from "@/scripts/child-processes";
import { waitUntil } from "@/tests/faults/wait-until";

const HOST = "127.0.0.1";
/** An immediate shutdown skips the checkpoint, so the next start runs crash recovery. */
const SHUTDOWN_SIGNALS = { fast: "SIGINT", immediate: "SIGQUIT" } as const;

export type ShutdownMode = keyof typeof SHUTDOWN_SIGNALS;

export interface PostgresCluster {
  databaseUrl: string;
  /** Resolves when the server accepts connections. */
  start(): Promise<void>;
  stop(mode: ShutdownMode): Promise<void>;
  remove(): Promise<void>;
}

function readCommandOutput(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: "utf8" }).trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
function getClusterOwner(): { uid: number; gid: number } | undefined {
  if (os.userInfo().uid !== 0) return undefined;
  return {
    uid: Number(readCommandOutput("id", ["-u", "postgres"])),
    gid: Number(readCommandOutput("id", ["-g", "postgres"])),
  };
}

export async function createPostgresCluster(logDescriptor: number): Promise<PostgresCluster> {
  const programDirectory = readCommandOutput("pg_config", ["--bindir"]);
  const owner = getClusterOwner();
  const port = String(await getPort({ host: HOST }));
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), "glowbug-cluster-"));
  let server: ChildProcess | undefined;

  function startProgram(name: string, args: string[]): ChildProcess {
    return startProcess(path.join(programDirectory, name), args, {
      ...owner,
      cwd: dataDirectory,
      env: { PGDATA: dataDirectory },
      stdio: ["ignore", logDescriptor, logDescriptor],
    });
  }

  async function isReady(): Promise<boolean> {
    const check = startProgram("pg_isready", ["--quiet", "--host", HOST, "--port", port]);
    await waitForExit(check);
    return check.exitCode === 0;
  }

  async function start(): Promise<void> {
    server = startProgram("postgres", ["-h", HOST, "-p", port, "--unix_socket_directories="]);
    await waitUntil("PostgreSQL accepts connections", isReady);
  }

  async function stop(mode: ShutdownMode): Promise<void> {
    if (!server) return;
    server.kill(SHUTDOWN_SIGNALS[mode]);
    await waitForExit(server);
  }

  async function remove(): Promise<void> {
    await stop("immediate");
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    if (owner) await chown(dataDirectory, owner.uid, owner.gid);
    await waitForSuccess(
      startProgram("initdb", ["--username=postgres", "--auth=trust", "--no-locale", "--no-sync"]),
    );
  } catch (error) {
    await remove();
    throw error;
  }
  return { databaseUrl: `postgresql://postgres@${HOST}:${port}/glowbug`, start, stop, remove };
}
