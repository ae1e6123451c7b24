import type { Socket, SocketHandlers } from "@/lib/services/services";

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  // A failed connection also ends in a close event.
  socket.onclose = (event) => handlers.onClose(event.code, event.reason);
  return socket;
}
