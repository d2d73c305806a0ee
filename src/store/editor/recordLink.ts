import { countMoves } from '../../go/move';
import type { GameRecord, RecordDetails } from '../../go/record';
import { createDraft, type EditorDraft } from './draft';
import { createGame, isSameSequence, setKomi, type EditorGame } from './game';

/** Opens `record` at `moveNumber`; at the last move the cursor also passes a resignation. */
export function createLinkedDraft(record: GameRecord, moveNumber: number): EditorDraft {
  const game: EditorGame = {
    ...createGame(record.komi),
    setup: record.setup,
    moves: record.moves,
    cursor: moveNumber < countMoves(record.moves) ? moveNumber : record.moves.length,
    chosenFirstPlayer: record.firstPlayer,
    recordedResult: record.result,
  };
  return { ...createDraft(game), sourceRecord: record };
}

/** Copies the result of `record` when `game` has the same setup, moves and komi. */
export function adoptResult(game: EditorGame, record: GameRecord | null): EditorGame {
  const isSameGame = record?.komi === game.komi && isSameSequence(game, record);
  return isSameGame ? { ...game, recordedResult: record.result } : game;
}

export function linkSavedRecord({ game, mode }: EditorDraft, record: GameRecord): EditorDraft {
  return {
    game: adoptResult(game, record),
    mode: mode.kind === 'scoring' ? { ...mode, isTallied: true } : mode,
    sourceRecord: record,
    saveFormEdits: {},
  };
}

/** Applies `edits`, already saved as `record`, so that a later Overwrite does not revert them. */
export function applyRecordEdits(
  draft: EditorDraft,
  record: GameRecord,
  edits: Partial<RecordDetails>,
): EditorDraft {
  const saveFormEdits = { ...draft.saveFormEdits };
  if (edits.name !== undefined) delete saveFormEdits.name;
  if (edits.notes !== undefined) delete saveFormEdits.notes;

  const game = adoptResult(setKomi(draft.game, edits.komi ?? draft.game.komi), record);
  return { ...draft, game, sourceRecord: record, saveFormEdits };
}
