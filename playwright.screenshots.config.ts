import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 568, 390: 844, 430: 932, 1024: 768 };

function createProject(width: string) {
  const height = HEIGHTS_BY_WIDTH[width];
  if (height === undefined) {
    const supportedWidths = Object.keys(HEIGHTS_BY_WIDTH).join(", ");
    throw new Error(`SCREENSHOT_WIDTHS must list some of ${supportedWidths}, got "${width}".`);
  }
  return { name: width, use: { viewport: { width: Number(width), height } } };
}

export default defineConfig({
  ...baseConfig,
  testMatch: "**/*.capture.ts",
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: (process.env.SCREENSHOT_WIDTHS ?? "390").split(",").map(createProject),
});
