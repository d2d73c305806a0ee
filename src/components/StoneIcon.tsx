import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Color } from '../go/types';
import { BOARD_COLORS } from './theme';

interface StoneIconProps {
  color: Color;
  size: number;
}

/**
 * A single stone, outlined so that both colours are visible in both themes. An inset shadow shades
 * it, because one view is cheaper to mount than an Svg with a gradient.
 */
export function StoneIcon({ color, size }: StoneIconProps): ReactElement {
  const { highlight, edge } = BOARD_COLORS.stoneShading[color];
  const spread = color === 'B' ? size * 0.2 : 0;
  const shading = `inset ${-size * 0.13}px ${-size * 0.17}px ${size * 0.36}px ${spread}px ${edge}`;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: highlight,
        boxShadow: `${shading}, 0 0 0 0.7px ${BOARD_COLORS.stoneOutline}99`,
      }}
    />
  );
}
