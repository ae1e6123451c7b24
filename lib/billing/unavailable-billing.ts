import type { Billing } from "@/lib/billing/billing";

/** The `Billing` of a build without a store integration: it offers no products. */
export const unavailableBilling: Billing = {
  loadProducts: async () => [],
  purchase: async (productId) => {
    throw new Error(`productId must be one of the loaded products, got ${productId}`);
  },
  restore: async () => null,
  currentEntitlement: async () => null,
  onEntitlementChanged: () => () => {},
};
