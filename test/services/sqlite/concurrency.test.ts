import { createRecord } from '../../support/records';
import { createSeededStore, createUnopenedStore, HANDICAP_RECORD } from './storeFixtures';

describe('overlapping operations', () => {
  it('share one connection', async () => {
    const { openDatabase, store } = createUnopenedStore();

    await Promise.all([store.loadDraft(), store.listRecords(), store.saveRecord(HANDICAP_RECORD)]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it('run in call order', async () => {
    const { store } = createUnopenedStore();

    const results = await Promise.all([
      store.saveRecord(HANDICAP_RECORD),
      store.getRecord('handicap'),
      store.deleteRecord('handicap'),
      store.getRecord('handicap'),
    ]);

    expect(results).toEqual([undefined, HANDICAP_RECORD, undefined, null]);
  });

  it('do not interleave their transactions', async () => {
    const { database, store } = await createSeededStore();

    await Promise.all([
      store.saveRecord(HANDICAP_RECORD),
      store.saveDraft('draft'),
      store.saveRecord(createRecord()),
    ]);

    const keywords = database.statements.join(' ').match(/BEGIN|COMMIT|INTO draft/g);
    expect(keywords).toEqual(['BEGIN', 'COMMIT', 'INTO draft', 'BEGIN', 'COMMIT']);
  });

  it('keep a draft written during a save that rolls back', async () => {
    const { database, store } = await createSeededStore();
    database.failStatement(/^INSERT INTO moves/);

    await Promise.all([
      expect(store.saveRecord(HANDICAP_RECORD)).rejects.toThrow('Injected failure'),
      store.saveDraft('draft'),
    ]);

    expect(await store.loadDraft()).toBe('draft');
  });
});
