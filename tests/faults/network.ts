/** A device's HTTP and WebSocket transport, which counts outcomes and drops some responses. */
import { WebSocket } from "ws";

import type { ApiSchemas } from "@/lib/api/api-client";
import type { Services } from "@/lib/services/services";

/** A kill rarely lands between a commit and its response, so the drill also forces that case. */
const DROPPED_PUSH_RESPONSE_RATE = 0.05;

export interface TrafficCounts {
  /** Requests by HTTP status, `connection error` or `timeout`. */
  requests: Map<string, number>;
  droppedPushResponses: number;
  socketConnections: number;
}

export interface Network extends Pick<Services, "fetch" | "openSocket"> {
  /** The last version announced on the open socket, or null without one. */
  announcedVersion: number | null;
}

export function createNetwork(counts: TrafficCounts): Network {
  function countRequest(outcome: string): void {
    counts.requests.set(outcome, (counts.requests.get(outcome) ?? 0) + 1);
  }

  const network: Network = {
    announcedVersion: null,

    async fetch(request, { signal }) {
      const response = await fetch(request, { signal }).catch((error: unknown) => {
        countRequest(signal.aborted ? "timeout" : "connection error");
        throw error;
      });
      countRequest(String(response.status));
      const isAcceptedPush = response.ok && request.url.endsWith("/v1/sync/push");
      if (isAcceptedPush && Math.random() < DROPPED_PUSH_RESPONSE_RATE) {
        counts.droppedPushResponses++;
        await response.body?.cancel();
        throw new Error("The drill dropped the response.");
      }
      return response;
    },

    openSocket(url, handlers) {
      const socket = new WebSocket(url);
      socket.on("open", () => {
        counts.socketConnections++;
        handlers.onOpen();
      });
      socket.on("message", (data) => {
        const announcement: ApiSchemas["SocketAnnouncement"] = JSON.parse(String(data));
        network.announcedVersion = announcement.version;
        handlers.onMessage(String(data));
      });
      // `ws` throws an error event that has no listener. A close event follows it.
      socket.on("error", () => undefined);
      socket.on("close", (code) => {
        network.announcedVersion = null;
        handlers.onClose(code);
      });
      return socket;
    },
  };
  return network;
}
