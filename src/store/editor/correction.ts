import memoizeOne from 'memoize-one';

import { areSameMoves, countMoves } from '../../go/move';
import { MAX_MOVE_COUNT } from '../../go/record';
import type { Move } from '../../go/types';
import { findNewIllegalMove, type IllegalMove } from '../../go/validation';
import type { CorrectionMode } from './draft';
import type { EditorGame } from './game';

export function createCorrectionMode(
  game: EditorGame,
  previousMode: CorrectionMode['previousMode'],
): CorrectionMode {
  return {
    kind: 'correction',
    pendingMoves: game.moves,
    cursor: game.cursor,
    pointRequest: null,
    lastEdit: null,
    previousMode,
  };
}

/** Returns the first move of `pendingMoves` that the edits made illegal. */
export const findConflict = memoizeOne(
  (game: EditorGame, pendingMoves: readonly Move[]): IllegalMove | null =>
    findNewIllegalMove(game, { setup: game.setup, moves: pendingMoves }),
);

/** Returns the conflict when Confirm would keep it, that is at or before the cursor. */
export function findBlockingConflict(game: EditorGame, mode: CorrectionMode): IllegalMove | null {
  const conflict = findConflict(game, mode.pendingMoves);
  return conflict !== null && conflict.moveNumber <= mode.cursor ? conflict : null;
}

export function canConfirmCorrection(game: EditorGame, mode: CorrectionMode): boolean {
  return mode.pointRequest === null && findBlockingConflict(game, mode) === null;
}

export function hasPendingEdits(game: EditorGame, mode: CorrectionMode): boolean {
  return !areSameMoves(game.moves, mode.pendingMoves);
}

export function canReplaceMove({ pendingMoves, cursor }: CorrectionMode): boolean {
  return cursor >= 1 && cursor <= countMoves(pendingMoves);
}

export function canInsertMovePair({ pendingMoves, cursor }: CorrectionMode): boolean {
  const moveCount = countMoves(pendingMoves);
  return cursor <= moveCount && moveCount + 2 <= MAX_MOVE_COUNT;
}

export function canRemoveMovePair({ pendingMoves, cursor }: CorrectionMode): boolean {
  return cursor >= 1 && cursor < countMoves(pendingMoves);
}
