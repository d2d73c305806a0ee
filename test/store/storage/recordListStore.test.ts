import { createRecordListStore } from '../../../src/store/storage/recordListStore';
import { createFakeServices } from '../../fakes/createFakeServices';
import { flushPromises } from '../../support/editorState';
import { createRecord } from '../../support/records';

let store;

beforeEach(async () => {
  const { recordStore } = createFakeServices();
  for (let index = 0; index < 50; index++) {
    await recordStore.saveRecord(createRecord({ id: `record-${index}`, name: `Game ${index}` }));
  }
  store = createRecordListStore(recordStore, jest.fn());
  await store.getState().loadRecords();
});

describe('the list of 50 records', () => {
  it('starts with one page', () => {
    expect(store.getState().list.summaries).toHaveLength(30);
  });

  it('loads the remaining records on request', async () => {
    store.getState().loadMoreRecords();
    await flushPromises();

    expect(store.getState().list.summaries).toHaveLength(50);
  });

  it('shows the matches of the latest search text', async () => {
    store.getState().searchRecords('Game 1');
    store.getState().searchRecords('Game 12');
    await flushPromises();

    expect(store.getState().list.summaries).toMatchObject([{ name: 'Game 12' }]);
  });

  it('ignores a read that settles after resetList', async () => {
    store.getState().searchRecords('Game 1');
    store.getState().resetList();
    await flushPromises();

    expect(store.getState().list).toEqual({ status: 'loading' });
  });
});
