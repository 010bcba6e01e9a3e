import { attempt, isEqual } from 'es-toolkit';
import type { FetchOptions } from 'openapi-fetch';
import type { Socket } from '@/interfaces/Network';
import { ApiError, getErrorCode } from './ApiError';
import type { ApiSchemas, PullResponse, PushRequest, PushResponse } from './apiTypes';
import type { ApiRequest, HttpClient } from './HttpClient';
import {
  cursorSchema,
  pullSchema,
  pushSchema,
  subscriptionSchema,
  tokenSchema,
} from './responseSchemas';
import type { operations } from './schema.generated';

// The types of openapi-fetch omit a property that is always null, which a delete's `payload` is.
// The push request and the pull response are therefore cast from and to the generated types.
type PushBody = FetchOptions<operations['pushChanges']>['body'];

interface CoachApiDependencies {
  http: HttpClient;
  /** Returns this coach's token, or null while they are not signed in. */
  getToken: () => string | null;
  onTokenRejected: (token: string) => Promise<void>;
}

interface CursorListener {
  onCursor: (cursor: number) => void;
  onClose: () => void;
}

/** The routes that need a token, bound to one coach. */
export class CoachApi {
  constructor(private readonly dependencies: CoachApiDependencies) {}

  refreshToken(): Promise<ApiSchemas['TokenResponse']> {
    return this.sendRequest({
      send: (client, options) => client.POST('/auth/refresh', { ...options }),
      expected: tokenSchema,
    });
  }

  getSubscription(): Promise<ApiSchemas['SubscriptionResponse']> {
    return this.sendRequest({
      send: (client, options) => client.GET('/subscription', { ...options }),
      expected: subscriptionSchema,
    });
  }

  /** Resolves only with a response that has one result per item, in item order. */
  async pushChanges(body: PushRequest): Promise<PushResponse> {
    const response = await this.sendRequest({
      send: (client, options) => client.POST('/sync/push', { ...options, body: body as PushBody }),
      expected: pushSchema,
    });
    const sentIds = body.items.map((item) => item.entityId);
    const answeredIds = response.results.map((result) => result.entityId);
    if (!isEqual(sentIds, answeredIds)) throw new ApiError({ kind: 'invalidResponse' });
    return response;
  }

  pullChanges(since: number): Promise<PullResponse> {
    const params = { query: { since } };
    return this.sendRequest({
      send: (client, options) => client.GET('/sync/pull', { ...options, params }),
      expected: pullSchema,
    }) as Promise<PullResponse>;
  }

  async deleteAccountData(): Promise<void> {
    await this.sendRequest({
      send: (client, options) => client.DELETE('/account/data', { ...options }),
      expected: 202,
    });
  }

  /** Opens the WebSocket that reports the server's cursor. Returns null while signed out. */
  openCursorSocket({ onCursor, onClose }: CursorListener): Socket | null {
    const { http, getToken } = this.dependencies;
    const token = getToken();
    if (token === null) return null;
    const socket = http.openSocket('/sync/events', {
      onOpen: () => socket.send(JSON.stringify({ token } satisfies ApiSchemas['TokenMessage'])),
      onMessage: (text) => {
        const [, message] = attempt(() => cursorSchema.parse(JSON.parse(text)));
        if (message) onCursor(message.cursor);
      },
      onClose,
    });
    return socket;
  }

  private async sendRequest<Data>(request: ApiRequest<Data>): Promise<Data> {
    const { http, getToken, onTokenRejected } = this.dependencies;
    const token = getToken();
    if (token === null) throw new ApiError({ kind: 'signedOut' });
    const data = await http.sendRequest(request, token).catch(async (error: unknown) => {
      if (getErrorCode(error) === 'invalid_token') await onTokenRejected(token);
      throw error;
    });
    if (getToken() === null) throw new ApiError({ kind: 'signedOut' });
    return data;
  }
}
