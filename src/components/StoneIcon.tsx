import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs } from 'react-native-svg';

import type { Color } from '../go/types';
import { StoneGradient } from './Board/StoneShape';
import { BOARD_COLORS } from './theme';

interface StoneIconProps {
  color: Color;
  size: number;
}

/** A single stone, outlined so that both colours are visible in both themes. */
export const StoneIcon = memo(function StoneIcon({ color, size }: StoneIconProps): ReactElement {
  const gradientId = useId();
  const radius = size / 2;
  return (
    <Svg aria-hidden width={size} height={size}>
      <Defs>
        <StoneGradient id={gradientId} color={color} />
      </Defs>
      <Circle
        cx={radius}
        cy={radius}
        r={radius - 0.4}
        fill={`url(#${gradientId})`}
        stroke={BOARD_COLORS.stoneOutline}
        strokeOpacity={0.6}
        strokeWidth={0.8}
      />
    </Svg>
  );
});
