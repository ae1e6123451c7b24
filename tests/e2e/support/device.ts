import type { BrowserContext, Clock, Page, WebSocketRoute } from "@playwright/test";

import { getApiUrl, getAppUrl } from "@/tests/e2e/support/environment";

export interface Device {
  page: Page;
  /** The device's clock. The server's clock is always the real one. */
  clock: Clock;
  /** Fails every request and closes every WebSocket, as airplane mode does. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Starts the app again with its storage intact. It also works offline. */
  restartApp(): Promise<void>;
}

/** Chromium's offline emulation leaves open WebSockets connected, so they are proxied. */
async function proxyWebSockets(context: BrowserContext, isOnline: () => boolean) {
  const sockets: WebSocketRoute[] = [];
  await context.routeWebSocket(/.*/, async (socket) => {
    if (isOnline()) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });
  return { closeAll: () => Promise.all(sockets.splice(0).map((socket) => socket.close())) };
}

/** Opens the app in `context`, which holds one device's storage. */
export async function launchDevice(context: BrowserContext): Promise<Device> {
  let isOnline = true;
  const webSockets = await proxyWebSockets(context, () => isOnline);
  await context.addInitScript((apiPort) => {
    Object.assign(globalThis, { process: { env: { EXPO_PUBLIC_API_PORT: apiPort } } });
  }, new URL(getApiUrl()).port);
  // A phone has the bundle and its fonts installed, so they must load offline too.
  await context.route(`${getAppUrl()}/**`, async (route) => {
    if (isOnline) await route.fallback();
    else await route.fulfill({ response: await route.fetch() });
  });
  // Chromium treats a page loaded that way as public and would block its requests to loopback.
  await context.grantPermissions(["local-network-access"]);

  const page = await context.newPage();
  await page.goto(getAppUrl());

  return {
    page,
    clock: context.clock,
    async goOffline() {
      isOnline = false;
      await context.setOffline(true);
      await webSockets.closeAll();
    },
    async goOnline() {
      isOnline = true;
      await context.setOffline(false);
    },
    async restartApp() {
      await page.goto(getAppUrl());
    },
  };
}
