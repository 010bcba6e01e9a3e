import { useAppServices } from '@/contexts/AppServicesContext';
import type { Preferences } from '@/services/PreferencesService';
import { useObservable } from './useObservable';

export function usePreferences(): Preferences {
  return useObservable(useAppServices().preferences.state);
}
