import { isRepInProgress } from '@/domain/controlStatus';
import type { Sample } from '@/domain/entities';
import type { TraceSource } from '@/domain/liveTrace';
import { alignSamplesAtOnset, type Movement } from '@/domain/motion';
import { TraceBuffer } from '@/services/training/TraceBuffer';
import { useSessionState } from './SessionContext';

const EMPTY_SOURCE: TraceSource = new TraceBuffer();

/** Returns the trace of the focused lane's rep in progress, or an empty one between reps. */
export function useLiveSource(): TraceSource {
  return useSessionState(({ focusedLane: { status, trace } }) =>
    trace && isRepInProgress(status) ? trace : EMPTY_SOURCE,
  );
}

/** Returns the trace of a finished rep, from its onset. */
export function createFinishedSource(samples: readonly Sample[], movement: Movement): TraceSource {
  const buffer = new TraceBuffer();
  buffer.appendSamples(alignSamplesAtOnset(samples, movement));
  return buffer;
}
