import type { ReactElement } from 'react';

import { COLORS } from '../../go/color';
import type { Stone } from '../../go/types';
import { BOARD_COLORS } from '../theme';
import { Dots } from './Dots';

interface FlatStonesProps {
  stones: readonly Stone[];
  diameter: number;
  opacity?: number;
}

/** Draws stones without shading, as one path per colour. */
export function FlatStones({ stones, ...dotsProps }: FlatStonesProps): ReactElement[] {
  return COLORS.map((color) => (
    <Dots
      key={color}
      points={stones.filter((stone) => stone.color === color)}
      color={BOARD_COLORS.stone[color]}
      {...dotsProps}
    />
  ));
}
