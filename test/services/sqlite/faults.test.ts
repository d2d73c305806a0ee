import { parseMoves, parseStones } from '../../support/notation';
import { createRecord } from '../../support/records';
import { createSeededStore, dumpTables, HANDICAP_RECORD } from './storeFixtures';

const CONTENT = { name: 'Problem', setup: parseStones('W', 'C3'), moves: parseMoves('K10') };
const NEW_RECORD = createRecord({ ...CONTENT, id: 'new' });
const REPLACEMENT_RECORD = createRecord({ ...CONTENT, id: 'handicap' });

const SAVE_PATTERNS = [
  /^BEGIN/,
  /^DELETE FROM records/,
  /^INSERT INTO records/,
  /^INSERT INTO setup_stones/,
  /^INSERT INTO moves/,
  /^COMMIT/,
];

async function createStoreWithDraft() {
  const { database, store } = await createSeededStore(HANDICAP_RECORD);
  await store.saveDraft('stored draft');
  return { database, store, initialTables: dumpTables(database) };
}

describe.each([
  {
    operationName: 'saving a new record',
    patterns: SAVE_PATTERNS,
    writeValue: (store) => store.saveRecord(NEW_RECORD),
    readValue: (store) => store.getRecord('new'),
    expectedValue: NEW_RECORD,
  },
  {
    operationName: 'overwriting a record',
    patterns: SAVE_PATTERNS,
    writeValue: (store) => store.saveRecord(REPLACEMENT_RECORD),
    readValue: (store) => store.getRecord('handicap'),
    expectedValue: REPLACEMENT_RECORD,
  },
  {
    operationName: 'deleting a record',
    patterns: [/^DELETE FROM records/],
    writeValue: (store) => store.deleteRecord('handicap'),
    readValue: (store) => store.getRecord('handicap'),
    expectedValue: null,
  },
  {
    operationName: 'saving the draft',
    patterns: [/^INSERT OR REPLACE INTO draft/],
    writeValue: (store) => store.saveDraft('new draft'),
    readValue: (store) => store.loadDraft(),
    expectedValue: 'new draft',
  },
])('$operationName', ({ patterns, writeValue, readValue, expectedValue }) => {
  it('issues exactly the statements that the failure cases cover', async () => {
    const { database, store } = await createSeededStore(HANDICAP_RECORD);

    await writeValue(store);

    expect(database.statements).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
  });

  it.each(patterns)('leaves the database unchanged when %p fails', async (pattern) => {
    const { database, store, initialTables } = await createStoreWithDraft();
    database.failStatement(pattern);

    await expect(writeValue(store)).rejects.toThrow();

    expect(dumpTables(database)).toEqual(initialTables);
  });

  it.each(patterns)('succeeds on a retry after %p failed', async (pattern) => {
    const { database, store } = await createStoreWithDraft();
    database.failStatement(pattern);
    await expect(writeValue(store)).rejects.toThrow();
    database.clearFailures();

    await writeValue(store);

    expect(await readValue(store)).toEqual(expectedValue);
  });
});

it('keeps the stored record when its overwrite fails with SQLITE_FULL', async () => {
  const { database, store } = await createSeededStore(HANDICAP_RECORD);
  // SQLite raises a lower max_page_count to the current page count.
  database.sqlite.exec('PRAGMA max_page_count = 1');
  const longRecord = { ...HANDICAP_RECORD, moves: parseMoves('pass '.repeat(1000)) };

  await expect(store.saveRecord(longRecord)).rejects.toThrow();

  expect(await store.getRecord('handicap')).toEqual(HANDICAP_RECORD);
});

it.each([
  ['listRecords', (store) => store.listRecords()],
  ['getRecord', (store) => store.getRecord('handicap')],
  ['loadDraft', (store) => store.loadDraft()],
])('%s rejects when its read fails', async (_methodName, readValue) => {
  const { database, store } = await createStoreWithDraft();
  database.failReads();

  await expect(readValue(store)).rejects.toThrow('Injected failure');
});
