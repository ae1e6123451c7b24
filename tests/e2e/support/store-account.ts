import { randomUUID } from "node:crypto";

import type { BrowserContext } from "@playwright/test";

import { STORE_ACCOUNT_KEY } from "@/dev/billing/store-account";
import { getApiUrl, getAppUrl } from "@/tests/e2e/support/environment";

/** An account of the fake store. docs/billing.md lists the script fields and the events. */
export interface StoreAccount {
  /** Pass this to `openDevice` to sign the device in to the store account. */
  prepareContext(context: BrowserContext): Promise<unknown>;
  setScript(script: Record<string, string | number | boolean>): Promise<void>;
  applyEvent(event: "approve" | "renew" | "upgrade" | "cancel" | "refund" | "lapse"): Promise<void>;
}

export function createStoreAccount(): StoreAccount {
  const accountId = randomUUID();

  async function callStore(method: string, path: string, body?: object): Promise<void> {
    const response = await fetch(`${getApiUrl()}/dev/store/${accountId}/${path}`, {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  }

  return {
    prepareContext: (context) =>
      context.addInitScript(
        // The script also runs on about:blank, which has no storage.
        ({ origin, key, value }) => location.origin === origin && localStorage.setItem(key, value),
        { origin: getAppUrl(), key: STORE_ACCOUNT_KEY, value: accountId },
      ),
    setScript: (script) => callStore("PUT", "script", script),
    applyEvent: (event) => callStore("POST", `events/${event}`),
  };
}
