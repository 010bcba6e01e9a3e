import { createInMemorySqlFiles } from '@dev/sql/createInMemorySqlFiles';
import { applyMigrations, NewerSchemaError } from './applyMigrations';

const CREATE_TABLE = ['create table items (value integer)'];
const INSERT_ROW = ['insert into items values (1)'];

let connection;
beforeEach(async () => {
  connection = await createInMemorySqlFiles()('test.db');
});

it('applies only the pending migrations', async () => {
  await applyMigrations(connection, [CREATE_TABLE]);
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);
  expect(await connection.executeQuery('select * from items', [])).toEqual([[1]]);
});

it('repeats a failed migration from its first statement', async () => {
  await expect(
    applyMigrations(connection, [CREATE_TABLE, [...INSERT_ROW, 'invalid']]),
  ).rejects.toThrow('syntax error');
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);
  expect(await connection.executeQuery('select * from items', [])).toEqual([[1]]);
});

it('rejects a file with a newer schema version', async () => {
  await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);
  await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(NewerSchemaError);
});
