import { listQueueRows, openTestDatabase } from '@tests/support/database';

const MACHINE = {
  label: 'A',
  type: 'sprint',
  firmware: '1.4.2',
  lastSeen: '2027-01-08T10:00:00.000Z',
};

let database, repositories;
beforeEach(async () => {
  ({ database, repositories } = await openTestDatabase());
  await repositories.machines.saveMachine({ ...MACHINE, id: 'lane-1', name: 'Lane 1' });
});

it('gives a label to one machine at a time', async () => {
  await repositories.machines.saveMachine({ ...MACHINE, id: 'lane-2', name: 'Lane 2' });
  expect(await repositories.machines.listMachines()).toMatchObject([
    { id: 'lane-1', label: null },
    { id: 'lane-2', label: 'A' },
  ]);
});

it('does not queue a machine for sync', async () => {
  expect(await listQueueRows(database)).toEqual([]);
});

it('lets a sprint and a strength machine share a label', async () => {
  await repositories.machines.saveMachine({
    ...MACHINE,
    id: 'rack-1',
    name: 'Rack 1',
    type: 'strength',
  });
  expect(await repositories.machines.listMachines()).toMatchObject([
    { label: 'A' },
    { label: 'A' },
  ]);
});
