import path from "node:path";

import { startProcess, waitForSuccess } from "@/scripts/child-processes";
import { SERVER_DIRECTORY } from "@/scripts/repository";
import { getDatabaseUrl } from "@/tests/e2e/support/environment";

/** Runs `glowbug <args>` on this run's database. */
export async function runOperatorCommand(...args: string[]): Promise<void> {
  await waitForSuccess(
    startProcess(path.join(SERVER_DIRECTORY, ".venv/bin/glowbug"), args, {
      env: { DATABASE_URL: getDatabaseUrl() },
      stdio: ["ignore", "ignore", "inherit"],
    }),
  );
}
