import type { BrowserContext, Clock, Page, Route, WebSocketRoute } from "@playwright/test";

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

/**
 * A phone has the bundle and its fonts installed, so they load offline. Other requests fail here
 * too, because offline emulation is set per page and is applied again after each navigation.
 */
async function handleOfflineRequest(route: Route): Promise<void> {
  const isAppFile = route.request().url().startsWith(`${getAppUrl()}/`);
  if (isAppFile) await route.fulfill({ response: await route.fetch() });
  else await route.abort("internetdisconnected");
}

/** Opens the app in `context`, which holds one device's storage. */
export async function launchDevice(context: BrowserContext): Promise<Device> {
  let isOnline = true;
  const webSockets = await proxyWebSockets(context, () => isOnline);
  await context.addInitScript((apiPort) => {
    Object.assign(globalThis, { process: { env: { EXPO_PUBLIC_API_PORT: apiPort } } });
  }, new URL(getApiUrl()).port);
  // Chromium treats a page served by a route as public and would block its requests to loopback.
  await context.grantPermissions(["local-network-access"]);

  const page = await context.newPage();
  await page.goto(getAppUrl());

  return {
    page,
    clock: context.clock,
    async goOffline() {
      isOnline = false;
      await context.route("**", handleOfflineRequest);
      await context.setOffline(true);
      await webSockets.closeAll();
    },
    async goOnline() {
      isOnline = true;
      await context.unroute("**", handleOfflineRequest);
      await context.setOffline(false);
    },
    async restartApp() {
      await page.goto(getAppUrl());
    },
  };
}
