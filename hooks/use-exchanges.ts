import { useEffect, useState } from "react";

import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import type { Connection, Exchange } from "@/lib/sandbox/exchange";
import type { Protocol, SandboxRequest, SandboxTarget } from "@/lib/sandbox/request";
import { startExchange } from "@/lib/sandbox/start-exchange";

export interface Exchanges {
  latest: Partial<Record<Protocol, Exchange>>;
  sendRequest(request: SandboxRequest): void;
  stopExchange(protocol: Protocol): void;
}

/** Each protocol's latest exchange. A stream stays open while another protocol is in use. */
export function useExchanges(target: SandboxTarget): Exchanges {
  const api = useApi();
  const services = useServices();
  const [latest, setLatest] = useState<Exchanges["latest"]>({});
  const [connections] = useState(() => new Map<Protocol, Connection | undefined>());
  useEffect(() => () => connections.forEach((connection) => connection?.stop()), [connections]);

  function sendRequest(request: SandboxRequest): void {
    const { protocol } = request;
    const connection = latest[protocol]?.isOpen ? connections.get(protocol) : undefined;
    if (connection?.send) return connection.send(request);
    connection?.stop();
    connections.set(
      protocol,
      startExchange(request, { api, services, target }, (exchange) =>
        setLatest((exchanges) => ({ ...exchanges, [protocol]: exchange })),
      ),
    );
  }

  return { latest, sendRequest, stopExchange: (protocol) => connections.get(protocol)?.stop() };
}
