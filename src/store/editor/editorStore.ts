import { createStore, type StoreApi } from 'zustand';

import type { GameRecord } from '../../go/record';
import type { Point } from '../../go/types';
import type { Services } from '../../services/Services';
import type { EditorAction } from './actions';
import type { SaveForm } from './draft';
import { createDraftWriter, readDraft, type DraftLoadError } from './draftStorage';
import { createEditorState, reduceEditor, type EditorState } from './editorReducer';
import { buildSavedGame, type SaveTarget } from './savedGame';

export interface EditorStore extends EditorState {
  readonly loadStatus: 'loading' | 'ready' | DraftLoadError;
  readonly hasAutosaveFailed: boolean;
  /** The point under the finger while the board shows its magnifier. */
  readonly previewPoint: Point | null;
  loadDraft(): Promise<void>;
  dispatch(action: EditorAction): void;
  setPreviewPoint(point: Point | null): void;
  retryAutosave(): void;
  /** Stores the draft as a record and links the draft to it. Rejects when the write fails. */
  saveRecord(form: SaveForm, target: SaveTarget): Promise<void>;
}

/** Only these actions may replace a stored draft that could not be loaded. */
function startsNewDraft(action: EditorAction): boolean {
  return action.type === 'resetGame' || action.type === 'loadRecord';
}

export function createEditorStore(services: Services): StoreApi<EditorStore> {
  const { recordStore, haptics } = services;

  const writeDraft = createDraftWriter(recordStore, (hasAutosaveFailed) => {
    if (hasAutosaveFailed !== store.getState().hasAutosaveFailed) {
      store.setState({ hasAutosaveFailed });
    }
  });

  const store = createStore<EditorStore>()((set, get) => ({
    ...createEditorState(),
    loadStatus: 'loading',
    hasAutosaveFailed: false,
    previewPoint: null,

    async loadDraft() {
      const result = await readDraft(recordStore);
      if (get().loadStatus === 'ready') return;
      set(result.ok ? { draft: result.draft, loadStatus: 'ready' } : { loadStatus: result.error });
    },

    dispatch(action) {
      const state = get();
      if (state.loadStatus === 'loading') return;
      if (state.loadStatus !== 'ready' && !startsNewDraft(action)) return;

      const nextState = reduceEditor(state, action);
      if (nextState === state) return;
      set({ ...nextState, loadStatus: 'ready' });

      const noticeKind = nextState.notice?.kind;
      if (noticeKind === 'refusal' || noticeKind === 'placementConflict') {
        haptics.playError();
        return;
      }
      if (action.type === 'pressPoint') haptics.playImpact();
      writeDraft(nextState.draft);
    },

    setPreviewPoint(previewPoint) {
      if (previewPoint !== get().previewPoint) set({ previewPoint });
    },

    retryAutosave() {
      if (get().hasAutosaveFailed) writeDraft(get().draft);
    },

    async saveRecord(form, target) {
      const { draft, dispatch } = get();
      const timestamp = new Date().toISOString();
      const overwrittenRecord = target === 'overwrite' ? draft.sourceRecord : null;
      const record: GameRecord = {
        ...buildSavedGame(draft, target),
        ...form,
        id: overwrittenRecord?.id ?? services.createId(),
        source: overwrittenRecord?.source ?? 'created',
        createdAt: overwrittenRecord?.createdAt ?? timestamp,
        updatedAt: timestamp,
      };
      await recordStore.saveRecord(record);
      dispatch({ type: 'linkSavedRecord', record });
    },
  }));

  return store;
}
