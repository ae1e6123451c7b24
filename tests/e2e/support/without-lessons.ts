import { failRequests } from "@/tests/e2e/support/failing-requests";
import { test as base } from "@/tests/e2e/support/fixtures";

/** For screens that need no lesson. Downloading them all takes longer than such a test. */
export const test = base.extend({
  openDevice: async ({ openDevice }, use) => {
    await use((options) =>
      openDevice({
        ...options,
        async prepareContext(context) {
          await failRequests(context, /\/v1\/content\/documents\/lesson\//, "loading");
          await options?.prepareContext?.(context);
        },
      }),
    );
  },
});
