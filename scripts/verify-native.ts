/** Exports the release bundles and generates the native projects, neither of which needs an SDK. */
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { startExpo, waitForSuccess } from "./child-processes";
import { listRepositoryFiles, REPOSITORY_ROOT } from "./repository";

const PLATFORMS = ["ios", "android"];
const PRODUCTION_ENTRY = "/index.ts";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|scripts|tests)\//;

// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");

async function exportBundles(outputDirectory: string): Promise<void> {
  const args = [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", outputDirectory, "--source-maps"],
    ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
  ];
  // Metro would cache the inlined, unset EXPO_PUBLIC_API_URL and reuse it in a later export.
  await waitForSuccess(startExpo(args, { env: { EXPO_NO_CLIENT_ENV_VARS: "1" } }));
}

async function readBundleSources(outputDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".map"));
  if (!sourceMapName) throw new Error(`${bundleDirectory} has no source map.`);
  const sourceMap = await readFile(path.join(bundleDirectory, sourceMapName), "utf8");
  return (JSON.parse(sourceMap) as { sources: string[] }).sources;
}

async function verifyBundleSources(outputDirectory: string, platform: string): Promise<void> {
  const sources = await readBundleSources(outputDirectory, platform);
  // Without this check, a change in the source map's path format would pass the next one.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}

/** Prebuild writes ios/ and android/ and edits package.json, so it runs in a copy, without dev/. */
async function generateNativeProjects(copyDirectory: string): Promise<void> {
  for (const file of listRepositoryFiles().filter((file) => !file.startsWith("dev/"))) {
    await cp(path.join(REPOSITORY_ROOT, file), path.join(copyDirectory, file));
  }
  await symlink(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(copyDirectory, "node_modules"),
  );
  await waitForSuccess(startExpo(["prebuild", "--no-install"], { cwd: copyDirectory }));
}

async function verifyNativeBuilds(): Promise<void> {
  const outputDirectory = path.join(REPOSITORY_ROOT, "dist");
  await exportBundles(outputDirectory);
  for (const platform of PLATFORMS) await verifyBundleSources(outputDirectory, platform);

  const copyDirectory = await mkdtemp(path.join(os.tmpdir(), "glowbug-prebuild-"));
  try {
    await generateNativeProjects(copyDirectory);
  } finally {
    await rm(copyDirectory, { recursive: true });
  }
}

void verifyNativeBuilds();
