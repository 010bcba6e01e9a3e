import type { Observable } from './Observable';

export interface SocketListener {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: () => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface Network {
  /** Whether the device has a network. It does not prove that the server is reachable. */
  isConnected: Observable<boolean>;
  fetch: (request: Request) => Promise<Response>;
  openSocket: (url: string, listener: SocketListener) => Socket;
}
