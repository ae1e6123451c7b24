import type { Services, Socket } from "@/lib/services/services";
import { calculateBackoffMs } from "@/lib/time/backoff";
import type { ApiSchemas } from "@/lib/api/api-client";

const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface LiveUpdates {
  /** Replaces the socket, which may be half-open after a suspension or a change of network. */
  reconnect(): void;
  stop(): void;
}

/** Keeps a WebSocket open and calls `requestSync` whenever the server has news. */
export function createLiveUpdates(
  services: Pick<Services, "apiUrl" | "openSocket">,
  token: string,
  requestSync: () => void,
): LiveUpdates {
  const url = `${services.apiUrl.replace(/^http/, "ws")}/v1/sync/socket`;
  const authentication: ApiSchemas["SocketAuthentication"] = { token };
  let currentSocket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function stop(): void {
    clearTimeout(timer);
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
  }

  function reconnect(): void {
    stop();
    const socket = services.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify(authentication)),
      onMessage() {
        failureCount = 0;
        requestSync();
      },
      onClose(code) {
        if (socket !== currentSocket) return;
        // The sync gets the 401 and its error code, which end the session.
        if (code === UNAUTHORIZED_CLOSE_CODE) requestSync();
        timer = setTimeout(reconnect, calculateBackoffMs(failureCount++));
      },
    });
    currentSocket = socket;
  }

  return { reconnect, stop };
}
