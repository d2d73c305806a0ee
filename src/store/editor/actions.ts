import type { GameRecord, Komi, RecordDetails } from '../../go/record';
import type { Color, Point, Stone } from '../../go/types';
import type { EditorDraft, PlacementOption, SaveForm } from './draft';
import type { EditorNotice } from './notice';

type PlayingAction =
  | { type: 'pass' }
  | { type: 'resign'; color: Color }
  | { type: 'seekToEnd' }
  | { type: 'startPlacement' }
  | { type: 'startScoring' }
  | { type: 'startReplacementAt'; moveNumber: number };

type PlacementAction =
  | { type: 'selectPlacementOption'; option: PlacementOption }
  | { type: 'switchFirstPlayer' }
  | { type: 'restartFromSetup'; setup: readonly Stone[] }
  | { type: 'endPlacement' };

type ScoringAction = { type: 'tallyScore' } | { type: 'resumeGame' };

type CorrectionAction =
  | { type: 'stepCursor'; offset: number }
  | { type: 'seekCursor'; cursor: number }
  | { type: 'startReplacement' }
  | { type: 'startInsertion' }
  | { type: 'removeMovePair' }
  | { type: 'cancelPointRequest' }
  | { type: 'confirmCorrection' }
  | { type: 'cancelCorrection' };

type RecordAction =
  | { type: 'loadRecord'; record: GameRecord; moveNumber: number }
  | { type: 'linkSavedRecord'; record: GameRecord }
  | { type: 'applyRecordEdits'; record: GameRecord; edits: Partial<RecordDetails> }
  | { type: 'detachRecord'; recordId: string }
  | { type: 'editSaveForm'; edits: Partial<SaveForm> };

/** An action that does not apply to the current mode is ignored. */
export type EditorAction =
  | { type: 'pressPoint'; point: Point }
  | { type: 'startCorrection' }
  | { type: 'setKomi'; komi: Komi }
  | { type: 'undoChange' }
  | { type: 'resetGame' }
  | { type: 'dismissNotice' }
  | PlayingAction
  | PlacementAction
  | ScoringAction
  | CorrectionAction
  | RecordAction;

/** What the reducer of one mode changes, or null when it ignores the action. */
export type Transition = (Partial<EditorDraft> & { readonly notice?: EditorNotice }) | null;
