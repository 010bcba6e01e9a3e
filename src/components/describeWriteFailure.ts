import { RecordDeletedError } from '@/domain/RecordDeletedError';

/** The cause of a failed write, for the coach. `error.message` may hold SQL, so it is never shown. */
export function describeWriteFailure(error: unknown): string {
  return error instanceof RecordDeletedError
    ? 'It was deleted on another device.'
    : 'Check that the device has free storage, then try again.';
}
