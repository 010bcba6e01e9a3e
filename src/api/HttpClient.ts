import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';
import type { Clock } from '@/interfaces/Clock';
import type { Network, Socket, SocketListener } from '@/interfaces/Network';
import { ApiError } from './ApiError';
import type { ApiSchemas } from './apiTypes';
import { errorSchema } from './responseSchemas';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MILLIS = 10_000;

interface RawResult<Data> {
  data?: Data;
  error?: ApiSchemas['ErrorResponse'];
  response: Response;
}

interface RequestOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface ApiRequest<Data> {
  send: (client: Client<paths>, options: RequestOptions) => Promise<RawResult<Data>>;
  /** The schema of a 200 response's body, or the status of a response without a body. */
  expected: z.ZodType | 202 | 204;
}

export interface HttpClientDependencies {
  apiUrl: string;
  network: Pick<Network, 'fetch' | 'openSocket'>;
  clock: Clock;
}

function readData<Data>(result: RawResult<Data>, expected: ApiRequest<Data>['expected']): Data {
  const { data, error, response } = result;
  if (error && errorSchema.safeParse(error).success) {
    throw new ApiError({ kind: 'refused', code: error.code });
  }
  const isValid =
    typeof expected === 'number' ? response.status === expected : expected.safeParse(data).success;
  if (!isValid) throw new ApiError({ kind: 'invalidResponse' });
  return data as Data;
}

/** Sends every request to the API. Requests reject with `ApiError` only. */
export class HttpClient {
  private readonly client: Client<paths>;

  constructor(private readonly dependencies: HttpClientDependencies) {
    const { apiUrl, network } = dependencies;
    this.client = createClient({ baseUrl: apiUrl, fetch: (request) => network.fetch(request) });
  }

  async sendRequest<Data>({ send, expected }: ApiRequest<Data>, token?: string): Promise<Data> {
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    const controller = new AbortController();
    const { signal } = controller;
    const cancelTimeout = this.dependencies.clock.setTimeout(
      () => controller.abort(),
      REQUEST_TIMEOUT_MILLIS,
    );
    // The timeout rejects by itself, so that it does not depend on how the platform's fetch
    // treats an abort while the body is being read.
    const result = await new Promise<RawResult<Data>>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new ApiError({ kind: 'timeout' })));
      send(this.client, { headers, signal }).then(resolve, (error: unknown) => {
        const isParseError = String(error).startsWith('SyntaxError');
        reject(new ApiError({ kind: isParseError ? 'invalidResponse' : 'unreachable' }));
      });
    }).finally(cancelTimeout);
    return readData(result, expected);
  }

  openSocket(path: string, listener: SocketListener): Socket {
    const { apiUrl, network } = this.dependencies;
    const baseUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
    return network.openSocket(`${baseUrl}${path}`, listener);
  }
}
