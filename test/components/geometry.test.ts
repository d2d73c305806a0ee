import {
  findNearestPoint,
  getLineOffset,
  getMagnifierCenter,
  MAGNIFIER_RADIUS,
  VIEW_SIZE,
} from '../../src/components/Board/geometry';
import { getPointAtIndex, POINT_COUNT } from '../../src/go/point';

const ALL_POINTS = Array.from({ length: POINT_COUNT }, (_, index) => getPointAtIndex(index));
const FINGER_RADIUS = 30;

describe('findNearestPoint', () => {
  it.each([
    [{ x: 35.7, y: 35.8 }, 390, { x: 0, y: 1 }],
    [{ x: 0, y: 390 }, 390, { x: 0, y: 18 }],
    [{ x: 403, y: 754 }, 780, { x: 9, y: 18 }],
    [{ x: -1, y: 100 }, 390, null],
    [{ x: 100, y: 391 }, 390, null],
  ])('maps %j on a board of %d pixels to %j', (touch, boardSize, expectedPoint) => {
    expect(findNearestPoint(touch, boardSize)).toEqual(expectedPoint);
  });
});

describe('getMagnifierCenter', () => {
  it('keeps the magnifier inside the board for every point', () => {
    const clippedCenters = ALL_POINTS.map(getMagnifierCenter).filter(
      ({ x, y }) => Math.min(x, y, VIEW_SIZE - x, VIEW_SIZE - y) < MAGNIFIER_RADIUS,
    );

    expect(clippedCenters).toEqual([]);
  });

  it('keeps the magnifier clear of the finger for every point', () => {
    const coveredPoints = ALL_POINTS.filter((point) => {
      const { x, y } = getMagnifierCenter(point);
      const distance = Math.hypot(x - getLineOffset(point.x), y - getLineOffset(point.y));
      return distance < MAGNIFIER_RADIUS + FINGER_RADIUS;
    });

    expect(coveredPoints).toEqual([]);
  });
});
