import type { ErrorCode } from '@/api/apiTypes';

/** A refusal, which the in-memory server answers with `status` and `{code, detail}`. */
export class ServerError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    detail: string = code,
  ) {
    super(detail);
  }
}
