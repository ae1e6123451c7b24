import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, openSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import getPort from "get-port";
import sirv from "sirv";

import { type ProcessOptions, stopProcess, waitForSuccess } from "@/scripts/child-processes";
import {
  assertServerPackagesInstalled,
  createTemporaryDatabaseUrl,
  dropDatabase,
  startApi,
  startGrpcServer,
  startMailInbox,
  startPython,
  startWorker,
  waitForServer,
} from "@/scripts/dev-server";
import { REPOSITORY_ROOT } from "@/scripts/repository";
import { exportWebBundle } from "@/tests/e2e/support/web-bundle";

const HOST = "127.0.0.1";
const MAIL_DIRECTORY = path.join(REPOSITORY_ROOT, "test-results/mail");
const SERVER_LOG_PATH = path.join(REPOSITORY_ROOT, "test-results/server.log");

// Every test signs up and signs in from the same address.
const RATE_LIMITS = { SIGN_UP_LIMIT_PER_ADDRESS: "100000", SIGN_IN_LIMIT_PER_ADDRESS: "100000" };

async function serveDirectory(directory: string): Promise<string> {
  const server = createServer(sirv(directory, { single: true })).listen(0, HOST);
  await once(server, "listening");
  server.unref();
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

/** Serves the app and starts the servers and the worker on a new database. Returns the teardown. */
export default async function setUpEnvironment(): Promise<() => Promise<void>> {
  assertServerPackagesInstalled();
  const appUrl = await serveDirectory(await exportWebBundle());

  mkdirSync(MAIL_DIRECTORY, { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, "a");
  const grpcPort = await getPort({ host: HOST });
  const env = {
    DATABASE_URL: createTemporaryDatabaseUrl("e2e"),
    GRPC_PORT: String(grpcPort),
    SMTP_PORT: String(await getPort({ host: HOST })),
    ...RATE_LIMITS,
  };
  const serverOptions: ProcessOptions = { env, stdio: ["ignore", logFile, logFile] };
  const children: ChildProcess[] = [];

  async function tearDown(): Promise<void> {
    await Promise.all(children.map(stopProcess));
    await dropDatabase(serverOptions);
  }

  try {
    await waitForSuccess(
      startPython(["-m", "dev.prepare"], { env, stdio: ["ignore", logFile, "inherit"] }),
    );
    const port = await getPort({ host: HOST });
    const apiUrl = `http://${HOST}:${port}`;
    const api = startApi({ host: HOST, port }, serverOptions);
    children.push(api, startGrpcServer(HOST, serverOptions), startWorker(serverOptions));
    children.push(startMailInbox(MAIL_DIRECTORY, serverOptions));
    await waitForServer(`${apiUrl}/health`, api);

    // Test workers inherit this process's environment.
    process.env.E2E_APP_URL = appUrl;
    process.env.E2E_MAIL_DIRECTORY = MAIL_DIRECTORY;
    process.env.E2E_API_URL = apiUrl;
    process.env.E2E_DATABASE_URL = env.DATABASE_URL;
  } catch (cause) {
    // The teardown also fails when PostgreSQL is unreachable, which must not hide `cause`.
    await Promise.allSettled([tearDown()]);
    throw new Error(`The server did not start. Its log is ${SERVER_LOG_PATH}.`, { cause });
  }
  return tearDown;
}
