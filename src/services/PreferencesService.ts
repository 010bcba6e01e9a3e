import { z } from 'zod';
import { METRIC_PREFERENCES } from '@/domain/units';
import type { KeyValueStore } from '@/interfaces/KeyValueStore';
import type { Observable } from '@/interfaces/Observable';
import { Store } from './Store';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  massUnit: z.enum(['kg', 'lb']).catch(METRIC_PREFERENCES.massUnit),
  speedUnit: z.enum(['m/s', 'km/h', 'mph']).catch(METRIC_PREFERENCES.speedUnit),
  distanceUnit: z.enum(['m', 'yd']).catch(METRIC_PREFERENCES.distanceUnit),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  speaksResults: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** The display settings of this device, shared by every coach who signs in on it. */
export class PreferencesService {
  private readonly store = new Store<Preferences>(preferencesSchema.parse({}));
  readonly state: Observable<Preferences> = this.store;

  constructor(private readonly dependencies: { keyValueStore: KeyValueStore }) {}

  async loadPreferences(): Promise<void> {
    const json = await this.dependencies.keyValueStore.getItem(STORAGE_KEY);
    if (json !== null) this.store.setValue(preferencesSchema.parse(JSON.parse(json)));
  }

  async updatePreferences(changes: Partial<Preferences>): Promise<void> {
    this.store.mergeValue(changes);
    await this.dependencies.keyValueStore.setItem(
      STORAGE_KEY,
      JSON.stringify(this.store.getValue()),
    );
  }
}
