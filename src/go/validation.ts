import { isSameMove } from './move';
import { isSamePoint } from './point';
import { applyMove, createPosition, getStone, type BoardPosition } from './position';
import type { MoveSequence } from './record';
import type { Move, Stone } from './types';

export type IllegalMoveReason = 'occupied' | 'suicide' | 'ko';

export interface IllegalMove {
  readonly moveNumber: number;
  readonly reason: IllegalMoveReason;
}

/** Returns why `move` is illegal in `position`, or null when it is legal. */
export function getIllegalReason(
  position: BoardPosition,
  move: Move,
  nextPosition: BoardPosition = applyMove(position, move),
): IllegalMoveReason | null {
  if (move.kind !== 'play') return null;
  if (getStone(position, move) !== null) return 'occupied';
  if (getStone(nextPosition, move) === null) return 'suicide';

  const { koRetake } = position;
  const isRetake = koRetake?.color === move.color && isSamePoint(koRetake, move);
  // A retake that also captures a setup group without liberties does not repeat the position.
  return isRetake && nextPosition.koRetake !== null ? 'ko' : null;
}

export function findIllegalMoves(setup: readonly Stone[], moves: readonly Move[]): IllegalMove[] {
  const illegalMoves: IllegalMove[] = [];
  let position = createPosition(setup);
  moves.forEach((move, index) => {
    const nextPosition = applyMove(position, move);
    const reason = getIllegalReason(position, move, nextPosition);
    if (reason !== null) illegalMoves.push({ moveNumber: index + 1, reason });
    position = nextPosition;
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
