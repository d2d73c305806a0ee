import { getOpponent } from './color';
import {
  decodeCell,
  EMPTY_CELL,
  encodeCell,
  findConnectedIndexes,
  getNeighbors,
  hasLiberty,
  type Grid,
} from './grid';
import { createPlay, isSameMove } from './move';
import { getPointAtIndex, getPointIndex, POINT_COUNT } from './point';
import type { Color, IllegalMoveReason, Move, PlayMove, Point, Stone } from './types';

export interface BoardPosition {
  readonly grid: Grid;
  readonly capturesByBlack: number;
  readonly capturesByWhite: number;
  /** The play that would retake a ko at once. The other colour may play on its point. */
  readonly koRetake: PlayMove | null;
  /** Why the move that led to this position was illegal, or null. */
  readonly illegalReason: IllegalMoveReason | null;
}

export function createPosition(setup: readonly Stone[]): BoardPosition {
  const grid = new Uint8Array(POINT_COUNT);
  for (const stone of setup) grid[getPointIndex(stone)] = encodeCell(stone.color);
  return { grid, capturesByBlack: 0, capturesByWhite: 0, koRetake: null, illegalReason: null };
}

export function getStone(position: BoardPosition, point: Point): Color | null {
  return decodeCell(position.grid[getPointIndex(point)]);
}

const EMPTY_POSITION = createPosition([]);

/** Returns the stones of `position` that `otherPosition` lacks, in row-major order. */
export function subtractStones(position: BoardPosition, otherPosition: BoardPosition): Stone[] {
  const stones: Stone[] = [];
  for (let index = 0; index < POINT_COUNT; index++) {
    const cell = position.grid[index];
    const color = cell === otherPosition.grid[index] ? null : decodeCell(cell);
    if (color === null) continue;
    const { x, y } = getPointAtIndex(index);
    stones.push({ color, x, y });
  }
  return stones;
}

export function listStones(position: BoardPosition): Stone[] {
  return subtractStones(position, EMPTY_POSITION);
}

/** Empties the group at `index` in `grid` and returns its stone count. */
function removeGroup(grid: Grid, index: number): number {
  const group = findConnectedIndexes(grid, index);
  for (const stoneIndex of group) grid[stoneIndex] = EMPTY_CELL;
  return group.length;
}

/** Like `applyMove`, but reuses the grid of `position`, which is invalid afterwards. */
export function applyMoveInPlace(position: BoardPosition, move: Move): BoardPosition {
  return applyMoveToGrid(position, move, position.grid);
}

/**
 * Returns the position after `move`, even when it is illegal. As SGF defines, a play replaces any
 * stone on its point, and a suicide removes its own group.
 */
export function applyMove(position: BoardPosition, move: Move): BoardPosition {
  return applyMoveToGrid(position, move, position.grid.slice());
}

/** Mutates `grid`, which must hold the stones of `position`. */
function applyMoveToGrid(position: BoardPosition, move: Move, grid: Grid): BoardPosition {
  if (move.kind !== 'play') return { ...position, grid, koRetake: null, illegalReason: null };

  const index = getPointIndex(move);
  const opponent = getOpponent(move.color);
  const opponentCell = encodeCell(opponent);
  const wasOccupied = grid[index] !== EMPTY_CELL;
  grid[index] = encodeCell(move.color);

  let captureCount = 0;
  let capturedIndex = 0;
  let isSurrounded = true;
  const neighbors = getNeighbors(index);
  // An indexed loop, because for-of allocates an iterator on an engine without a JIT.
  for (let offset = 0; offset < neighbors.length; offset++) {
    const neighbor = neighbors[offset] ?? index;
    if (grid[neighbor] !== opponentCell) {
      isSurrounded = false;
    } else if (!hasLiberty(grid, neighbor)) {
      captureCount += removeGroup(grid, neighbor);
      capturedIndex = neighbor;
    }
  }
  const suicideCount = hasLiberty(grid, index) ? 0 : removeGroup(grid, index);
  const isKoCapture = isSurrounded && captureCount === 1;

  let illegalReason: IllegalMoveReason | null = null;
  if (wasOccupied) illegalReason = 'occupied';
  else if (suicideCount > 0) illegalReason = 'suicide';
  else if (isKoCapture && position.koRetake && isSameMove(position.koRetake, move))
    illegalReason = 'ko';

  return {
    grid,
    capturesByBlack: position.capturesByBlack + (move.color === 'B' ? captureCount : suicideCount),
    capturesByWhite: position.capturesByWhite + (move.color === 'W' ? captureCount : suicideCount),
    koRetake: isKoCapture ? createPlay(opponent, getPointAtIndex(capturedIndex)) : null,
    illegalReason,
  };
}

/** Returns one position per cursor value; index 0 is the setup position. */
export function buildPositions(setup: readonly Stone[], moves: readonly Move[]): BoardPosition[] {
  let position = createPosition(setup);
  const positions = [position];
  for (const move of moves) {
    position = applyMove(position, move);
    positions.push(position);
  }
  return positions;
}

export function getPositionAt(positions: readonly BoardPosition[], cursor: number): BoardPosition {
  const position = positions[cursor];
  if (position === undefined) {
    throw new RangeError(`cursor=${cursor} is out of range 0..${positions.length - 1}`);
  }
  return position;
}

export function buildFinalPosition(setup: readonly Stone[], moves: readonly Move[]): BoardPosition {
  return moves.reduce(applyMoveInPlace, createPosition(setup));
}
