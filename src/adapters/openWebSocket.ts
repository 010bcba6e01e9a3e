import type { Socket, SocketListener } from '@/interfaces/Network';

export function openWebSocket(url: string, listener: SocketListener): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onMessage(String(data));
  socket.onclose = () => listener.onClose();
  return socket;
}
