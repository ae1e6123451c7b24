/** The drill's database and API, with published content and the learners' accounts. */
import { randomUUID } from "node:crypto";
import { text } from "node:stream/consumers";

import { type ProcessOptions, waitForSuccess } from "@/scripts/child-processes";
import { startPython } from "@/scripts/dev-server";
import { type ApiServer, startApiServer } from "@/tests/faults/api-server";
import { createPostgresCluster, type PostgresCluster } from "@/tests/faults/postgres-cluster";
import { waitUntil } from "@/tests/faults/wait-until";

export interface Environment {
  cluster: PostgresCluster;
  api: ApiServer;
  /** A session token for each learner. */
  tokens: string[];
}

/** What the caller runs in reverse order when the drill ends, however far it got. */
export type CleanupTasks = (() => Promise<void>)[];

async function seedLearners(learnerCount: number, options: ProcessOptions): Promise<string[]> {
  const child = startPython(["-m", "dev.seed_learners", String(learnerCount)], {
    ...options,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const [output] = await Promise.all([text(child.stdout!), waitForSuccess(child)]);
  return JSON.parse(output);
}

export async function startEnvironment(
  learnerCount: number,
  logDescriptor: number,
  cleanupTasks: CleanupTasks,
): Promise<Environment> {
  const cluster = await createPostgresCluster(logDescriptor);
  cleanupTasks.push(cluster.remove);
  await cluster.start();

  const options: ProcessOptions = {
    env: { DATABASE_URL: cluster.databaseUrl, SECRET_KEY: randomUUID() },
    stdio: ["ignore", logDescriptor, logDescriptor],
  };
  const api = await startApiServer(options);
  cleanupTasks.push(api.stop);
  await waitForSuccess(startPython(["-m", "dev.prepare"], options));
  const tokens = await seedLearners(learnerCount, options);
  await waitUntil("the API is healthy", api.isHealthy);
  return { cluster, api, tokens };
}
