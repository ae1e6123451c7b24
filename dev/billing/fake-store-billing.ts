import AsyncStorage from "@react-native-async-storage/async-storage";

import { STORE_ACCOUNT_KEY } from "@/dev/billing/store-account";
import type { Billing, Entitlement, Product, PurchaseResult } from "@/lib/billing/billing";

const DEFAULT_STORE_ACCOUNT_ID = "default";
/** As on a phone, a fresh install knows of no subscription until a purchase or a restore. */
const IS_LINKED_KEY = "dev.isStoreLinked";
const POLL_INTERVAL_MS = 1_000;

/** A `Billing` on the dev server's fake store, where devices can share a store account. */
export function createFakeStoreBilling(apiUrl: string): Billing {
  async function callStore<Reply>(method: "GET" | "POST", path: string): Promise<Reply> {
    const accountId = (await AsyncStorage.getItem(STORE_ACCOUNT_KEY)) ?? DEFAULT_STORE_ACCOUNT_ID;
    const response = await fetch(`${apiUrl}/dev/store/${accountId}/${path}`, { method });
    if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}`);
    return response.json();
  }

  async function currentEntitlement(): Promise<Entitlement | null> {
    const isLinked = await AsyncStorage.getItem(IS_LINKED_KEY);
    return isLinked ? callStore<Entitlement | null>("GET", "entitlement") : null;
  }

  return {
    currentEntitlement,
    loadProducts: () => callStore<Product[]>("GET", "products"),
    async purchase(productId) {
      await AsyncStorage.setItem(IS_LINKED_KEY, "true");
      return callStore<PurchaseResult>("POST", `purchases/${productId}`);
    },
    async restore() {
      await AsyncStorage.setItem(IS_LINKED_KEY, "true");
      return currentEntitlement();
    },
    onEntitlementChanged(listener) {
      let lastReceipt: string | undefined;
      async function pollStore(): Promise<void> {
        // An unreachable store fires no event. The next poll tries again.
        const entitlement = await currentEntitlement().catch(() => null);
        if (!entitlement || entitlement.receipt === lastReceipt) return;
        lastReceipt = entitlement.receipt;
        listener(entitlement);
      }
      const timer = setInterval(() => void pollStore(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
