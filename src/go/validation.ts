import { isSameMove } from './move';
import { applyMove, applyMoveInPlace, createPosition, type BoardPosition } from './position';
import type { MoveSequence } from './record';
import type { IllegalMoveReason, Move, Stone } from './types';

export interface IllegalMove {
  readonly moveNumber: number;
  readonly reason: IllegalMoveReason;
}

/** Returns why `move` is illegal in `position`, or null when it is legal. */
export function getIllegalReason(position: BoardPosition, move: Move): IllegalMoveReason | null {
  return applyMove(position, move).illegalReason;
}

export function findIllegalMoves(setup: readonly Stone[], moves: readonly Move[]): IllegalMove[] {
  const illegalMoves: IllegalMove[] = [];
  let position = createPosition(setup);
  moves.forEach((move, index) => {
    position = applyMoveInPlace(position, move);
    const reason = position.illegalReason;
    if (reason !== null) illegalMoves.push({ moveNumber: index + 1, reason });
  });
  return illegalMoves;
}

/**
 * Returns the first illegal move of `edited` that `original` does not account for. Each illegal
 * move of `original` accounts for one with the same colour, point and reason.
 */
export function findNewIllegalMove(
  original: MoveSequence,
  edited: MoveSequence,
): IllegalMove | null {
  const candidates = findIllegalMoves(edited.setup, edited.moves);
  if (candidates.length === 0) return null;

  const unmatched = findIllegalMoves(original.setup, original.moves);
  for (const candidate of candidates) {
    const move = edited.moves[candidate.moveNumber - 1];
    const matchIndex = unmatched.findIndex(
      ({ moveNumber, reason }) =>
        reason === candidate.reason && isSameMove(original.moves[moveNumber - 1], move),
    );
    if (matchIndex === -1) return candidate;
    unmatched.splice(matchIndex, 1);
  }
  return null;
}
