import { parseMoves } from '../../support/notation';
import { createSeededStore, listRecordIds } from './storeFixtures';

const MIXED_RECORDS = [
  { id: 'completed-new', status: 'completed', updatedAt: '2026-05-01T00:00:00.000Z' },
  { id: 'in-progress-new', updatedAt: '2026-03-01T00:00:00.000Z' },
  { id: 'completed-old', status: 'completed', updatedAt: '2026-01-01T00:00:00.000Z' },
  { id: 'in-progress-old', updatedAt: '2026-02-01T00:00:00.000Z' },
];

describe('listRecords', () => {
  it('returns no summaries and zero counts for a new database', async () => {
    const { store } = await createSeededStore();

    expect(await store.listRecords()).toEqual({
      summaries: [],
      counts: { in_progress: 0, completed: 0 },
    });
  });

  it('summarizes a record with the thumbnail of its final position', async () => {
    const { store } = await createSeededStore({
      result: 'B+2.5',
      moves: parseMoves('B19 A19 A18 C19'),
    });

    const { summaries } = await store.listRecords();

    expect(summaries).toEqual([
      {
        id: 'record-1',
        name: 'Club game',
        komi: 6.5,
        status: 'in_progress',
        result: 'B+2.5',
        updatedAt: '2026-12-12T12:00:00.000Z',
        moveCount: 4,
        thumbnail: '01200000000000000001'.padEnd(361, '0'),
      },
    ]);
  });

  it.each([
    ['', 0],
    ['D4 pass', 2],
    ['D4 pass resign', 2],
  ])('counts the moves %j as %i', async (moves, expectedCount) => {
    const { store } = await createSeededStore({ moves: parseMoves(moves) });

    const { summaries } = await store.listRecords();

    expect(summaries[0].moveCount).toBe(expectedCount);
  });

  it('sorts in-progress records first, then by updatedAt descending', async () => {
    const { store } = await createSeededStore(...MIXED_RECORDS);

    expect(await listRecordIds(store)).toEqual([
      'in-progress-new',
      'in-progress-old',
      'completed-new',
      'completed-old',
    ]);
  });

  it.each([
    { savedIds: ['b', 'c', 'a'], expectedIds: ['a', 'c', 'b'] },
    { savedIds: ['a', 'b', 'c', 'b'], expectedIds: ['b', 'c', 'a'] },
  ])(
    'breaks an updatedAt tie by the latest save of $savedIds',
    async ({ savedIds, expectedIds }) => {
      const { store } = await createSeededStore(...savedIds.map((id) => ({ id })));

      expect(await listRecordIds(store)).toEqual(expectedIds);
    },
  );

  it.each([
    [0, []],
    [3, ['in-progress-new', 'in-progress-old', 'completed-new']],
  ])('applies limit=%i after sorting', async (limit, expectedIds) => {
    const { store } = await createSeededStore(...MIXED_RECORDS);

    expect(await listRecordIds(store, { limit })).toEqual(expectedIds);
  });

  it('counts the records of each status regardless of limit', async () => {
    const { store } = await createSeededStore(...MIXED_RECORDS, { id: 'in-progress-third' });

    const { counts } = await store.listRecords({ limit: 1 });

    expect(counts).toEqual({ in_progress: 3, completed: 2 });
  });
});
