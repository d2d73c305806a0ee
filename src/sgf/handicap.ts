import { getPointIndex } from '../go/point';
import type { Point, Stone } from '../go/types';

const CORNERS = [
  { x: 15, y: 3 },
  { x: 3, y: 15 },
  { x: 3, y: 3 },
  { x: 15, y: 15 },
];
const SIDES = [
  { x: 3, y: 9 },
  { x: 15, y: 9 },
  { x: 9, y: 3 },
  { x: 9, y: 15 },
];
const CENTER = { x: 9, y: 9 };

const HANDICAP_POINTS = new Map<number, Point[]>([
  [2, CORNERS.slice(0, 2)],
  [3, CORNERS.slice(0, 3)],
  [4, CORNERS],
  [5, [...CORNERS, CENTER]],
  [6, [...CORNERS, ...SIDES.slice(0, 2)]],
  [7, [...CORNERS, ...SIDES.slice(0, 2), CENTER]],
  [8, [...CORNERS, ...SIDES]],
  [9, [...CORNERS, ...SIDES, CENTER]],
]);

/** Returns the fixed handicap in row-major order; no stones unless `stoneCount` is 2 to 9. */
export function createHandicapStones(stoneCount: number): Stone[] {
  return (HANDICAP_POINTS.get(stoneCount) ?? [])
    .map((point): Stone => ({ color: 'B', ...point }))
    .sort((first, second) => getPointIndex(first) - getPointIndex(second));
}
