import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Point } from '../../go/types';
import { getLineOffset } from './geometry';

interface DotsProps {
  points: readonly Point[];
  diameter: number;
  color: string;
  opacity?: number;
}

/** Draws any number of discs as one path: each is the round cap of a very short segment. */
export function Dots({ points, diameter, color, opacity = 1 }: DotsProps): ReactElement | null {
  if (points.length === 0) return null;
  const path = points.map(({ x, y }) => `M${getLineOffset(x)} ${getLineOffset(y)}h0.01`).join('');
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
