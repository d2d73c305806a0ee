import { createSqliteRecordStore } from '../../../src/services/sqlite/createSqliteRecordStore';
import { parseMoves } from '../../support/notation';
import { createRecord } from '../../support/records';
import { createSeededStore, dumpTables, HANDICAP_RECORD } from './storeFixtures';

const SPECIAL_TEXTS = [
  `Shusaku's "ear-reddening" game`,
  `'); DROP TABLE records; --`,
  '100% _ $id ?1',
  '[a\\]/b\\',
  '囲碁 바둑 😀',
  ' first\r\nsecond\n\tthird ',
  '007',
];

describe('saveRecord', () => {
  it.each([
    ['no stones', {}],
    ['setup stones and a pass', HANDICAP_RECORD],
    ['a resignation', { moves: parseMoves('D4 resign'), result: 'B+R', status: 'completed' }],
    ['1,000 moves', { moves: parseMoves('D4 Q16 pass pass '.repeat(250)) }],
    ['import metadata', { source: 'imported', komi: 7.5, createdAt: '2020-01-01T00:00:00.000Z' }],
  ])('round-trips a record with %s', async (_description, overrides) => {
    const { store } = await createSeededStore();
    const record = createRecord(overrides);

    await store.saveRecord(record);

    expect(await store.getRecord(record.id)).toEqual(record);
  });

  it.each(SPECIAL_TEXTS)('stores the text %j verbatim', async (text) => {
    const { store } = await createSeededStore();

    await store.saveRecord(createRecord({ id: 'a', name: text, notes: text }));

    expect(await store.getRecord('a')).toMatchObject({ name: text, notes: text });
  });

  it('replaces the details, setup and moves of the record with the same id', async () => {
    const { store } = await createSeededStore(HANDICAP_RECORD);
    const replacement = createRecord({ id: 'handicap', name: 'Even', moves: parseMoves('K10') });

    await store.saveRecord(replacement);

    expect(await store.getRecord('handicap')).toEqual(replacement);
  });

  it('leaves other records unchanged', async () => {
    const { store } = await createSeededStore(HANDICAP_RECORD, { id: 'other' });

    await store.saveRecord(createRecord({ id: 'other', moves: parseMoves('K10') }));

    expect(await store.getRecord('handicap')).toEqual(HANDICAP_RECORD);
  });
});

describe('getRecord', () => {
  it('returns null for an unknown id', async () => {
    const { store } = await createSeededStore(HANDICAP_RECORD);

    expect(await store.getRecord('unknown')).toBeNull();
  });

  it('reads a record saved before a restart', async () => {
    const { database } = await createSeededStore(HANDICAP_RECORD);

    const restartedStore = createSqliteRecordStore(database.openDatabase);

    expect(await restartedStore.getRecord('handicap')).toEqual(HANDICAP_RECORD);
  });
});

describe('deleteRecord', () => {
  it('deletes the record with its setup stones and moves', async () => {
    const { database, store } = await createSeededStore(HANDICAP_RECORD);

    await store.deleteRecord('handicap');

    expect(dumpTables(database)).toEqual({ records: [], setupStones: [], moves: [], draft: [] });
  });

  it.each(['other', 'unknown', '%'])('leaves other records unchanged for id=%s', async (id) => {
    const { store } = await createSeededStore(HANDICAP_RECORD, { id: 'other' });

    await store.deleteRecord(id);

    expect(await store.getRecord('handicap')).toEqual(HANDICAP_RECORD);
  });
});

describe('loadDraft', () => {
  it('returns null before the first saveDraft', async () => {
    const { store } = await createSeededStore();

    expect(await store.loadDraft()).toBeNull();
  });

  it('returns the last saved draft', async () => {
    const { store } = await createSeededStore();
    await store.saveDraft('first');
    await store.saveDraft('second');

    expect(await store.loadDraft()).toBe('second');
  });

  it.each(['', ...SPECIAL_TEXTS])('returns the text %j verbatim', async (text) => {
    const { store } = await createSeededStore();
    await store.saveDraft(text);

    expect(await store.loadDraft()).toBe(text);
  });
});
