import { DEFAULT_KOMI, type GameRecord, type RecordDetails } from '../../go/record';
import type { ScoringMarks } from '../../go/scoring';
import type { Move, Point } from '../../go/types';
import { createGame, type EditorGame } from './game';

export const PLACEMENT_OPTIONS = ['bw', 'b', 'w', 'move', 'delete'] as const;
export type PlacementOption = (typeof PLACEMENT_OPTIONS)[number];

interface PlayingMode {
  readonly kind: 'playing';
}

export interface PlacementMode {
  readonly kind: 'placement';
  readonly option: PlacementOption;
  /** The stone that the Move option has selected. */
  readonly selectedPoint: Point | null;
}

export interface ScoringMode {
  readonly kind: 'scoring';
  readonly marks: ScoringMarks;
  readonly isTallied: boolean;
}

/** An edit at the correction cursor that still needs a point from the board. */
export type PointRequest =
  // `cancelsCorrection` is set when the request itself opened the correction.
  | { readonly kind: 'replace'; readonly cancelsCorrection: boolean }
  | { readonly kind: 'insert'; readonly firstMove: Move | null };

/** A completed edit; `moveNumber` is the first move that it replaced, inserted or removed. */
export type MoveEdit =
  | { readonly kind: 'replace'; readonly moveNumber: number; readonly previousMove: Move }
  | { readonly kind: 'insert' | 'remove'; readonly moveNumber: number };

/** Correction leaves `EditorDraft.game` unchanged until Confirm. */
export interface CorrectionMode {
  readonly kind: 'correction';
  readonly pendingMoves: readonly Move[];
  readonly cursor: number;
  readonly pointRequest: PointRequest | null;
  readonly lastEdit: MoveEdit | null;
  /** The mode that Cancel restores. */
  readonly previousMode: PlayingMode | ScoringMode;
}

export type EditorMode = PlayingMode | PlacementMode | ScoringMode | CorrectionMode;

export type SaveForm = Pick<RecordDetails, 'name' | 'notes'>;

export interface EditorDraft {
  readonly game: EditorGame;
  readonly mode: EditorMode;
  /** The stored record that Overwrite replaces. Only its id is serialized. */
  readonly sourceRecord: GameRecord | null;
  /** Text typed into the save sheet and not saved yet. */
  readonly saveFormEdits: Partial<SaveForm>;
}

export const PLAYING_MODE: PlayingMode = { kind: 'playing' };

export const INITIAL_PLACEMENT_MODE: PlacementMode = {
  kind: 'placement',
  option: 'bw',
  selectedPoint: null,
};

export const INITIAL_SCORING_MODE: ScoringMode = {
  kind: 'scoring',
  marks: { deadStones: [], excludedPoints: [] },
  isTallied: false,
};

export function createDraft(game: EditorGame = createGame(DEFAULT_KOMI)): EditorDraft {
  return { game, mode: PLAYING_MODE, sourceRecord: null, saveFormEdits: {} };
}
