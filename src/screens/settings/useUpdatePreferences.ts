import { useAction } from '@/components/useAction';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { Preferences } from '@/services/PreferencesService';

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useAppServices();
  return useAction('Couldn’t save this setting', (changes: Partial<Preferences>) =>
    preferences.updatePreferences(changes),
  ).run;
}
