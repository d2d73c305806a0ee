import { formatColor, getOpponent } from './color';
import { formatPoint, isSamePoint } from './point';
import type { Color, Move, PlayMove, Point, Stone } from './types';

export function createPlay(color: Color, { x, y }: Point): PlayMove {
  return { kind: 'play', color, x, y };
}

export function createPass(color: Color): Move {
  return { kind: 'pass', color, x: null, y: null };
}

export function createResignation(color: Color): Move {
  return { kind: 'resign', color, x: null, y: null };
}

export function isSameMove(first: Move | undefined, second: Move | undefined): boolean {
  if (first === undefined || second === undefined) return false;
  return (
    first.kind === second.kind &&
    first.color === second.color &&
    first.x === second.x &&
    first.y === second.y
  );
}

export function areSameMoves(first: readonly Move[], second: readonly Move[]): boolean {
  return (
    first.length === second.length && first.every((move, index) => isSameMove(move, second[index]))
  );
}

export function getMove(moves: readonly Move[], moveNumber: number): Move {
  const move = moves[moveNumber - 1];
  if (move === undefined) {
    throw new RangeError(`moveNumber=${moveNumber} is out of range 1..${moves.length}`);
  }
  return move;
}

/** Returns the colour that resigned, or null when `moves` does not end in a resignation. */
export function getResignedColor(moves: readonly Move[]): Color | null {
  const lastMove = moves.at(-1);
  return lastMove?.kind === 'resign' ? lastMove.color : null;
}

/** Counts plays and passes; a resignation is not counted. */
export function countMoves(moves: readonly Move[]): number {
  return getResignedColor(moves) === null ? moves.length : moves.length - 1;
}

/** Returns White for a handicap setup (two or more stones, all black), otherwise Black. */
export function getDefaultFirstPlayer(setup: readonly Stone[]): Color {
  return setup.length >= 2 && setup.every((stone) => stone.color === 'B') ? 'W' : 'B';
}

export function getColorToPlay(moves: readonly Move[], cursor: number, firstPlayer: Color): Color {
  const lastMove = moves[cursor - 1];
  return lastMove === undefined ? firstPlayer : getOpponent(lastMove.color);
}

/** Returns the number of the last play on `point`, or null when there is none. */
export function findMoveNumberAt(moves: readonly Move[], point: Point): number | null {
  for (let moveNumber = moves.length; moveNumber >= 1; moveNumber--) {
    const move = getMove(moves, moveNumber);
    if (move.kind === 'play' && isSamePoint(move, point)) return moveNumber;
  }
  return null;
}

/** Returns `Q16`, `Pass` or `Resign`. */
export function formatMoveTarget(move: Move): string {
  if (move.kind === 'play') return formatPoint(move);
  return move.kind === 'pass' ? 'Pass' : 'Resign';
}

/** Returns `Black Q16`, `Black passes` or `Black resigns`. */
export function formatMove(move: Move): string {
  const color = formatColor(move.color);
  if (move.kind === 'play') return `${color} ${formatPoint(move)}`;
  return move.kind === 'pass' ? `${color} passes` : `${color} resigns`;
}
