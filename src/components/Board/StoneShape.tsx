import { Fragment, memo, type ReactElement } from 'react';
import { Circle, Defs, G, RadialGradient, Stop, Use } from 'react-native-svg';

import { COLORS } from '../../go/color';
import type { Color } from '../../go/types';
import { BOARD_COLORS } from '../theme';
import { STONE_RADIUS } from './geometry';

const GRADIENT_STOPS = {
  B: [
    { offset: 0, stopColor: '#63676E' },
    { offset: 0.35, stopColor: '#27292D' },
    { offset: 1, stopColor: '#08090A' },
  ],
  W: [
    { offset: 0, stopColor: '#FFFFFF' },
    { offset: 0.55, stopColor: '#F3F0E9' },
    { offset: 1, stopColor: '#C9C3B6' },
  ],
};

export function StoneGradient({ id, color }: { id: string; color: Color }): ReactElement {
  return (
    <RadialGradient id={id} cx="36%" cy="30%" fx="36%" fy="30%" r="75%">
      {GRADIENT_STOPS[color].map((stop) => (
        <Stop key={stop.offset} {...stop} />
      ))}
    </RadialGradient>
  );
}

/** Defines a shaded stone of each colour, with its shadow, for `StoneShape` in the same Svg. */
export const StoneDefinitions = memo(function StoneDefinitions({
  id,
}: {
  id: string;
}): ReactElement {
  return (
    <Defs>
      <RadialGradient id={`${id}shadow`}>
        <Stop offset={0.7} stopColor={BOARD_COLORS.shadow} stopOpacity={0.45} />
        <Stop offset={1} stopColor={BOARD_COLORS.shadow} stopOpacity={0} />
      </RadialGradient>
      {COLORS.map((color) => (
        <Fragment key={color}>
          <StoneGradient id={`${id}gradient${color}`} color={color} />
          <G id={`${id}stone${color}`}>
            <Circle cx={0.8} cy={1.3} r={STONE_RADIUS * 1.12} fill={`url(#${id}shadow)`} />
            <Circle r={STONE_RADIUS} fill={`url(#${id}gradient${color})`} />
          </G>
        </Fragment>
      ))}
    </Defs>
  );
});

interface StoneShapeProps {
  definitionsId: string;
  color: Color;
  centerX: number;
  centerY: number;
}

export const StoneShape = memo(function StoneShape({
  definitionsId,
  color,
  centerX,
  centerY,
}: StoneShapeProps): ReactElement {
  return <Use href={`#${definitionsId}stone${color}`} x={centerX} y={centerY} />;
});
