import { noop } from 'es-toolkit';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import { AccountService } from './account/AccountService';
import { CoachScope } from './CoachScope';
import { PreferencesService } from './PreferencesService';

/** The services that live as long as the app. */
export interface AppServices extends Pick<
  AppDependencies,
  'clock' | 'createId' | 'device' | 'files'
> {
  account: AccountService;
  coachScope: CoachScope;
  preferences: PreferencesService;
}

/** Creates the services and starts restoring the stored preferences and account. */
export function startAppServices(dependencies: AppDependencies): AppServices {
  const { clock, createId, device, files } = dependencies;
  const preferences = new PreferencesService(dependencies);
  const account = new AccountService(dependencies);
  const coachScope = new CoachScope({ ...dependencies, account });

  preferences.state.subscribe(() => device.setAppearance(preferences.state.getValue().appearance));
  // Preferences come first, so that no screen appears in the wrong units. Defaults cover a failure.
  void preferences
    .loadPreferences()
    .catch(noop)
    .then(() => account.restoreAccount());

  return { clock, createId, device, files, account, coachScope, preferences };
}
