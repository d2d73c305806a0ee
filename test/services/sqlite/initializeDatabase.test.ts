import { initializeDatabase } from '../../../src/services/sqlite/initializeDatabase';
import { createTestDatabase } from '../../fakes/createTestDatabase';

const MIGRATIONS = [
  'CREATE TABLE applied (version); INSERT INTO applied VALUES (1)',
  'INSERT INTO applied VALUES (2)',
  'INSERT INTO applied VALUES (3)',
];

async function createDatabaseAtVersion(schemaVersion) {
  const database = createTestDatabase();
  await initializeDatabase(await database.openDatabase(), MIGRATIONS.slice(0, schemaVersion));
  return { sqlite: database.sqlite, connection: await database.openDatabase() };
}

function getMigrationState(sqlite) {
  return {
    schemaVersion: sqlite.get('PRAGMA user_version').user_version,
    appliedVersions: sqlite.all('SELECT version FROM applied').map((row) => row.version),
  };
}

it.each([0, 1, 2, 3])(
  'applies each migration once and in order from version %i',
  async (version) => {
    const { sqlite, connection } = await createDatabaseAtVersion(version);

    await initializeDatabase(connection, MIGRATIONS);

    expect(getMigrationState(sqlite)).toEqual({ schemaVersion: 3, appliedVersions: [1, 2, 3] });
  },
);

it('rolls back every pending migration when one fails', async () => {
  const { sqlite, connection } = await createDatabaseAtVersion(1);

  await expect(
    initializeDatabase(connection, [...MIGRATIONS, 'DROP TABLE missing']),
  ).rejects.toThrow('no such table');

  expect(getMigrationState(sqlite)).toEqual({ schemaVersion: 1, appliedVersions: [1] });
});

it('keeps child rows when a migration rebuilds their parent table', async () => {
  const { sqlite, openDatabase } = createTestDatabase();

  await initializeDatabase(await openDatabase(), [
    `CREATE TABLE parent (id PRIMARY KEY);
     CREATE TABLE child (parent_id REFERENCES parent (id) ON DELETE CASCADE);
     INSERT INTO parent VALUES (1);
     INSERT INTO child VALUES (1);`,
    `CREATE TABLE new_parent (id PRIMARY KEY, name);
     INSERT INTO new_parent SELECT id, '' FROM parent;
     DROP TABLE parent;
     ALTER TABLE new_parent RENAME TO parent;`,
  ]);

  expect(sqlite.all('SELECT * FROM child')).toEqual([{ parent_id: 1 }]);
});
