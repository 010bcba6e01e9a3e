import { createContext, useContext } from 'react';
import { useObservable } from '@/hooks/useObservable';
import type { SessionState } from '@/services/training/sessionState';
import type { TrainingSession } from '@/services/training/TrainingSession';

/** The session that the surrounding screen controls. */
export const SessionContext = createContext<TrainingSession | null>(null);

export function useTrainingSession(): TrainingSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useTrainingSession requires a SessionContext ancestor.');
  return session;
}

/** `selector` must return a primitive or an existing part of the state, never a new object. */
export function useSessionState<Part>(selector: (state: SessionState) => Part): Part {
  return useObservable(useTrainingSession().state, selector);
}
