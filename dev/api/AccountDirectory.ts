import { millisecondsInDay } from 'date-fns/constants';
import { v5 as createNameBasedId } from 'uuid';
import type { ApiSchemas } from '@/api/apiTypes';
import type { Clock } from '@/interfaces/Clock';
import { ChangeLog } from './ChangeLog';
import { ServerError } from './ServerError';

const TOKEN_LIFETIME_MILLIS = 60 * millisecondsInDay;
const FIRST_RESET_CODE = 100_000;

export interface NewCoach {
  email: string;
  password: string;
  subscriptionActive?: boolean;
}

export interface Account extends Required<NewCoach> {
  id: string;
  resetCode: string | null;
  changeLog: ChangeLog;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The in-memory server's coaches, tokens and reset codes. */
export class AccountDirectory {
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly grantsByToken = new Map<string, { account: Account; expiresAt: number }>();
  private nextResetCode = FIRST_RESET_CODE;

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  addAccount({ email: typedEmail, password, subscriptionActive = true }: NewCoach): Account {
    const email = normalizeEmail(typedEmail);
    const id = createNameBasedId(`mailto:${email}`, createNameBasedId.URL);
    const changeLog = new ChangeLog();
    const account = { id, email, password, subscriptionActive, resetCode: null, changeLog };
    this.accountsByEmail.set(email, account);
    return account;
  }

  getAccount(email: string): Account {
    const account = this.findAccount(email);
    if (!account) throw new Error(`No coach has the email ${email}`);
    return account;
  }

  authenticatePassword({ email, password }: ApiSchemas['LoginRequest']): Account {
    const account = this.findAccount(email);
    if (account?.password !== password) throw new ServerError(401, 'invalid_credentials');
    return account;
  }

  findTokenOwner(token: string): Account | null {
    const grant = this.grantsByToken.get(token);
    return grant && this.clock.now() < grant.expiresAt ? grant.account : null;
  }

  issueToken(account: Account): string {
    const token = `token-${this.grantsByToken.size + 1}`;
    this.grantsByToken.set(token, { account, expiresAt: this.clock.now() + TOKEN_LIFETIME_MILLIS });
    return token;
  }

  revokeTokens(account: Account): void {
    for (const grant of this.grantsByToken.values()) {
      if (grant.account === account) grant.expiresAt = 0;
    }
  }

  issueResetCode(email: string): void {
    const account = this.findAccount(email);
    if (account) account.resetCode = String(this.nextResetCode++);
  }

  resetPassword({ email, code, password }: ApiSchemas['PasswordResetConfirmation']): void {
    const account = this.findAccount(email);
    if (account?.resetCode !== code) throw new ServerError(400, 'invalid_reset_code');
    account.resetCode = null;
    account.password = password;
    this.revokeTokens(account);
  }

  private findAccount(email: string): Account | undefined {
    return this.accountsByEmail.get(normalizeEmail(email));
  }
}
