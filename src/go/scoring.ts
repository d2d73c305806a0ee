import { decodeCell, EMPTY_CELL, findConnectedIndexes, getNeighbors, type Grid } from './grid';
import { getPointAtIndex, getPointIndex, isSamePoint } from './point';
import { getStone, subtractStones, type BoardPosition } from './position';
import type { Color, Point, Stone } from './types';

export interface ScoringMarks {
  readonly deadStones: readonly Point[];
  readonly excludedPoints: readonly Point[];
}

export interface Score {
  /** Each counted point, with the colour of its owner. */
  readonly territory: readonly Stone[];
  readonly blackTerritory: number;
  readonly whiteTerritory: number;
  /** Stones captured by Black, dead white stones included. */
  readonly blackCaptures: number;
  readonly whiteCaptures: number;
  readonly blackTotal: number;
  readonly whiteTotal: number;
  /** Null on a tie, which requires an integer komi. */
  readonly winner: Color | null;
  readonly margin: number;
}

export function removeStones(position: BoardPosition, points: readonly Point[]): BoardPosition {
  const grid = position.grid.slice();
  for (const point of points) grid[getPointIndex(point)] = EMPTY_CELL;
  return { ...position, grid };
}

/** Returns the only colour adjacent to `region`, or null when both or neither are. */
function findRegionOwner(grid: Grid, region: readonly number[]): Color | null {
  const adjacentColors = region.flatMap(getNeighbors).map((index) => decodeCell(grid[index]));
  const touchesBlack = adjacentColors.includes('B');
  if (touchesBlack === adjacentColors.includes('W')) return null;
  return touchesBlack ? 'B' : 'W';
}

function findTerritory({ grid }: BoardPosition): Stone[] {
  const territory: Stone[] = [];
  const visitedIndexes = new Set<number>();
  grid.forEach((cell, startIndex) => {
    if (cell !== EMPTY_CELL || visitedIndexes.has(startIndex)) return;
    const region = findConnectedIndexes(grid, startIndex);
    const owner = findRegionOwner(grid, region);
    for (const index of region) {
      visitedIndexes.add(index);
      if (owner !== null) territory.push({ color: owner, ...getPointAtIndex(index) });
    }
  });
  return territory;
}

function includesPoint(points: readonly Point[], point: Point): boolean {
  return points.some((candidate) => isSamePoint(candidate, point));
}

function countColor(stones: readonly Stone[], color: Color): number {
  return stones.filter((stone) => stone.color === color).length;
}

/** Counts territory and captures under Japanese rules. */
export function calculateScore(
  position: BoardPosition,
  { deadStones, excludedPoints }: ScoringMarks,
  komi: number,
): Score {
  const clearedPosition = removeStones(position, deadStones);
  const removedStones = subtractStones(position, clearedPosition);
  const territory = findTerritory(clearedPosition).filter(
    (point) => !includesPoint(excludedPoints, point),
  );

  const blackTerritory = countColor(territory, 'B');
  const whiteTerritory = countColor(territory, 'W');
  const blackCaptures = position.capturesByBlack + countColor(removedStones, 'W');
  const whiteCaptures = position.capturesByWhite + countColor(removedStones, 'B');
  const blackTotal = blackTerritory + blackCaptures;
  const whiteTotal = whiteTerritory + whiteCaptures + komi;
  const margin = Math.abs(blackTotal - whiteTotal);
  const leader = blackTotal > whiteTotal ? 'B' : 'W';

  return {
    territory,
    blackTerritory,
    whiteTerritory,
    blackCaptures,
    whiteCaptures,
    blackTotal,
    whiteTotal,
    winner: margin === 0 ? null : leader,
    margin,
  };
}

/** Removes `toggledPoints` from `points` when any is present, and otherwise adds them all. */
function togglePoints(points: readonly Point[], toggledPoints: readonly Point[]): Point[] {
  const otherPoints = points.filter((point) => !includesPoint(toggledPoints, point));
  return otherPoints.length < points.length ? otherPoints : [...points, ...toggledPoints];
}

/**
 * Toggles the group on `point` between alive and dead, or the territory point between counted and
 * excluded. Returns null for a neutral point.
 */
export function toggleMark(
  position: BoardPosition,
  { deadStones, excludedPoints }: ScoringMarks,
  point: Point,
): ScoringMarks | null {
  if (getStone(position, point) !== null) {
    const group = findConnectedIndexes(position.grid, getPointIndex(point)).map(getPointAtIndex);
    return { deadStones: togglePoints(deadStones, group), excludedPoints };
  }
  const territory = findTerritory(removeStones(position, deadStones));
  if (!includesPoint(territory, point) && !includesPoint(excludedPoints, point)) return null;
  return { deadStones, excludedPoints: togglePoints(excludedPoints, [point]) };
}
