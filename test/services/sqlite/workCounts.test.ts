import { parseMoves } from '../../support/notation';
import { createRecord } from '../../support/records';
import { createSeededStore } from './storeFixtures';

const LONG_RECORD = createRecord({ moves: parseMoves('pass '.repeat(1000)) });

it('saves 1,000 moves in 6 statements', async () => {
  const { database, store } = await createSeededStore();

  await store.saveRecord(LONG_RECORD);

  expect(database.statements).toHaveLength(6);
});

it('reads 1,000 moves in 3 statements', async () => {
  const { database, store } = await createSeededStore(LONG_RECORD);

  await store.getRecord(LONG_RECORD.id);

  expect(database.statements).toHaveLength(3);
});

it.each([{}, { searchText: 'club' }])('lists query=%j without the moves table', async (query) => {
  const { database, store } = await createSeededStore(LONG_RECORD);
  database.sqlite.exec('DROP TABLE moves');

  const { summaries } = await store.listRecords(query);

  expect(summaries).toMatchObject([{ moveCount: 1000 }]);
});

it.each([
  [{ limit: 30 }, ['SCAN records USING COVERING INDEX records_list_order']],
  [{ limit: 30, searchText: 'club' }, ['SCAN records']],
])('lists query=%j with one scan', async (query, expectedScans) => {
  const { database, store } = await createSeededStore(LONG_RECORD);

  await store.listRecords(query);

  const scans = database.statements
    .flatMap((statement) => database.sqlite.all(`EXPLAIN QUERY PLAN ${statement}`))
    .map((step) => step.detail)
    .filter((detail) => detail.startsWith('SCAN records'));
  expect(scans).toEqual(expectedScans);
});
