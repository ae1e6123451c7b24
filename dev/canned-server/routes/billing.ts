import type { StubReceipt } from "@/dev/billing/stub-billing";
import { defineRoute } from "@/dev/canned-server/route";
import { writeAccountRecord } from "@/dev/canned-server/state";
import { ApiError } from "@/lib/api/api-error";
import { parseJson } from "@/lib/storage/parse-json";

export const BILLING_ROUTES = [
  defineRoute("post", "/v1/receipts", ({ state, body, authenticate }) => {
    const user = authenticate();
    const receipt = parseJson(body.receipt) as StubReceipt | undefined;
    if (!receipt) throw new ApiError("invalid_receipt", "The receipt is not a stub receipt.", 422);
    if ((state.receiptOwners.get(body.receipt) ?? user) !== user) {
      throw new ApiError("receipt_in_use", "The receipt belongs to another account.", 409);
    }
    state.receiptOwners.set(body.receipt, user);

    const isActive = Date.parse(receipt.expiresAt) > state.getTime();
    return writeAccountRecord(
      user,
      isActive
        ? {
            plan: receipt.tier,
            planExpiresAt: receipt.expiresAt,
            planRenews: true,
            planSource: receipt.periodType === "trial" ? "trial" : "subscription",
          }
        : { plan: "free", planExpiresAt: null, planRenews: false, planSource: null },
    );
  }),
];
