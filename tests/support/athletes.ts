import { screen, within } from '@testing-library/react-native';
import type { Repositories } from '@/database/createRepositories';
import type { Athlete } from '@/domain/entities';
import { buildAthlete } from './factories';
import { renderApp } from './renderApp';
import { applyChange } from './userActions';

/** Opens the Athletes tab with `athletes` and whatever `seedRecords` stores. */
export async function renderAthletes(
  athletes: Partial<Athlete>[],
  seedRecords?: (repositories: Repositories) => Promise<unknown>,
) {
  const app = await renderApp();
  await applyChange(async () => {
    await seedRecords?.(app.repositories);
    for (const athlete of athletes)
      await app.repositories.athletes.createAthlete(buildAthlete(athlete));
  });
  return app;
}

/** Asserts that the list on the Athletes tab has one row for each of `names`, and no other. */
export function expectListedAthletes(names: string[]) {
  const list = within(screen.getByLabelText('Athlete list'));
  expect(list.getAllByRole('button')).toHaveLength(names.length);
  for (const name of names) expect(list.getByText(name)).toBeOnTheScreen();
}
