import type { SqlConnection } from '@/interfaces/SqlConnection';
import { runSqlTransaction } from './runSqlTransaction';

/** A newer version of the app wrote the database file, so this version must not modify it. */
export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';

  constructor(fileVersion: number, supportedVersion: number) {
    super(
      `The database has schema version ${fileVersion}; this app supports up to ${supportedVersion}.`,
    );
  }
}

/** Applies each pending migration atomically. `user_version` counts the applied `migrations`. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[][],
): Promise<void> {
  const [versionRow] = await connection.executeQuery('pragma user_version', []);
  let version = Number(versionRow?.[0]);
  if (version > migrations.length) throw new NewerSchemaError(version, migrations.length);
  for (const statements of migrations.slice(version)) {
    version += 1;
    await runSqlTransaction(connection, async () => {
      for (const statement of [...statements, `pragma user_version = ${version}`]) {
        await connection.executeQuery(statement, []);
      }
    });
  }
}
