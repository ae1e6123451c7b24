import type { Billing, Entitlement } from "@/lib/billing/billing";
import type { DeliveryResult, ReceiptDelivery } from "@/lib/billing/receipt-delivery";
import { withStoreTimeout } from "@/lib/billing/store-timeout";
import type { ServerClock } from "@/lib/sync/server-clock";

export type CheckoutOutcome =
  | { status: DeliveryResult | "cancelled" | "pending" | "nothingToRestore" }
  | { status: "failed"; message: string };

export interface CheckoutContext {
  billing: Billing;
  receipts: ReceiptDelivery;
  serverClock: ServerClock;
}

function isActive(entitlement: Entitlement, serverClock: ServerClock): boolean {
  return Date.parse(entitlement.expiresAt) > serverClock.getTime();
}

/** Buys the product and activates it on the server. Rejects only when the store does. */
export async function buySubscription(
  { billing, receipts, serverClock }: CheckoutContext,
  productId: string,
): Promise<CheckoutOutcome> {
  // A purchase modifies the store account's active subscription. Deliver that one first, so that
  // the learner is never charged twice, or for a subscription of another Glowbug account.
  const current = await withStoreTimeout(billing.currentEntitlement());
  if (current && isActive(current, serverClock)) {
    const status = await receipts.deliver(current.receipt);
    if (status !== "accepted" || current.productId === productId) return { status };
  }

  const result = await billing.purchase(productId);
  if (result.status !== "success") return result;
  return { status: await receipts.deliver(result.entitlement.receipt) };
}

/** Activates the store account's subscription on the server. Rejects only when the store does. */
export async function restorePurchase({
  billing,
  receipts,
  serverClock,
}: CheckoutContext): Promise<CheckoutOutcome> {
  const entitlement = await withStoreTimeout(billing.restore());
  if (!entitlement) return { status: "nothingToRestore" };

  // The receipt of an ended subscription is delivered too, so that the server learns of a refund.
  const status = await receipts.deliver(entitlement.receipt);
  return { status: isActive(entitlement, serverClock) ? status : "nothingToRestore" };
}
