import { UnsupportedSchemaError, type RecordStore } from '../../services/RecordStore';
import { createDraft, type EditorDraft } from './draft';
import { parseDraft, serializeDraft } from './draftSerialization';

export type DraftLoadError = 'databaseUnavailable' | 'unsupportedSchema' | 'invalidDraft';

type DraftLoadResult = { ok: true; draft: EditorDraft } | { ok: false; error: DraftLoadError };

/** Reads the stored draft and its source record. A fresh install gives an empty draft. */
export async function readDraft(recordStore: RecordStore): Promise<DraftLoadResult> {
  try {
    const serializedDraft = await recordStore.loadDraft();
    if (serializedDraft === null) return { ok: true, draft: createDraft() };

    const storedDraft = parseDraft(serializedDraft);
    if (storedDraft === null) return { ok: false, error: 'invalidDraft' };

    const { sourceRecordId, ...draft } = storedDraft;
    const sourceRecord =
      sourceRecordId === null ? null : await recordStore.getRecord(sourceRecordId);
    return { ok: true, draft: { ...draft, sourceRecord } };
  } catch (error) {
    const isNewer = error instanceof UnsupportedSchemaError;
    return { ok: false, error: isNewer ? 'unsupportedSchema' : 'databaseUnavailable' };
  }
}

/**
 * Returns a function that writes a draft. At most one write is in flight, and only the latest
 * draft passed during it is written next.
 */
export function createDraftWriter(
  recordStore: RecordStore,
  onWriteSettled: (hasFailed: boolean) => void,
): (draft: EditorDraft) => void {
  let queuedDraft: EditorDraft | null = null;
  let isWriting = false;

  async function drainQueue(): Promise<void> {
    isWriting = true;
    while (queuedDraft !== null) {
      const draft = queuedDraft;
      queuedDraft = null;
      try {
        await recordStore.saveDraft(serializeDraft(draft));
        onWriteSettled(false);
      } catch {
        onWriteSettled(true);
      }
    }
    isWriting = false;
  }

  return function writeDraft(draft) {
    queuedDraft = draft;
    if (!isWriting) void drainQueue();
  };
}
