import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { getPointAtIndex, getPointIndex, POINT_COUNT } from '../../go/point';
import type { Point } from '../../go/types';
import { getLineOffset } from './geometry';

const SEGMENTS = Array.from({ length: POINT_COUNT }, (_, index) => {
  const { x, y } = getPointAtIndex(index);
  return `M${getLineOffset(x)} ${getLineOffset(y)}h0.01`;
});

interface DotsProps {
  points: readonly Point[];
  diameter: number;
  color: string;
  opacity?: number;
}

/** Draws any number of discs as one path: each is the round cap of a very short segment. */
export function Dots({ points, diameter, color, opacity = 1 }: DotsProps): ReactElement | null {
  if (points.length === 0) return null;
  const path = points.map((point) => SEGMENTS[getPointIndex(point)]).join('');
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={diameter}
      strokeLinecap="round"
    />
  );
}
