import type { EditorAction, Transition } from './actions';
import { createCorrectionMode } from './correction';
import { reduceCorrection } from './correctionReducer';
import { createDraft, INITIAL_PLACEMENT_MODE, PLAYING_MODE, type EditorDraft } from './draft';
import { canEditFinalPosition, createGame, isResigned, setKomi, type EditorGame } from './game';
import type { EditorNotice } from './notice';
import { reducePlacement } from './placementReducer';
import { reducePlaying } from './playingReducer';
import { adoptResult, applyRecordEdits, createLinkedDraft, linkSavedRecord } from './recordLink';
import { reduceScoring } from './scoringReducer';

const UNDOABLE_KEYS = ['setup', 'moves', 'chosenFirstPlayer'] as const;

export interface EditorState {
  readonly draft: EditorDraft;
  /** The game before each undoable change, oldest first. Never stored. */
  readonly undoStack: readonly EditorGame[];
  readonly notice: EditorNotice | null;
}

export function createEditorState(draft: EditorDraft = createDraft()): EditorState {
  return { draft, undoStack: [], notice: null };
}

export function canUndoChange({ draft: { mode }, undoStack }: EditorState): boolean {
  return undoStack.length > 0 && (mode.kind === 'playing' || mode.kind === 'placement');
}

function undoChange(state: EditorState): EditorState {
  const { draft, undoStack } = state;
  const previousGame = undoStack.at(-1);
  if (previousGame === undefined || !canUndoChange(state)) return state;

  const game = adoptResult(setKomi(previousGame, draft.game.komi), draft.sourceRecord);
  const staysInPlacement = draft.mode.kind === 'placement' && canEditFinalPosition(game);
  const mode = staysInPlacement ? { ...draft.mode, selectedPoint: null } : PLAYING_MODE;
  return { draft: { ...draft, game, mode }, undoStack: undoStack.slice(0, -1), notice: null };
}

function resetGame({ game, mode }: EditorDraft): EditorDraft {
  const draft = createDraft(createGame(game.komi));
  return mode.kind === 'placement' ? { ...draft, mode: INITIAL_PLACEMENT_MODE } : draft;
}

function startCorrection({ game, mode }: EditorDraft): Transition {
  if (game.moves.length === 0 || (mode.kind !== 'playing' && mode.kind !== 'scoring')) return null;
  return { mode: createCorrectionMode(game, mode) };
}

function reduceMode({ game, mode }: EditorDraft, action: EditorAction): Transition {
  switch (mode.kind) {
    case 'playing':
      return reducePlaying(game, action);
    case 'placement':
      return reducePlacement(game, mode, action);
    case 'scoring':
      return reduceScoring(game, mode, action);
    case 'correction':
      return reduceCorrection(game, mode, action);
  }
}

function reduceDraft(draft: EditorDraft, action: EditorAction): Transition {
  switch (action.type) {
    case 'startCorrection':
      return startCorrection(draft);
    case 'setKomi':
      if (draft.mode.kind === 'correction' || isResigned(draft.game)) return null;
      return { game: adoptResult(setKomi(draft.game, action.komi), draft.sourceRecord) };
    case 'editSaveForm':
      return { saveFormEdits: { ...draft.saveFormEdits, ...action.edits } };
    case 'linkSavedRecord':
      return linkSavedRecord(draft, action.record);
    case 'applyRecordEdits':
      if (draft.sourceRecord?.id !== action.record.id) return null;
      return applyRecordEdits(draft, action.record, action.edits);
    case 'detachRecord':
      return draft.sourceRecord?.id === action.recordId ? { sourceRecord: null } : null;
    default:
      return reduceMode(draft, action);
  }
}

function applyTransition(state: EditorState, transition: Transition): EditorState {
  if (transition === null) return state;

  const { notice = null, ...changes } = transition;
  const draft = { ...state.draft, ...changes };
  const previousGame = state.draft.game;
  const isUndoable = UNDOABLE_KEYS.some((key) => draft.game[key] !== previousGame[key]);
  const undoStack = isUndoable ? [...state.undoStack, previousGame] : state.undoStack;
  return { draft, undoStack, notice };
}

/** Returns `state` itself when `action` does not apply. */
export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'undoChange':
      return undoChange(state);
    case 'dismissNotice':
      return { ...state, notice: null };
    case 'resetGame':
      return createEditorState(resetGame(state.draft));
    case 'loadRecord':
      return createEditorState(createLinkedDraft(action.record, action.moveNumber));
    default:
      return applyTransition(state, reduceDraft(state.draft, action));
  }
}
