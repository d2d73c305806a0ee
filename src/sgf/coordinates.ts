import { getPointAtIndex, POINT_COUNT } from '../go/point';
import type { Point } from '../go/types';

const AXIS_LETTERS = 'abcdefghijklmnopqrs';

/** Returns the SGF value of a point: column then row, with `aa` at the top left. */
export function formatSgfPoint({ x, y }: Point): string {
  return AXIS_LETTERS.charAt(x) + AXIS_LETTERS.charAt(y);
}

const POINTS_BY_VALUE = new Map(
  Array.from({ length: POINT_COUNT }, (_, index) => {
    const point = getPointAtIndex(index);
    return [formatSgfPoint(point), point];
  }),
);

export function removeWhitespace(value: string): string {
  return value.replace(/\s+/g, '');
}

/** Returns null when `value` is not a point of the board. Whitespace is ignored. */
export function parseSgfPoint(value: string): Point | null {
  return POINTS_BY_VALUE.get(value) ?? POINTS_BY_VALUE.get(removeWhitespace(value)) ?? null;
}
