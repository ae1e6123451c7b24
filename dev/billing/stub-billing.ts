import type { Billing, Entitlement, Product, PurchaseResult } from "@/lib/billing/billing";

const DAY_MS = 24 * 60 * 60 * 1000;

export const STUB_PRODUCTS: Product[] = [
  {
    id: "plus-monthly",
    tier: "plus",
    period: "month",
    price: 10,
    localizedPrice: "$10.00",
    trialDays: null,
  },
  {
    id: "plus-yearly",
    tier: "plus",
    period: "year",
    price: 60,
    localizedPrice: "$60.00",
    trialDays: 7,
  },
  {
    id: "pro-monthly",
    tier: "pro",
    period: "month",
    price: 20,
    localizedPrice: "$20.00",
    trialDays: null,
  },
  {
    id: "pro-yearly",
    tier: "pro",
    period: "year",
    price: 180,
    localizedPrice: "$180.00",
    trialDays: 7,
  },
];

/** What the canned server reads from a stub receipt, which is this object as JSON. */
export type StubReceipt = Omit<Entitlement, "receipt">;

/** An in-memory `Billing` for screen tests, whose receipts the canned server accepts. */
export interface StubBilling extends Billing {
  /** Replaces the current entitlement and fires the entitlement-changed event. */
  changeEntitlement(entitlement: Entitlement): void;
}

export interface StubBillingOptions {
  products?: Product[];
  /** The result of every purchase. By default a purchase succeeds. */
  purchaseResult?: Exclude<PurchaseResult, { status: "success" }>;
  currentEntitlement?: Entitlement;
  /** A subscription of the store account that only `restore` finds. */
  restorableEntitlement?: Entitlement;
}

export function buildStubEntitlement(overrides: Partial<StubReceipt> = {}): Entitlement {
  const fields: StubReceipt = {
    tier: "plus",
    productId: "plus-yearly",
    periodType: "normal",
    expiresAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
    ...overrides,
  };
  return { ...fields, receipt: JSON.stringify(fields) };
}

export function createStubBilling(options: StubBillingOptions = {}): StubBilling {
  const { products = STUB_PRODUCTS, purchaseResult, restorableEntitlement } = options;
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let entitlement = options.currentEntitlement ?? null;

  return {
    loadProducts: async () => products,
    async purchase(productId) {
      const product = products.find(({ id }) => id === productId);
      if (!product) throw new Error(`productId must be one of products, got ${productId}`);
      if (purchaseResult) return purchaseResult;
      const periodType = product.trialDays ? "trial" : "normal";
      entitlement = buildStubEntitlement({ tier: product.tier, productId, periodType });
      return { status: "success", entitlement };
    },
    async restore() {
      entitlement = restorableEntitlement ?? entitlement;
      return entitlement;
    },
    currentEntitlement: async () => entitlement,
    onEntitlementChanged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changeEntitlement(changedEntitlement) {
      entitlement = changedEntitlement;
      listeners.forEach((listener) => listener(changedEntitlement));
    },
  };
}
