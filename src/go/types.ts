export type Color = 'B' | 'W';

/** An intersection; `{ x: 0, y: 0 }` is the top left corner. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Stone extends Point {
  readonly color: Color;
}

export interface PlayMove extends Stone {
  readonly kind: 'play';
}

interface NonPlayMove {
  readonly kind: 'pass' | 'resign';
  readonly color: Color;
  readonly x: null;
  readonly y: null;
}

/** A resign move can only be the last element of a move list, and has no move number. */
export type Move = PlayMove | NonPlayMove;

export type IllegalMoveReason = 'occupied' | 'suicide' | 'ko';
