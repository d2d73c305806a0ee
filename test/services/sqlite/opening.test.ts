import { UnsupportedSchemaError } from '../../../src/services/RecordStore';
import { createUnopenedStore, HANDICAP_RECORD } from './storeFixtures';

it('does not open the database before the first operation', () => {
  const { openDatabase } = createUnopenedStore();

  expect(openDatabase).not.toHaveBeenCalled();
});

it('retries a failed open on the next operation', async () => {
  const { database, store } = createUnopenedStore();
  database.failOpen();
  await expect(store.loadDraft()).rejects.toThrow('Injected failure of openDatabase');

  database.clearFailures();

  await expect(store.loadDraft()).resolves.toBeNull();
});

it.each([
  /^PRAGMA user_version$/,
  /^PRAGMA journal_mode/,
  /^PRAGMA foreign_keys/,
  /^BEGIN/,
  /^CREATE TABLE/,
  /^PRAGMA user_version =/,
  /^COMMIT/,
])('retries initialization on the next operation after %p failed', async (pattern) => {
  const { database, store } = createUnopenedStore();
  database.failStatement(pattern);
  await expect(store.loadDraft()).rejects.toThrow();

  database.clearFailures();

  await expect(store.loadDraft()).resolves.toBeNull();
});

describe.each([
  ['listRecords', undefined],
  ['getRecord', 'handicap'],
  ['saveRecord', HANDICAP_RECORD],
  ['deleteRecord', 'handicap'],
  ['saveDraft', 'draft'],
  ['loadDraft', undefined],
])('%s on a newer schema', (methodName, argument) => {
  function createStoreWithNewerSchema() {
    const { database, store } = createUnopenedStore();
    database.sqlite.exec('PRAGMA user_version = 99');
    return { database, store };
  }

  it('rejects with UnsupportedSchemaError', async () => {
    const { store } = createStoreWithNewerSchema();

    await expect(store[methodName](argument)).rejects.toBeInstanceOf(UnsupportedSchemaError);
  });

  it('only reads the version, also on a retry', async () => {
    const { database, store } = createStoreWithNewerSchema();

    await Promise.allSettled([store[methodName](argument), store[methodName](argument)]);

    expect(database.statements).toEqual(['PRAGMA user_version', 'PRAGMA user_version']);
  });
});
