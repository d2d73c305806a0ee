import { countMoves, formatMove } from '../../go/move';
import type { Move } from '../../go/types';

export const WRITE_FAILED_MESSAGE = 'Could not save, try again';
export const READ_FAILED_MESSAGE = 'Cannot read file';
export const NAME_REQUIRED_MESSAGE = 'A record needs a name.';

/** A headline, and the detail that follows it in a lighter style. */
export interface StatusMessage {
  readonly headline: string;
  readonly detail?: string;
  readonly isError?: boolean;
}

/** Returns `1 move` or `2 moves`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns `move 85` or `moves 85–87`. */
export function formatMoveRange(firstNumber: number, lastNumber: number): string {
  return firstNumber === lastNumber ? `move ${firstNumber}` : `moves ${firstNumber}–${lastNumber}`;
}

/** Names the entries of `moves` after `cursor`, such as `moves 85–87 and the resignation`. */
export function formatMovesAfter(moves: readonly Move[], cursor: number): string {
  const moveCount = countMoves(moves);
  if (cursor >= moveCount) return 'the resignation';
  const range = formatMoveRange(cursor + 1, moveCount);
  return moveCount < moves.length ? `${range} and the resignation` : range;
}

/** Describes `move` for a screen reader, such as `Move 25, Black Q16`. */
export function formatMoveAnnouncement(move: Move | undefined, moveNumber: number): string {
  if (move === undefined) return 'Start of the game';
  return move.kind === 'resign' ? formatMove(move) : `Move ${moveNumber}, ${formatMove(move)}`;
}
