import { countMoves } from './move';
import type { Move } from './types';

function assertMoveNumber(moveNumber: number, minimum: number, maximum: number): void {
  if (moveNumber < minimum || moveNumber > maximum) {
    throw new RangeError(`moveNumber=${moveNumber} is out of range ${minimum}..${maximum}`);
  }
}

export function replaceMove(moves: readonly Move[], moveNumber: number, move: Move): Move[] {
  assertMoveNumber(moveNumber, 1, countMoves(moves));
  return [...moves.slice(0, moveNumber - 1), move, ...moves.slice(moveNumber)];
}

/** Inserts `pair` after `moveNumber`; `moveNumber=0` inserts before the first move. */
export function insertMovePair(
  moves: readonly Move[],
  moveNumber: number,
  pair: readonly [Move, Move],
): Move[] {
  assertMoveNumber(moveNumber, 0, countMoves(moves));
  return [...moves.slice(0, moveNumber), ...pair, ...moves.slice(moveNumber)];
}

/** Removes the moves `moveNumber` and `moveNumber + 1`. */
export function removeMovePair(moves: readonly Move[], moveNumber: number): Move[] {
  assertMoveNumber(moveNumber, 1, countMoves(moves) - 1);
  return [...moves.slice(0, moveNumber - 1), ...moves.slice(moveNumber + 1)];
}

export function truncateMoves(moves: readonly Move[], cursor: number): Move[] {
  return moves.slice(0, cursor);
}
