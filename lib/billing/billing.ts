export type Tier = "plus" | "pro";
export type BillingPeriod = "month" | "year";

export interface Product {
  id: string;
  tier: Tier;
  period: BillingPeriod;
  /** The price in the storefront's currency. It is for comparison; `localizedPrice` is for display. */
  price: number;
  localizedPrice: string;
  /** Length of the free trial, or null when the product has none or the store account is not eligible. */
  trialDays: number | null;
}

export interface Entitlement {
  tier: Tier;
  productId: string;
  periodType: "trial" | "normal";
  /** ISO timestamp. It is in the past after a lapse or a refund. */
  expiresAt: string;
  /** Opaque proof of the subscription, for the server to verify. It changes with every store event. */
  receipt: string;
}

export type PurchaseResult =
  | { status: "success"; entitlement: Entitlement }
  | { status: "cancelled" }
  | { status: "pending" }
  | { status: "failed"; message: string };

/** The platform's store. It never unlocks content itself: the plan comes from the server. */
export interface Billing {
  loadProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Asks the store for the store account's latest subscription, active or ended. */
  restore(): Promise<Entitlement | null>;
  /** Returns the latest subscription that this device knows of, active or ended. */
  currentEntitlement(): Promise<Entitlement | null>;
  /** Calls `listener` on a renewal, upgrade, refund, lapse or approval. Returns the unsubscribe function. */
  onEntitlementChanged(listener: (entitlement: Entitlement) => void): () => void;
}
