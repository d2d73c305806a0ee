import type { ViewStyle } from 'react-native';

import { clampValue } from '../../go/clampValue';
import { BOARD_SIZE } from '../../go/point';
import type { Point } from '../../go/types';

// All lengths are in view units: the board is VIEW_SIZE units wide at every pixel size.
export const VIEW_SIZE = 390;
export const CELL_SIZE = 19.5;
export const GRID_START = 26;
export const GRID_END = GRID_START + (BOARD_SIZE - 1) * CELL_SIZE;
export const STONE_RADIUS = CELL_SIZE * 0.485;
export const MAGNIFIER_RADIUS = 53;

const MAGNIFIER_DISTANCE = 92;
/** The room that the coordinate label needs above the magnifier. */
const MAGNIFIER_TOP_MARGIN = 20;
const MAGNIFIER_SIDE_MARGIN = 4;

/** An offset from the top left corner of the board. */
export interface Offset {
  readonly x: number;
  readonly y: number;
}

export function getLineOffset(lineIndex: number): number {
  return GRID_START + lineIndex * CELL_SIZE;
}

/** Returns the style of a round view that covers the stone on `point`, at `scale` pixels a unit. */
export function getStoneFrame(point: Point, scale: number): ViewStyle {
  const radius = STONE_RADIUS * scale;
  return {
    position: 'absolute',
    left: getLineOffset(point.x) * scale - radius,
    top: getLineOffset(point.y) * scale - radius,
    width: radius * 2,
    height: radius * 2,
    borderRadius: radius,
  };
}

function findNearestLine(offset: number): number {
  return clampValue(Math.round((offset - GRID_START) / CELL_SIZE), 0, BOARD_SIZE - 1);
}

/** Returns the point nearest to `touch`, in pixels, or null when it is outside the board. */
export function findNearestPoint(touch: Offset, boardSize: number): Point | null {
  if (touch.x < 0 || touch.y < 0 || touch.x > boardSize || touch.y > boardSize) return null;
  const scale = VIEW_SIZE / boardSize;
  return { x: findNearestLine(touch.x * scale), y: findNearestLine(touch.y * scale) };
}

/**
 * Keeps the magnifier inside the board and clear of the finger: above `point`, or beside it on
 * the top lines.
 */
export function getMagnifierCenter(point: Point): Offset {
  const x = getLineOffset(point.x);
  const y = getLineOffset(point.y) - MAGNIFIER_DISTANCE;
  const minimumY = MAGNIFIER_RADIUS + MAGNIFIER_TOP_MARGIN;
  if (y < minimumY) {
    const direction = x < VIEW_SIZE / 2 ? 1 : -1;
    return { x: x + direction * (MAGNIFIER_DISTANCE + CELL_SIZE * 2), y: minimumY };
  }
  const minimumX = MAGNIFIER_RADIUS + MAGNIFIER_SIDE_MARGIN;
  return { x: clampValue(x, minimumX, VIEW_SIZE - minimumX), y };
}
