import { type ApiClient, getResponseData } from "@/lib/api/api-client";
import { ApiError, isConnectionError } from "@/lib/api/api-error";
import { withStoreTimeout } from "@/lib/billing/store-timeout";
import type { Services } from "@/lib/services/services";
import type { RecordStore } from "@/lib/sync/record-store";
import { type BackgroundJob, createBackgroundJob } from "@/lib/time/background-job";
import { calculateBackoffMs } from "@/lib/time/backoff";

type ReceiptVerdict = "accepted" | "rejected" | "otherAccount";
export type DeliveryResult = ReceiptVerdict | "undelivered";

/**
 * Sends the store's receipts to the server. `run` sends the current one, and retries until the
 * server answers. The store keeps the receipt, so the device needs no queue of its own.
 */
export interface ReceiptDelivery extends BackgroundJob {
  /** Sends `receipt` now. After `undelivered`, the retries continue in the background. */
  deliver(receipt: string): Promise<DeliveryResult>;
}

export function createReceiptDelivery(
  services: Pick<Services, "billing" | "reportError">,
  api: ApiClient,
  records: RecordStore,
): ReceiptDelivery {
  let lastAcceptedReceipt: string | undefined;

  async function submitReceipt(receipt: string): Promise<ReceiptVerdict> {
    try {
      const accountRecord = await getResponseData(api.POST("/v1/receipts", { body: { receipt } }));
      await records.receive([accountRecord]);
      lastAcceptedReceipt = receipt;
      return "accepted";
    } catch (error) {
      if (error instanceof ApiError && error.code === "invalid_receipt") return "rejected";
      if (error instanceof ApiError && error.code === "receipt_in_use") return "otherAccount";
      throw error;
    }
  }

  function reportUnexpectedError(error: unknown): void {
    if (!isConnectionError(error)) services.reportError(error);
  }

  const job = createBackgroundJob(async () => {
    const entitlement = await withStoreTimeout(services.billing.currentEntitlement());
    if (entitlement && entitlement.receipt !== lastAcceptedReceipt) {
      await submitReceipt(entitlement.receipt);
    }
  }, reportUnexpectedError);

  async function deliver(receipt: string): Promise<DeliveryResult> {
    try {
      return await submitReceipt(receipt);
    } catch (error) {
      reportUnexpectedError(error);
      job.schedule(calculateBackoffMs(0));
      return "undelivered";
    }
  }

  return { ...job, deliver };
}
