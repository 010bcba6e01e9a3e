import type { ErrorCode } from './apiTypes';

export type ApiFailure =
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  /** Something other than the API answered, such as a captive portal or a proxy. */
  | { kind: 'invalidResponse' }
  /** The coach whom the request belongs to is not signed in, or not any more. */
  | { kind: 'signedOut' }
  | { kind: 'refused'; code: ErrorCode };

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(readonly failure: ApiFailure) {
    super(`API request failed: ${JSON.stringify(failure)}`);
  }
}

/** Returns the code with which the server refused a request, or null for any other `error`. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError && error.failure.kind === 'refused' ? error.failure.code : null;
}
