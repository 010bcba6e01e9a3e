import { ApiError } from '@/api/ApiError';
import type { ErrorCode } from '@/api/apiTypes';
import type { SyncFailure } from '@/services/sync/SyncState';

const SIGNED_OUT_MESSAGE = 'Sign in again to continue.';

const FAILURE_MESSAGES: Record<SyncFailure['kind'], string> = {
  unreachable: 'Towline can’t reach the server. Check your internet connection.',
  timeout: 'The server took too long to answer. Check your internet connection.',
  invalidResponse: 'Towline can’t reach the server. This Wi-Fi may need you to log in first.',
  refused: 'The server is unavailable right now. Try again in a few minutes.',
  signedOut: SIGNED_OUT_MESSAGE,
  storage: 'Towline can’t save on this device. Check that it has free storage.',
};

const REFUSAL_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_credentials: 'That email or password is incorrect.',
  invalid_reset_code: 'That code is incorrect or has expired.',
  invalid_token: SIGNED_OUT_MESSAGE,
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  purge_pending: 'Your cloud data is being deleted. This can take a few minutes.',
};

export function describeFailure(failure: SyncFailure): string {
  const refusalMessage = failure.kind === 'refused' ? REFUSAL_MESSAGES[failure.code] : undefined;
  return refusalMessage ?? FAILURE_MESSAGES[failure.kind];
}

/** Describes the rejection of a task that calls the API and writes to local storage. */
export function describeError(error: unknown): string {
  return describeFailure(error instanceof ApiError ? error.failure : { kind: 'storage' });
}
