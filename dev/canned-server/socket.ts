import type { CannedState, CannedUser } from "@/dev/canned-server/state";
import type { ApiSchemas } from "@/lib/api/api-client";
import type { Socket, SocketHandlers } from "@/lib/services/services";

const UNAUTHORIZED_CLOSE_CODE = 4401;

export function openSocket(state: CannedState, handlers: SocketHandlers): Socket {
  let user: CannedUser | undefined;
  let isClosed = false;

  function deliverEvent(callHandler: () => void): void {
    void Promise.resolve().then(() => isClosed || callHandler());
  }

  function announceVersion(): void {
    deliverEvent(() => handlers.onMessage(JSON.stringify({ version: user?.version })));
  }

  deliverEvent(() => handlers.onOpen());
  return {
    send(text) {
      const { token } = JSON.parse(text) as ApiSchemas["SocketAuthentication"];
      user = state.usersByToken.get(token);
      if (!user) return deliverEvent(() => handlers.onClose(UNAUTHORIZED_CLOSE_CODE));
      user.versionListeners.add(announceVersion);
      announceVersion();
    },
    close() {
      isClosed = true;
      user?.versionListeners.delete(announceVersion);
    },
  };
}
