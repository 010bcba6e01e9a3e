import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoConnection } from './openExpoConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let connection, statement;
beforeEach(async () => {
  statement = {
    executeForRawResultAsync: jest.fn(async (parameters) => ({
      getAllAsync: async () => [parameters],
    })),
    finalizeAsync: jest.fn().mockResolvedValue(undefined),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  connection = await openExpoConnection('coach.db');
});

it('binds the parameters and returns rows as arrays', async () => {
  expect(await connection.executeQuery('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
});

it('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('Disk full'));
  await Promise.allSettled([connection.executeQuery('commit', [])]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('rejects with the statement’s error when finalizing fails too', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('Disk full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Finalize failed'));
  await expect(connection.executeQuery('commit', [])).rejects.toThrow('Disk full');
});
