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
import { getPointAtIndex, getPointIndex, POINT_COUNT } from './point';
import type { Color, Move, PlayMove, Point, Stone } from './types';

export interface BoardPosition {
  readonly grid: Grid;
  readonly capturesByBlack: number;
  readonly capturesByWhite: number;
  /** The stone that would retake a ko if it were the next move. The other colour may play there. */
  readonly koRetake: Stone | null;
}

export function createPosition(setup: readonly Stone[]): BoardPosition {
  const grid = new Uint8Array(POINT_COUNT);
  for (const stone of setup) grid[getPointIndex(stone)] = encodeCell(stone.color);
  return { grid, capturesByBlack: 0, capturesByWhite: 0, koRetake: null };
}

export function getStone(position: BoardPosition, point: Point): Color | null {
  return decodeCell(position.grid[getPointIndex(point)]);
}

/** Returns the stones of `position` in row-major order. */
export function listStones(position: BoardPosition): Stone[] {
  const stones: Stone[] = [];
  position.grid.forEach((cell, index) => {
    const color = decodeCell(cell);
    if (color !== null) stones.push({ color, ...getPointAtIndex(index) });
  });
  return stones;
}

/** Returns the stones of `position` that `otherPosition` lacks. */
export function subtractStones(position: BoardPosition, otherPosition: BoardPosition): Stone[] {
  const grid = position.grid.map((cell, index) =>
    cell === otherPosition.grid[index] ? EMPTY_CELL : cell,
  );
  return listStones({ ...position, grid });
}

/** Empties the group at `index` in `grid` and returns its stone count. */
function removeGroup(grid: Grid, index: number): number {
  const group = findConnectedIndexes(grid, index);
  for (const stoneIndex of group) grid[stoneIndex] = EMPTY_CELL;
  return group.length;
}

function applyPlay(position: BoardPosition, move: PlayMove): BoardPosition {
  const index = getPointIndex(move);
  const opponent = getOpponent(move.color);
  const opponentCell = encodeCell(opponent);
  const previousGrid = position.grid;
  const grid = previousGrid.slice();
  grid[index] = encodeCell(move.color);

  let captureCount = 0;
  let capturedIndex = 0;
  let isSurrounded = true;
  const neighbors = getNeighbors(index);
  // An indexed loop, because for-of allocates an iterator on an engine without a JIT.
  for (let offset = 0; offset < neighbors.length; offset++) {
    const neighbor = neighbors[offset] ?? index;
    if (previousGrid[neighbor] !== opponentCell) {
      isSurrounded = false;
    } else if (grid[neighbor] === opponentCell && !hasLiberty(grid, neighbor)) {
      captureCount += removeGroup(grid, neighbor);
      capturedIndex = neighbor;
    }
  }
  const suicideCount = hasLiberty(grid, index) ? 0 : removeGroup(grid, index);
  const isKoCapture = isSurrounded && captureCount === 1;

  return {
    grid,
    capturesByBlack: position.capturesByBlack + (move.color === 'B' ? captureCount : suicideCount),
    capturesByWhite: position.capturesByWhite + (move.color === 'W' ? captureCount : suicideCount),
    koRetake: isKoCapture ? { color: opponent, ...getPointAtIndex(capturedIndex) } : null,
  };
}

/**
 * Returns the position after `move` without checking legality. As SGF defines, a play replaces
 * any stone on its point, and a suicide removes its own group.
 */
export function applyMove(position: BoardPosition, move: Move): BoardPosition {
  return move.kind === 'play' ? applyPlay(position, move) : { ...position, koRetake: null };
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
  return moves.reduce(applyMove, createPosition(setup));
}
