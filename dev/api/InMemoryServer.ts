import type { ApiChange, Coach, PushResponse } from '@/api/apiTypes';
import { toTimestamp } from '@/domain/dates';
import type { Clock } from '@/interfaces/Clock';
import type { Socket, SocketListener } from '@/interfaces/Network';
import { type Account, AccountDirectory, type NewCoach } from './AccountDirectory';
import { parseBody, parseCursor, parsePushEnvelope } from './requestValidation';
import { ServerError } from './ServerError';

type Payload<Entity> = Extract<ApiChange, { op: 'upsert'; entity: Entity }>['payload'];

interface Connection {
  listener: SocketListener;
  token?: string;
  sentCursor?: number;
}

function createJsonResponse(body: object, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

/** The API without a network, mail or rate limits. tests/contract holds it to the real server. */
export class InMemoryServer {
  private readonly accounts: AccountDirectory;
  private readonly connections = new Set<Connection>();

  constructor(private readonly dependencies: { clock: Pick<Clock, 'now'> }) {
    this.accounts = new AccountDirectory(dependencies.clock);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const body: unknown = JSON.parse((await request.text()) || 'null');
    try {
      return this.routeRequest(request, body);
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      return createJsonResponse({ code: error.code, detail: error.message }, error.status);
    } finally {
      this.notifyConnections();
    }
  };

  readonly openSocket = (_url: string, listener: SocketListener): Socket => {
    const connection: Connection = { listener };
    this.connections.add(connection);
    void Promise.resolve().then(() => {
      if (this.connections.has(connection)) listener.onOpen();
    });
    return {
      send: (text) => {
        connection.token ??= parseBody('TokenMessage', JSON.parse(text)).token;
        this.notifyConnections();
      },
      close: () => this.closeConnection(connection),
    };
  };

  addCoach(newCoach: NewCoach): Coach {
    return this.describeCoach(this.accounts.addAccount(newCoach));
  }

  setSubscriptionActive(email: string, isActive: boolean): void {
    this.accounts.getAccount(email).subscriptionActive = isActive;
  }

  revokeTokens(email: string): void {
    this.accounts.revokeTokens(this.accounts.getAccount(email));
    this.notifyConnections();
  }

  /** Returns the code that the real server would have mailed. */
  getResetCode(email: string): string | null {
    return this.accounts.getAccount(email).resetCode;
  }

  listRecords<Entity extends ApiChange['entity']>(
    email: string,
    entity: Entity,
  ): Payload<Entity>[] {
    const changes = this.accounts.getAccount(email).changeLog.listChanges();
    const upserts = changes.filter((change) => change.entity === entity && change.op === 'upsert');
    return upserts.map((change) => change.payload as Payload<Entity>);
  }

  private routeRequest(request: Request, body: unknown): Response {
    const { pathname, searchParams } = new URL(request.url);
    switch (`${request.method} ${pathname}`) {
      case 'GET /health':
        return createJsonResponse({ status: 'ok' });
      case 'POST /auth/login': {
        const account = this.accounts.authenticatePassword(parseBody('LoginRequest', body));
        const token = this.accounts.issueToken(account);
        return createJsonResponse({ token, coach: this.describeCoach(account) });
      }
      case 'POST /auth/refresh':
        return createJsonResponse({
          token: this.accounts.issueToken(this.authenticateRequest(request)),
        });
      case 'POST /auth/password-reset':
        this.accounts.issueResetCode(parseBody('PasswordResetRequest', body).email);
        return new Response(null, { status: 202 });
      case 'POST /auth/password-reset/confirm':
        this.accounts.resetPassword(parseBody('PasswordResetConfirmation', body));
        return new Response(null, { status: 204 });
      case 'GET /subscription': {
        const active = this.authenticateRequest(request).subscriptionActive;
        return createJsonResponse({ active, checkedAt: this.getServerTime() });
      }
      case 'POST /sync/push':
        return createJsonResponse(this.pushChanges(this.authenticateRequest(request), body));
      case 'GET /sync/pull': {
        const { changeLog } = this.authenticateRequest(request);
        const page = changeLog.readPage(parseCursor(searchParams.get('since')));
        return createJsonResponse({ ...page, serverTime: this.getServerTime() });
      }
      case 'DELETE /account/data':
        this.authenticateRequest(request).changeLog.purgeRecords();
        return new Response(null, { status: 202 });
      default:
        throw new ServerError(404, 'not_found');
    }
  }

  private authenticateRequest(request: Request): Account {
    const token = request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? '';
    const account = this.accounts.findTokenOwner(token);
    if (!account) throw new ServerError(401, 'invalid_token');
    return account;
  }

  private pushChanges({ changeLog }: Account, body: unknown): PushResponse {
    const { dataEpoch, items } = parsePushEnvelope(body);
    if (dataEpoch !== changeLog.dataEpoch) throw new ServerError(409, 'stale_data_epoch');
    return { results: changeLog.pushItems(items), serverTime: this.getServerTime() };
  }

  private notifyConnections(): void {
    for (const connection of [...this.connections]) {
      if (connection.token === undefined) continue;
      const cursor = this.accounts.findTokenOwner(connection.token)?.changeLog.cursor;
      if (cursor === undefined) {
        this.closeConnection(connection);
      } else if (cursor !== connection.sentCursor) {
        connection.sentCursor = cursor;
        connection.listener.onMessage(JSON.stringify({ cursor }));
      }
    }
  }

  private closeConnection(connection: Connection): void {
    if (this.connections.delete(connection)) connection.listener.onClose();
  }

  private describeCoach({ id, email, subscriptionActive, changeLog }: Account): Coach {
    const subscriptionCheckedAt = this.getServerTime();
    return { id, email, subscriptionActive, subscriptionCheckedAt, dataEpoch: changeLog.dataEpoch };
  }

  private getServerTime(): string {
    return toTimestamp(this.dependencies.clock.now());
  }
}
