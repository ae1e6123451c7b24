import { defineConfig } from "@playwright/test";

import type { BenchmarkOptions } from "./benchmarks/app/support/fixtures";
import baseConfig from "./playwright.config";

export default defineConfig<object, BenchmarkOptions>({
  ...baseConfig,
  testDir: "benchmarks/app",
  testMatch: "**/*.bench.ts",
  workers: 1,
  timeout: 300_000,
  reporter: [["dot"], ["./benchmarks/app/support/table-reporter.ts"]],
  projects: [
    { name: "new", use: { accountSize: "new" } },
    { name: "large", use: { accountSize: "large" } },
  ],
});
