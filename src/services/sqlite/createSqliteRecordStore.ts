import type { RecordStore } from '../RecordStore';
import { createDatabaseQueue } from './createDatabaseQueue';
import { selectDraft, upsertDraft } from './draftQueries';
import { deleteRecord, upsertRecord } from './recordWrites';
import { selectRecord } from './selectRecord';
import { selectRecordList } from './selectRecordList';
import type { SqlDatabase } from './SqlDatabase';

/** `openDatabase` is not called until the first operation. */
export function createSqliteRecordStore(openDatabase: () => Promise<SqlDatabase>): RecordStore {
  const { enqueueOperation } = createDatabaseQueue(openDatabase);
  return {
    listRecords: (query) => enqueueOperation((database) => selectRecordList(database, query)),
    getRecord: (id) => enqueueOperation((database) => selectRecord(database, id)),
    saveRecord: (record) => enqueueOperation((database) => upsertRecord(database, record)),
    deleteRecord: (id) => enqueueOperation((database) => deleteRecord(database, id)),
    saveDraft: (draft) => enqueueOperation((database) => upsertDraft(database, draft)),
    loadDraft: () => enqueueOperation(selectDraft),
  };
}
