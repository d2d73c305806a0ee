import * as v from 'valibot';

import { COLORS } from '../../go/color';
import { countMoves } from '../../go/move';
import { BOARD_SIZE } from '../../go/point';
import { KOMI_VALUES } from '../../go/record';
import { canInsertMovePair, canReplaceMove } from './correction';
import { PLACEMENT_OPTIONS, type CorrectionMode, type EditorDraft } from './draft';

interface StoredDraft extends Omit<EditorDraft, 'sourceRecord'> {
  readonly sourceRecordId: string | null;
}

const INDEX = v.pipe(v.number(), v.integer(), v.minValue(0));
const MOVE_NUMBER = v.pipe(INDEX, v.minValue(1));
const COORDINATE = v.pipe(INDEX, v.maxValue(BOARD_SIZE - 1));
const COLOR = v.picklist(COLORS);
const POINT = v.object({ x: COORDINATE, y: COORDINATE });
const STONE = v.object({ color: COLOR, ...POINT.entries });
const MOVE = v.variant('kind', [
  v.object({ kind: v.literal('play'), ...STONE.entries }),
  v.object({ kind: v.picklist(['pass', 'resign']), color: COLOR, x: v.null(), y: v.null() }),
]);

const GAME = v.object({
  setup: v.array(STONE),
  moves: v.array(MOVE),
  cursor: INDEX,
  chosenFirstPlayer: v.nullable(COLOR),
  nextSetupColor: COLOR,
  komi: v.picklist(KOMI_VALUES),
  recordedResult: v.nullable(v.string()),
});

const PLAYING = v.object({ kind: v.literal('playing') });

const PLACEMENT = v.object({
  kind: v.literal('placement'),
  option: v.picklist(PLACEMENT_OPTIONS),
  selectedPoint: v.nullable(POINT),
});

const SCORING = v.object({
  kind: v.literal('scoring'),
  marks: v.object({ deadStones: v.array(POINT), excludedPoints: v.array(POINT) }),
  isTallied: v.boolean(),
});

const POINT_REQUEST = v.variant('kind', [
  v.object({ kind: v.literal('replace'), cancelsCorrection: v.boolean() }),
  v.object({ kind: v.literal('insert'), firstMove: v.nullable(MOVE) }),
]);

const MOVE_EDIT = v.variant('kind', [
  v.object({ kind: v.literal('replace'), moveNumber: MOVE_NUMBER, previousMove: MOVE }),
  v.object({ kind: v.picklist(['insert', 'remove']), moveNumber: MOVE_NUMBER }),
]);

const CORRECTION = v.object({
  kind: v.literal('correction'),
  pendingMoves: v.array(MOVE),
  cursor: INDEX,
  pointRequest: v.nullable(POINT_REQUEST),
  lastEdit: v.nullable(MOVE_EDIT),
  previousMode: v.variant('kind', [PLAYING, SCORING]),
});

function isCorrectionInRange(mode: CorrectionMode): boolean {
  const { pendingMoves, cursor, pointRequest, lastEdit } = mode;
  if (lastEdit?.kind === 'replace' && lastEdit.moveNumber > countMoves(pendingMoves)) return false;
  if (pointRequest === null) return cursor <= pendingMoves.length;
  return pointRequest.kind === 'replace' ? canReplaceMove(mode) : canInsertMovePair(mode);
}

const STORED_DRAFT = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    game: GAME,
    mode: v.variant('kind', [PLAYING, PLACEMENT, SCORING, CORRECTION]),
    sourceRecordId: v.nullable(v.string()),
    saveFormEdits: v.partial(v.object({ name: v.string(), notes: v.string() })),
  }),
  v.check(({ game }) => game.cursor <= game.moves.length),
  v.check(({ mode }) => mode.kind !== 'correction' || isCorrectionInRange(mode)),
);

export function serializeDraft({ sourceRecord, ...draft }: EditorDraft): string {
  const storedDraft: StoredDraft = { ...draft, sourceRecordId: sourceRecord?.id ?? null };
  return JSON.stringify(storedDraft);
}

/** Returns null when `serializedDraft` is not a valid draft. */
export function parseDraft(serializedDraft: string): StoredDraft | null {
  const result = v.safeParse(STORED_DRAFT, serializedDraft);
  return result.success ? result.output : null;
}
