import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
} from "@playwright/test";

import { createAccount, createSession, type TestAccount } from "@/tests/e2e/support/accounts";
import { type Device, launchDevice } from "@/tests/e2e/support/device";
import { getAppUrl } from "@/tests/e2e/support/environment";

interface DeviceOptions extends Pick<BrowserContextOptions, "timezoneId" | "viewport"> {
  /** Starts signed in, with a new session. Without it, the device is a new install. */
  account?: Pick<TestAccount, "email" | "password" | "timezone">;
  /** The device's time at launch. Its clock keeps running from there. */
  time?: Date;
  /** Runs before the app starts, for example to add routes or init scripts. */
  prepareContext?(context: BrowserContext): Promise<unknown>;
}

interface Fixtures {
  /** A new free account. */
  account: TestAccount;
  /** A device that is signed in to `account`. */
  device: Device;
  /** Opens another device. An uncaught error on any device fails the test. */
  openDevice(options?: DeviceOptions): Promise<Device>;
}

/** Returns the storage that the dev entry has after a sign-in. */
export async function buildSignedInStorage(account: NonNullable<DeviceOptions["account"]>) {
  const localStorage = [
    { name: "formatVersion", value: "1" },
    { name: "glowbug.dev.session", value: JSON.stringify(await createSession(account)) },
  ];
  return { cookies: [], origins: [{ origin: getAppUrl(), localStorage }] };
}

export const test = base.extend<Fixtures>({
  account: async ({}, use) => use(await createAccount()),

  device: async ({ account, openDevice }, use) => use(await openDevice({ account })),

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async ({ account, time, prepareContext, ...contextOptions } = {}) => {
      const storageState = account && (await buildSignedInStorage(account));
      const context = await browser.newContext({ ...contextOptions, storageState });
      contexts.push(context);
      context.on("weberror", (event) =>
        pageErrors.push(event.error().stack ?? event.error().message),
      );
      if (time) await context.clock.install({ time });
      await prepareContext?.(context);
      return launchDevice(context);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },
});

export { expect };
