import { createStore, type StoreApi } from 'zustand';

import { clampValue } from '../../go/clampValue';
import { countMoves } from '../../go/move';
import type { GameRecord, RecordDetails } from '../../go/record';
import type { Services } from '../../services/Services';
import { createExportFileName } from '../../sgf/exportFileName';
import { exportSgf } from '../../sgf/exportSgf';
import type { EditorAction } from '../editor/actions';
import { formatMoveRange, WRITE_FAILED_MESSAGE } from '../messages/commonMessages';
import type { ToastActions } from '../toastStore';

const DETAIL_KEYS = ['name', 'notes', 'komi', 'status', 'result'] as const;

/** The replay of one record. Each record gets its own store, so no edit reaches another record. */
export interface ReplayStore {
  readonly savedRecord: GameRecord;
  /** `savedRecord` with the edits that are not stored yet. */
  readonly editedRecord: GameRecord;
  /** True after an empty name was reverted, until the name is edited again. */
  readonly wasNameReverted: boolean;
  readonly cursor: number;
  seekCursor(cursor: number): void;
  stepCursor(offset: number): void;
  editDetails(edits: Partial<RecordDetails>): void;
  /** Stores any edits. When the write fails it shows the error, keeps them and resolves to false. */
  saveDetails(): Promise<boolean>;
  discardEdits(): void;
  copyRecord(): Promise<void>;
  exportRecord(): Promise<void>;
  /** Resolves to false, and loads nothing, when the edits could not be stored first. */
  loadIntoEditor(): Promise<boolean>;
}

interface ReplayDependencies {
  services: Services;
  toast: ToastActions;
  dispatchToEditor: (action: EditorAction) => void;
}

function findEdits({ savedRecord, editedRecord }: ReplayStore): Partial<RecordDetails> {
  const editedKeys = DETAIL_KEYS.filter((key) => savedRecord[key] !== editedRecord[key]);
  return Object.fromEntries(editedKeys.map((key) => [key, editedRecord[key]]));
}

export function hasUnsavedEdits(state: ReplayStore): boolean {
  return Object.keys(findEdits(state)).length > 0;
}

export function createReplayStore(
  initialRecord: GameRecord,
  { services, toast, dispatchToEditor }: ReplayDependencies,
): StoreApi<ReplayStore> {
  const moveCount = countMoves(initialRecord.moves);
  let lastWrite = Promise.resolve(true);

  return createStore<ReplayStore>()((set, get) => {
    function normalizeName(): void {
      const name = get().editedRecord.name.trim();
      if (name === '') {
        get().editDetails({ name: get().savedRecord.name });
        set({ wasNameReverted: true });
      } else if (name !== get().editedRecord.name) {
        get().editDetails({ name });
      }
    }

    async function writeEdits(): Promise<boolean> {
      normalizeName();
      if (!hasUnsavedEdits(get())) return true;

      const edits = findEdits(get());
      const record = { ...get().editedRecord, updatedAt: new Date().toISOString() };
      try {
        await services.recordStore.saveRecord(record);
      } catch {
        toast.showError(WRITE_FAILED_MESSAGE);
        return false;
      }
      set({ savedRecord: record });
      dispatchToEditor({ type: 'applyRecordEdits', record, edits });
      return true;
    }

    return {
      savedRecord: initialRecord,
      editedRecord: initialRecord,
      wasNameReverted: false,
      cursor: 0,

      seekCursor(cursor) {
        set({ cursor: clampValue(Math.round(cursor), 0, moveCount) });
      },

      stepCursor(offset) {
        get().seekCursor(get().cursor + offset);
      },

      editDetails(edits) {
        set(({ editedRecord, wasNameReverted }) => ({
          editedRecord: { ...editedRecord, ...edits },
          wasNameReverted: wasNameReverted && edits.name === undefined,
        }));
      },

      saveDetails() {
        // Each write compares with the result of the previous one, so they must not overlap.
        lastWrite = lastWrite.then(writeEdits);
        return lastWrite;
      },

      discardEdits() {
        set({ editedRecord: get().savedRecord });
      },

      async copyRecord() {
        const isSaved = await get().saveDetails();
        const { editedRecord, cursor } = get();
        try {
          await services.clipboard.copyText(exportSgf(editedRecord, cursor));
        } catch {
          toast.showError('Could not copy, try again');
          return;
        }
        const copiedPart = cursor === 0 ? 'the starting position' : formatMoveRange(1, cursor);
        if (isSaved) toast.showSuccess(`Copied ${copiedPart}`);
      },

      async exportRecord() {
        await get().saveDetails();
        const { editedRecord } = get();
        try {
          await services.files.shareSgfFile(
            createExportFileName(editedRecord.name),
            exportSgf(editedRecord),
          );
        } catch {
          toast.showError('Could not export, try again');
        }
      },

      async loadIntoEditor() {
        if (!(await get().saveDetails())) return false;
        const { savedRecord, cursor } = get();
        dispatchToEditor({ type: 'loadRecord', record: savedRecord, moveNumber: cursor });
        return true;
      },
    };
  });
}
