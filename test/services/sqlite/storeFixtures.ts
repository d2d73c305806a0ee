import { createSqliteRecordStore } from '../../../src/services/sqlite/createSqliteRecordStore';
import { createTestDatabase } from '../../fakes/createTestDatabase';
import { parseMoves, parseStones } from '../../support/notation';
import { createRecord } from '../../support/records';

/** A record that has rows in `records`, `setup_stones` and `moves`. */
export const HANDICAP_RECORD = createRecord({
  id: 'handicap',
  firstPlayer: 'W',
  setup: parseStones('B', 'Q16 D4'),
  moves: parseMoves('Q4 D16 pass', 'W'),
});

export function createUnopenedStore() {
  const database = createTestDatabase();
  const openDatabase = jest.fn(database.openDatabase);
  return { database, openDatabase, store: createSqliteRecordStore(openDatabase) };
}

/** Returns an open store with one saved record per overrides object and an empty statement log. */
export async function createSeededStore(...recordOverrides) {
  const { database, store } = createUnopenedStore();
  await store.loadDraft();
  for (const overrides of recordOverrides) await store.saveRecord(createRecord(overrides));
  database.clearStatements();
  return { database, store };
}

export async function listRecordIds(store, query) {
  const { summaries } = await store.listRecords(query);
  return summaries.map((summary) => summary.id);
}

export function dumpTables({ sqlite }) {
  return {
    records: sqlite.all('SELECT * FROM records'),
    setupStones: sqlite.all('SELECT * FROM setup_stones'),
    moves: sqlite.all('SELECT * FROM moves'),
    draft: sqlite.all('SELECT * FROM draft'),
  };
}
