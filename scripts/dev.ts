/** `npm run dev`: prepares the database, then runs the servers, the worker and Metro until one exits. */
import type { ChildProcess } from "node:child_process";
import { parseArgs } from "node:util";

import getPort from "get-port";

import { startExpo, stopProcess, waitForSuccess } from "./child-processes";
import {
  assertServerPackagesInstalled,
  startApi,
  startGrpcServer,
  startMailInbox,
  startPython,
  startWorker,
  waitForServer,
} from "./dev-server";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAndExit(exitCode: number, message?: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (message) console.error(`\n${message}`);
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

/** Stops everything when `child` exits. Metro exits with code 0 when its key handler reads Ctrl-C. */
function superviseProcess(name: string, child: ChildProcess): ChildProcess {
  children.push(child);
  child.once("exit", (code, signal) => {
    if (code === 0) void stopAndExit(0);
    else void stopAndExit(1, `${name} exited with ${signal ?? `code ${code}`}.`);
  });
  return child;
}

async function getAvailablePort(variableName: string, defaultPort: number, host: string) {
  const value = process.env[variableName] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new Error(`${variableName} must be an integer from 1024 to 65535, got "${value}".`);
  }
  if ((await getPort({ port, host })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, or choose another port:\n` +
        `  ${variableName}=${port + 10} npm run dev`,
    );
  }
  return port;
}

async function prepareDatabase(): Promise<void> {
  const child = startPython(["-m", "dev.prepare"]);
  children.push(child);
  await waitForSuccess(child).catch((cause: unknown) => {
    throw new Error("The database could not be prepared. The cause is printed above.", { cause });
  });
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { localhost: { type: "boolean" } } });
  const host = values.localhost ? "127.0.0.1" : "0.0.0.0";
  assertServerPackagesInstalled();
  const apiPort = await getAvailablePort("API_PORT", 8000, host);
  const metroPort = await getAvailablePort("METRO_PORT", 8081, host);
  // The API tells clients the gRPC port, so any free one will do.
  process.env.GRPC_PORT ||= String(await getPort({ port: 50_051, host }));
  process.env.SMTP_PORT = String(await getPort({ port: 1025, host: "127.0.0.1" }));
  await prepareDatabase();

  const api = superviseProcess("The API", startApi({ host, port: apiPort, shouldReload: true }));
  superviseProcess("The gRPC server", startGrpcServer(host));
  superviseProcess("The mail inbox", startMailInbox());
  superviseProcess("The worker", startWorker());
  await waitForServer(`http://127.0.0.1:${apiPort}/health`, api);

  console.log(`\nPreview: http://localhost:${metroPort}\nAPI:     http://localhost:${apiPort}\n`);
  const hostOption = values.localhost ? "--localhost" : "--lan";
  superviseProcess(
    "Metro",
    startExpo(["start", "dev", "--dev-client", hostOption, "--port", String(metroPort)], {
      stdio: "inherit",
      env: { EXPO_PUBLIC_API_PORT: String(apiPort) },
    }),
  );
}

for (const signal of STOP_SIGNALS) process.on(signal, () => void stopAndExit(0));
startDevelopment().catch((error: Error) => stopAndExit(1, error.message));
