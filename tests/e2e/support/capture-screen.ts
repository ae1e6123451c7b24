import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { type Page, test } from "@playwright/test";

import { REPOSITORY_ROOT } from "@/scripts/repository";

const MAX_SCREENSHOT_COUNT = 8;

/** Takes screenshots until two in a row are equal. A looping animation yields its latest frame. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previous = await page.screenshot({ animations: "disabled" });
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const current = await page.screenshot({ animations: "disabled" });
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

/** Saves `screenshots/<width>/<feature>/<stateName>-<theme>.png` for both themes. */
export async function captureScreen(page: Page, stateName: string): Promise<void> {
  const { file, project } = test.info();
  const featureName = path.basename(file, ".capture.ts");
  const outputDirectory = path.join(REPOSITORY_ROOT, "screenshots", project.name, featureName);
  await mkdir(outputDirectory, { recursive: true });

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const screenshot = await takeStableScreenshot(page);
    await writeFile(path.join(outputDirectory, `${stateName}-${colorScheme}.png`), screenshot);
  }
}
