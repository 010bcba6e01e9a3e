import type { Network, Socket, SocketListener } from '@/interfaces/Network';
import { Store } from '@/services/Store';

export type Transport = Pick<Network, 'fetch' | 'openSocket'>;
type Interceptor = (forwardRequest: () => Promise<Response>) => Promise<Response>;

/** A network that records its requests, and that a test can disconnect or intercept. */
export class FaultyNetwork implements Network {
  readonly isConnected = new Store(true);
  private readonly requests: { path: string; body: string; authorization: string | null }[] = [];
  private readonly interceptors = new Map<string, Interceptor>();
  private readonly sockets: Socket[] = [];

  constructor(private readonly transport: Transport) {}

  fetch = async (request: Request) => {
    const path = new URL(request.url).pathname;
    const authorization = request.headers.get('Authorization');
    this.requests.push({ path, authorization, body: await request.clone().text() });
    if (!this.isConnected.getValue()) throw new TypeError('Network request failed');
    const interceptor = this.interceptors.get(path);
    this.interceptors.delete(path);
    const forwardRequest = () => this.transport.fetch(request);
    return interceptor ? interceptor(forwardRequest) : forwardRequest();
  };

  openSocket = (url: string, listener: SocketListener) => {
    const socket = this.transport.openSocket(url, listener);
    this.sockets.push(socket);
    if (!this.isConnected.getValue()) this.closeSockets();
    return socket;
  };

  setConnected(isConnected: boolean) {
    this.isConnected.setValue(isConnected);
    if (!isConnected) this.closeSockets();
  }

  closeSockets() {
    for (const socket of this.sockets.splice(0)) socket.close();
  }

  listRequests(path: string) {
    return this.requests.filter((request) => request.path === path);
  }

  clearRequests() {
    this.requests.length = 0;
  }

  interceptNextRequest(path: string, interceptor: Interceptor) {
    this.interceptors.set(path, interceptor);
  }

  clearInterceptors() {
    this.interceptors.clear();
  }

  /** Answers the next request to `path` in place of the server. */
  replaceNextResponse(path: string, body: string | object, status = 200) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    this.interceptNextRequest(path, async () => new Response(text, { status }));
  }

  /** Runs `task` after the server has handled the next request to `path`, before its response. */
  runBeforeNextResponse(path: string, task: () => unknown) {
    this.interceptNextRequest(path, async (forwardRequest) => {
      const response = await forwardRequest();
      await task();
      return response;
    });
  }

  dropNextResponse(path: string) {
    this.runBeforeNextResponse(path, () => Promise.reject(new TypeError('Connection reset')));
  }

  stallNextRequest(path: string) {
    this.interceptNextRequest(path, () => new Promise(() => {}));
  }
}
