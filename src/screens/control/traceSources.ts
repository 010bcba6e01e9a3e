import { alignSamplesAtOnset } from '@/domain/analysis/motion';
import type { TraceSource } from '@/domain/charts/liveTrace';
import type { Rep, Sample } from '@/domain/entities';
import { isRepInProgress } from '@/domain/machines/controlStatus';
import { TraceBuffer } from '@/services/training/TraceBuffer';
import { useSessionState } from './SessionContext';

const EMPTY_SOURCE: TraceSource = new TraceBuffer();

/** Returns the trace of the focused lane's rep in progress, or an empty one between reps. */
export function useLiveSource(): TraceSource {
  return useSessionState(({ focusedLane: { status, trace } }) =>
    trace && isRepInProgress(status) ? trace : EMPTY_SOURCE,
  );
}

/** Returns the trace of `rep` from its onset to its finish, without the run-out after it. */
export function createFinishedSource(samples: readonly Sample[], rep: Rep): TraceSource {
  const endTimeS = rep.finishTimeS ?? Infinity;
  const buffer = new TraceBuffer();
  buffer.appendSamples(alignSamplesAtOnset(samples, rep).filter(({ timeS }) => timeS <= endTimeS));
  return buffer;
}
