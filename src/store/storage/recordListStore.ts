import { createStore, type StoreApi } from 'zustand';

import type { RecordList, RecordStore } from '../../services/RecordStore';

const INITIAL_ROW_LIMIT = 30;

type RecordListState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed' }
  | ({ readonly status: 'ready'; readonly searchText: string } & RecordList);

export interface RecordListStore {
  readonly list: RecordListState;
  readonly searchText: string;
  /** Reads the list again. The previous rows stay until the new ones arrive. */
  loadRecords(): Promise<void>;
  loadMoreRecords(): void;
  searchRecords(searchText: string): void;
  resetList(): void;
  /** Rejects when the write fails. */
  deleteRecord(recordId: string): Promise<void>;
}

export function createRecordListStore(
  recordStore: RecordStore,
  onRecordDeleted: (recordId: string) => void,
): StoreApi<RecordListStore> {
  let rowLimit = INITIAL_ROW_LIMIT;
  let latestRequestId = 0;

  async function readList(searchText: string): Promise<RecordListState> {
    try {
      const list = await recordStore.listRecords({ searchText, limit: rowLimit });
      return { status: 'ready', searchText, ...list };
    } catch {
      return { status: 'failed' };
    }
  }

  return createStore<RecordListStore>()((set, get) => ({
    list: { status: 'loading' },
    searchText: '',

    async loadRecords() {
      const requestId = ++latestRequestId;
      const list = await readList(get().searchText.trim());
      if (requestId === latestRequestId) set({ list });
    },

    loadMoreRecords() {
      const { list, loadRecords } = get();
      if (list.status !== 'ready' || list.summaries.length < rowLimit) return;
      // Doubling keeps the total number of rows read linear in the number displayed.
      rowLimit *= 2;
      void loadRecords();
    },

    searchRecords(searchText) {
      rowLimit = INITIAL_ROW_LIMIT;
      set({ searchText });
      void get().loadRecords();
    },

    resetList() {
      rowLimit = INITIAL_ROW_LIMIT;
      latestRequestId++;
      set({ list: { status: 'loading' }, searchText: '' });
    },

    async deleteRecord(recordId) {
      await recordStore.deleteRecord(recordId);
      onRecordDeleted(recordId);
      await get().loadRecords();
    },
  }));
}
