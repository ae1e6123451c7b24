import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { createCannedServer } from "@/dev/canned-server/canned-server";

const HOST = "127.0.0.1";
const PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? 8000);
const ORIGIN = `http://${HOST}:${PORT}`;

// The browser preview has another origin. The wildcard does not cover Authorization.
const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "*",
  "Access-Control-Allow-Headers": "*, Authorization",
};

const cannedServer = createCannedServer();

async function relayRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
  if (incoming.method === "OPTIONS") {
    outgoing.writeHead(204, CORS_HEADERS).end();
    return;
  }
  const request = new Request(ORIGIN + incoming.url, {
    method: incoming.method,
    headers: { Authorization: incoming.headers.authorization ?? "" },
    body: (await text(incoming)) || null,
  });
  const response = await cannedServer.fetch(request);
  outgoing.writeHead(response.status, { ...CORS_HEADERS, ...Object.fromEntries(response.headers) });
  outgoing.end(Buffer.from(await response.arrayBuffer()));
}

createServer((incoming, outgoing) => {
  relayRequest(incoming, outgoing).catch((error: unknown) => {
    console.error(error);
    outgoing.writeHead(500, CORS_HEADERS).end();
  });
}).listen(PORT, HOST, () => console.log(`The canned API is at ${ORIGIN}`));
