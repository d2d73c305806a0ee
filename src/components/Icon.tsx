import { memo, type ReactElement } from 'react';

import type { LucideIcon } from './icons';
import { ICON_SIZE, useColors, type ColorToken } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

const FIXED_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({
  icon: Shape,
  color = 'text',
  size = ICON_SIZE,
}: IconProps): ReactElement {
  return <Shape size={size} color={useColors()[color]} style={FIXED_SIZE} />;
});
