import { useMemo } from 'react';
import { createUnits, type Units } from '@/domain/units';
import { usePreferences } from './usePreferences';

export function useUnits(): Units {
  const preferences = usePreferences();
  return useMemo(() => createUnits(preferences), [preferences]);
}
