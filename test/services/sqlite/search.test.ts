import { createRecord } from '../../support/records';
import { createSeededStore, listRecordIds } from './storeFixtures';

describe.each(['name', 'notes'])('searching the %s', (field) => {
  async function searchRecordIds(storedText, searchText) {
    const { store } = await createSeededStore(
      { id: 'match', [field]: storedText },
      { id: 'other' },
    );
    return listRecordIds(store, { searchText });
  }

  it.each([
    ['Winter Open', 'TER op'],
    ['École', 'éCOLE'],
    ['Турнир', 'тУРН'],
    ['κόσμος', 'ΚΌΣ'],
    ['Straße', 'STRASSE'],
  ])('ignores case in %s for searchText=%s', async (storedText, searchText) => {
    expect(await searchRecordIds(storedText, searchText)).toEqual(['match']);
  });

  it('matches a decomposed accent with its precomposed form', async () => {
    expect(await searchRecordIds('E\u0301cole', '\u00e9cole')).toEqual(['match']);
  });

  it.each(['%', '_', '*', '?', "'", '"', '[', ']', '\\', '/', '\n', '😀', '碁', "' OR 1=1 --"])(
    'matches searchText=%j literally',
    async (searchText) => {
      expect(await searchRecordIds(`a${searchText}b`, searchText)).toEqual(['match']);
    },
  );

  it('does not match text that an overwrite removed', async () => {
    const { store } = await createSeededStore({ [field]: 'joseki' });

    await store.saveRecord(createRecord({ [field]: 'fuseki' }));

    expect(await listRecordIds(store, { searchText: 'joseki' })).toEqual([]);
  });
});

describe('searching', () => {
  const RECORDS = [
    { id: 'a', name: 'Joseki', notes: 'joseki' },
    { id: 'b', name: 'Joseki' },
    { id: 'c', name: 'Joseki', status: 'completed' },
    { id: 'd', name: 'Fuseki' },
  ];

  it('matches every record for an empty searchText', async () => {
    const { store } = await createSeededStore(...RECORDS);

    expect(await listRecordIds(store, { searchText: '' })).toEqual(['d', 'b', 'a', 'c']);
  });

  it('applies limit to the sorted matches', async () => {
    const { store } = await createSeededStore(...RECORDS);

    expect(await listRecordIds(store, { searchText: 'joseki', limit: 2 })).toEqual(['b', 'a']);
  });

  it('counts each matching record once', async () => {
    const { store } = await createSeededStore(...RECORDS);

    const { counts } = await store.listRecords({ searchText: 'joseki', limit: 1 });

    expect(counts).toEqual({ in_progress: 2, completed: 1 });
  });

  it.each(['ab', 'a b', 'a\nb'])('does not match %j across name and notes', async (searchText) => {
    const { store } = await createSeededStore({ name: 'a', notes: 'b' });

    expect(await listRecordIds(store, { searchText })).toEqual([]);
  });
});
