import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { startExpo, waitForSuccess } from "@/scripts/child-processes";
import { listRepositoryFiles, REPOSITORY_ROOT } from "@/scripts/repository";

const BUNDLE_DIRECTORY = path.join(REPOSITORY_ROOT, "dev/dist");
const UNBUNDLED_FILE_PATTERN =
  /^(\.ci|benchmarks|content|docs|scripts|server|tests)\/|\.md$|^playwright/;

function hashBundleSources(): string {
  const hash = createHash("sha256");
  for (const file of listRepositoryFiles().filter((file) => !UNBUNDLED_FILE_PATTERN.test(file))) {
    hash.update(file).update(readFileSync(path.join(REPOSITORY_ROOT, file)));
  }
  return hash.digest("hex");
}

/** Exports the dev entry for the web unless the last export is current. Returns its directory. */
export async function exportWebBundle(): Promise<string> {
  const markerPath = path.join(BUNDLE_DIRECTORY, `${hashBundleSources()}.marker`);
  if (existsSync(markerPath)) return BUNDLE_DIRECTORY;

  console.log("Exporting the web bundle...");
  await waitForSuccess(
    // The project directory must follow a single-valued option: other options consume it.
    startExpo(
      ["export", "--platform", "web", "--no-minify", "--output-dir", BUNDLE_DIRECTORY, "dev"],
      {
        stdio: ["ignore", "ignore", "inherit"],
        // Leaves `process.env` lookups in the bundle, so that one export works with any API port.
        env: { EXPO_NO_CLIENT_ENV_VARS: "1" },
      },
    ),
  );
  writeFileSync(markerPath, "");
  return BUNDLE_DIRECTORY;
}
