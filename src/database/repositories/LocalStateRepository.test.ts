import { z } from 'zod';
import { openTestDatabase } from '@tests/support/database';

const CURSOR = { name: 'cursor', schema: z.number() };

let localState;
beforeEach(async () => {
  ({ localState } = (await openTestDatabase()).repositories);
  await localState.setValue(CURSOR, 7);
});

it.each([8, 0, null])('replaces a value with %s', async (value) => {
  await localState.setValue(CURSOR, value);
  expect(await localState.getValue(CURSOR)).toBe(value);
});

it('reads a value that does not match the schema as null', async () => {
  expect(await localState.getValue({ ...CURSOR, schema: z.string() })).toBeNull();
});
