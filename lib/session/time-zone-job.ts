import type { ApiClient } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import type { Services } from "@/lib/services/services";
import type { AccountStorage } from "@/lib/storage/account-storage";
import { type BackgroundJob, createBackgroundJob } from "@/lib/time/background-job";

const STORAGE_KEY = "sentTimeZone";

/**
 * Sends the device's time zone when it differs from the one that this device last sent. Comparing
 * with the account's would make two devices in different zones overwrite each other for ever.
 */
export function createTimeZoneJob(
  services: Services,
  api: ApiClient,
  storage: AccountStorage,
): BackgroundJob {
  async function sendTimeZone(): Promise<void> {
    const timezone = services.clock.getTimeZone();
    if (timezone === (await storage.read(STORAGE_KEY))) return;
    await api.PUT("/v1/accounts/current/timezone", { body: { timezone } });
    await storage.write([[STORAGE_KEY, timezone]]);
  }

  return createBackgroundJob(sendTimeZone, (error) => {
    if (!(error instanceof ApiError)) services.reportError(error);
  });
}
