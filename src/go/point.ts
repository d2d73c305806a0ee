import type { Point } from './types';

export const BOARD_SIZE = 19;
export const POINT_COUNT = BOARD_SIZE * BOARD_SIZE;
export const COLUMN_LABELS = 'ABCDEFGHJKLMNOPQRST';

/** Returns the row-major index of `point` in a grid. */
export function getPointIndex(point: Point): number {
  return point.y * BOARD_SIZE + point.x;
}

export function getPointAtIndex(index: number): Point {
  return { x: index % BOARD_SIZE, y: Math.floor(index / BOARD_SIZE) };
}

export function isOnBoard({ x, y }: Point): boolean {
  return x >= 0 && x < BOARD_SIZE && y >= 0 && y < BOARD_SIZE;
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** Returns the board coordinate of a point, such as `Q16`. */
export function formatPoint({ x, y }: Point): string {
  return `${COLUMN_LABELS.charAt(x)}${BOARD_SIZE - y}`;
}
