import { BOARD_SIZE, getPointAtIndex, getPointIndex, isOnBoard, POINT_COUNT } from './point';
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

/** Runs several times a move, where index arithmetic is faster than a neighbour loop. */
function hasEmptyNeighbor(grid: Grid, index: number): boolean {
  const x = index % BOARD_SIZE;
  return (
    (x > 0 && grid[index - 1] === EMPTY_CELL) ||
    (x < BOARD_SIZE - 1 && grid[index + 1] === EMPTY_CELL) ||
    (index >= BOARD_SIZE && grid[index - BOARD_SIZE] === EMPTY_CELL) ||
    (index < POINT_COUNT - BOARD_SIZE && grid[index + BOARD_SIZE] === EMPTY_CELL)
  );
}

/** Scratch space of `hasLiberty`, shared because an allocation costs more than a search. */
const visitedFlags = new Uint8Array(POINT_COUNT);

/** Searches the group at `startIndex` depth first and stops at its first liberty. */
export function hasLiberty(grid: Grid, startIndex: number): boolean {
  if (hasEmptyNeighbor(grid, startIndex)) return true;

  const groupCell = grid[startIndex];
  const stack = [startIndex];
  visitedFlags.fill(0);
  visitedFlags[startIndex] = 1;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    for (const neighbor of getNeighbors(index)) {
      if (grid[neighbor] !== groupCell || visitedFlags[neighbor] === 1) continue;
      if (hasEmptyNeighbor(grid, neighbor)) return true;
      visitedFlags[neighbor] = 1;
      stack.push(neighbor);
    }
  }
  return false;
}
