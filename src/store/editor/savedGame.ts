import { isSameMove } from '../../go/move';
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

/** Returns the number of the first stored move that Overwrite would remove or replace. */
export function findFirstOverwrittenMove({ game, sourceRecord }: EditorDraft): number | null {
  const storedMoves = sourceRecord?.moves ?? [];
  const index = storedMoves.findIndex((move, index) => !isSameMove(move, game.moves[index]));
  return index === -1 ? null : index + 1;
}

/** Returns true in scoring when the user has neither marked a dead stone nor pressed Tally. */
export function isScoringUnreviewed({ mode }: EditorDraft): boolean {
  return mode.kind === 'scoring' && !mode.isTallied && mode.marks.deadStones.length === 0;
}
