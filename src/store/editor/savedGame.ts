import { isSameMove } from '../../go/move';
import { createPosition, subtractStones } from '../../go/position';
import type { RecordContent, RecordStatus } from '../../go/record';
import type { EditorDraft, SaveForm } from './draft';
import { getFirstPlayer, getGameResult } from './game';
import { getScoringResult } from './selectors';

export type SaveTarget = 'new' | 'overwrite';

export type SavedGame = Omit<RecordContent, keyof SaveForm>;

/** Overwrite keeps a status that the user chose, until the result changes. */
function getSavedStatus(
  { mode, sourceRecord }: EditorDraft,
  target: SaveTarget,
  result: string | null,
): RecordStatus {
  if (target === 'overwrite' && mode.kind !== 'scoring' && sourceRecord?.result === result) {
    return sourceRecord.status;
  }
  return result === null ? 'in_progress' : 'completed';
}

/** Returns what saving `draft` stores, apart from the name and notes. Scoring is always tallied. */
export function buildSavedGame(draft: EditorDraft, target: SaveTarget): SavedGame {
  const { game, mode } = draft;
  const result = mode.kind === 'scoring' ? getScoringResult(game, mode) : getGameResult(game);
  return {
    setup: game.setup,
    moves: game.moves,
    firstPlayer: getFirstPlayer(game),
    komi: game.komi,
    result,
    status: getSavedStatus(draft, target, result),
  };
}

type OverwriteLoss = { kind: 'moves'; firstMoveNumber: number } | { kind: 'setup' | 'result' };

/** Returns the main part of the source record that Overwrite would remove or replace, if any. */
export function findOverwriteLoss(draft: EditorDraft): OverwriteLoss | null {
  const { sourceRecord } = draft;
  if (sourceRecord === null) return null;

  const { setup, moves, result } = buildSavedGame(draft, 'overwrite');
  const moveIndex = sourceRecord.moves.findIndex((move, index) => !isSameMove(move, moves[index]));
  if (moveIndex !== -1) return { kind: 'moves', firstMoveNumber: moveIndex + 1 };

  const lostStones = subtractStones(createPosition(sourceRecord.setup), createPosition(setup));
  if (lostStones.length > 0) return { kind: 'setup' };
  return sourceRecord.result !== null && sourceRecord.result !== result ? { kind: 'result' } : null;
}

/** Returns true in scoring when the user has neither marked a dead stone nor pressed Tally. */
export function isScoringUnreviewed({ mode }: EditorDraft): boolean {
  return mode.kind === 'scoring' && !mode.isTallied && mode.marks.deadStones.length === 0;
}
