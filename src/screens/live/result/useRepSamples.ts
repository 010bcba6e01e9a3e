import { useMemo } from 'react';
import type { TraceSource } from '@/domain/charts/liveTrace';
import type { Rep, Sample } from '@/domain/entities';
import { decodeSamples } from '@/domain/samples';
import { useRepWithSamples } from '@/hooks/repQueries';
import { useSessionState } from '@/screens/control/SessionContext';
import { createFinishedSource } from '@/screens/control/traceSources';

/** Returns the samples and trace of `rep`: at once for a lane's last result, else from storage. */
export function useRepSamples(
  rep: Rep | undefined,
): { samples: Sample[]; source: TraceSource } | null {
  const laneSamples = useSessionState(({ lanes }) =>
    lanes.find(({ lastResult }) => lastResult?.rep.id === rep?.id)?.lastResult?.getSamples(),
  );
  const storedBytes = useRepWithSamples(rep && !laneSamples ? rep.id : null).data?.samples;
  return useMemo(() => {
    const samples = laneSamples ?? (storedBytes && decodeSamples(storedBytes));
    return rep && samples ? { samples, source: createFinishedSource(samples, rep) } : null;
  }, [laneSamples, rep, storedBytes]);
}
