import { UnsupportedSchemaError } from '../RecordStore';
import { selectSingleRow, type SqlDatabase } from './SqlDatabase';

/**
 * Configures the connection and applies the pending `migrations` in one transaction. The version
 * is checked first, because `journal_mode` is written to the database file.
 */
export async function initializeDatabase(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const schemaVersion = await selectSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new UnsupportedSchemaError(schemaVersion, migrations.length);
  }

  await database.execAsync('PRAGMA journal_mode = WAL');
  // 16 MB, up from 2 MB, so that each keystroke of a search does not read the records from disk.
  await database.execAsync('PRAGMA cache_size = -16384');
  if (schemaVersion < migrations.length) {
    await database.withTransactionAsync(async () => {
      for (const migration of migrations.slice(schemaVersion)) await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  // Enabled last, so that a migration that rebuilds `records` does not cascade into `moves`.
  await database.execAsync('PRAGMA foreign_keys = ON');
}

async function selectSchemaVersion(database: SqlDatabase): Promise<number> {
  const row = await selectSingleRow<{ user_version: number }>(database, 'PRAGMA user_version');
  return row.user_version;
}
