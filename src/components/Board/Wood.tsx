import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BOARD_COLORS } from '../theme';

interface WoodProps {
  size: number;
  cornerRadius?: number;
}

export function Wood({ size, cornerRadius = 0 }: WoodProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          {BOARD_COLORS.wood.map((color, index) => (
            <Stop key={color} offset={index / 2} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={size} height={size} rx={cornerRadius} fill={`url(#${gradientId})`} />
    </>
  );
}
