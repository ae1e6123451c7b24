/** Exports the release bundles and generates the native projects, neither of which needs an SDK. */
import { cp, mkdtemp, readdir, readFile, rm, stat, symlink } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { androidWidgets, appGroup } from "../widgets/config.json";
import { startExpo, waitForSuccess } from "./child-processes";
import { listRepositoryFiles, REPOSITORY_ROOT } from "./repository";

const PLATFORMS = ["ios", "android"];
const PRODUCTION_ENTRY = "/index.ts";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|scripts|tests)\//;

/** Generated files, and the text that shows that each includes the widgets. */
const EXPECTED_WIDGET_CONTENTS: Record<string, string[]> = {
  "ios/Glowbug.xcodeproj/project.pbxproj": ["GlowbugWidget.appex", "targets/widget"],
  "ios/Glowbug/Glowbug.entitlements": [appGroup],
  "ios/.targets/GlowbugWidget/generated.entitlements": [appGroup],
  "targets/widget/Snapshot.swift": [appGroup],
  // The plugin only logs a warning when it cannot generate an image.
  "targets/widget/Assets.xcassets/mascot.imageset/Contents.json": [".png"],
  "android/app/src/main/AndroidManifest.xml": Object.values(androidWidgets).map(
    (widgetName) => `.widget.${widgetName}`,
  ),
};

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

async function findSourceMap(outputDirectory: string, platform: string): Promise<string> {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".map"));
  if (!sourceMapName) throw new Error(`${bundleDirectory} has no source map.`);
  return path.join(bundleDirectory, sourceMapName);
}

async function verifyBundleSources(outputDirectory: string, platform: string): Promise<void> {
  const sourceMapPath = await findSourceMap(outputDirectory, platform);
  const { sources } = JSON.parse(await readFile(sourceMapPath, "utf8")) as { sources: string[] };
  // Without this check, a change in the source map's path format would pass the next one.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}.`);
  }
  const { size } = await stat(sourceMapPath.replace(/\.map$/, ""));
  const megabytes = (size / 1e6).toFixed(1);
  console.log(
    `The ${platform} bundle has ${megabytes} MB, ${sources.length} modules and no development code.`,
  );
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

async function verifyWidgetTargets(projectDirectory: string): Promise<void> {
  for (const [file, expectedTexts] of Object.entries(EXPECTED_WIDGET_CONTENTS)) {
    const contents = await readFile(path.join(projectDirectory, file), "utf8");
    const missingText = expectedTexts.find((text) => !contents.includes(text));
    if (missingText) throw new Error(`${file} does not contain "${missingText}".`);
  }
  console.log("The iOS and Android projects have their widget targets.");
}

async function verifyNativeBuilds(): Promise<void> {
  const outputDirectory = path.join(REPOSITORY_ROOT, "dist");
  await exportBundles(outputDirectory);
  for (const platform of PLATFORMS) await verifyBundleSources(outputDirectory, platform);

  const copyDirectory = await mkdtemp(path.join(os.tmpdir(), "glowbug-prebuild-"));
  try {
    await generateNativeProjects(copyDirectory);
    await verifyWidgetTargets(copyDirectory);
  } finally {
    await rm(copyDirectory, { recursive: true });
  }
}

void verifyNativeBuilds();
