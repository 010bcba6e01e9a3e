import { MemoryKeyValueStore } from '@tests/support/memoryStores';
import { PreferencesService } from './PreferencesService';

async function loadPreferences(keyValueStore) {
  const service = new PreferencesService({ keyValueStore });
  await service.loadPreferences();
  return service;
}

it('starts with metric units', async () => {
  const service = await loadPreferences(new MemoryKeyValueStore());

  expect(service.state.getValue()).toMatchObject({ massUnit: 'kg', speedUnit: 'm/s' });
});

it('keeps a change after a restart', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  await (await loadPreferences(keyValueStore)).updatePreferences({ massUnit: 'lb' });

  expect((await loadPreferences(keyValueStore)).state.getValue().massUnit).toBe('lb');
});

it('resets only the setting whose stored value is unknown', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem('preferences', '{"massUnit":"stone","speedUnit":"mph"}');

  const service = await loadPreferences(keyValueStore);

  expect(service.state.getValue()).toMatchObject({ massUnit: 'kg', speedUnit: 'mph' });
});
