import { getPointAtIndex, getPointIndex, isOnBoard, POINT_COUNT } from './point';
import type { Color } from './types';

/** One cell value per point, in row-major order. */
export type Grid = Uint8Array;

export const EMPTY_CELL = 0;
export const BLACK_CELL = 1;
export const WHITE_CELL = 2;

const NEIGHBOR_TABLE = Array.from({ length: POINT_COUNT }, (_, index) => {
  const { x, y } = getPointAtIndex(index);
  const adjacentPoints = [
    { x: x - 1, y },
    { x: x + 1, y },
    { x, y: y - 1 },
    { x, y: y + 1 },
  ];
  return adjacentPoints.filter(isOnBoard).map(getPointIndex);
});

export function getNeighbors(index: number): readonly number[] {
  return NEIGHBOR_TABLE[index] ?? [];
}

export function encodeCell(color: Color): number {
  return color === 'B' ? BLACK_CELL : WHITE_CELL;
}

export function decodeCell(cell: number | undefined): Color | null {
  if (cell === BLACK_CELL) return 'B';
  return cell === WHITE_CELL ? 'W' : null;
}

/** Returns the indexes connected to `startIndex` that share its cell value: a group or a region. */
export function findConnectedIndexes(grid: Grid, startIndex: number): number[] {
  const indexes = new Set([startIndex]);
  for (const index of indexes) {
    for (const neighbor of getNeighbors(index)) {
      if (grid[neighbor] === grid[startIndex]) indexes.add(neighbor);
    }
  }
  return [...indexes];
}

/** Searches the group at `startIndex` breadth first and stops at its first liberty. */
export function hasLiberty(grid: Grid, startIndex: number): boolean {
  const groupCell = grid[startIndex];
  const queue = [startIndex];
  for (const index of queue) {
    for (const neighbor of getNeighbors(index)) {
      const cell = grid[neighbor];
      if (cell === EMPTY_CELL) return true;
      if (cell === groupCell && !queue.includes(neighbor)) queue.push(neighbor);
    }
  }
  return false;
}
