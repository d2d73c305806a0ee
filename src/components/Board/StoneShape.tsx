import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { COLORS } from '../../go/color';
import { getPointIndex } from '../../go/point';
import type { Color, Point, Stone } from '../../go/types';
import { BOARD_COLORS } from '../theme';
import { Dots } from './Dots';
import { getLineOffset, STONE_RADIUS } from './geometry';

/** Concentric translucent discs fade outwards like a gradient, at one path for all stones. */
const SHADOW_DISCS = [
  { diameter: STONE_RADIUS * 2.14, opacity: 0.11 },
  { diameter: STONE_RADIUS * 1.94, opacity: 0.2 },
];

function StoneGradient({ id, color }: { id: string; color: Color }): ReactElement {
  const { highlight, body, bodyOffset, edge } = BOARD_COLORS.stoneShading[color];
  return (
    <RadialGradient id={id} cx="36%" cy="30%" fx="36%" fy="30%" r="75%">
      <Stop offset={0} stopColor={highlight} />
      <Stop offset={bodyOffset} stopColor={body} />
      <Stop offset={1} stopColor={edge} />
    </RadialGradient>
  );
}

/** Defines the gradients that each `StoneShape` in the same Svg refers to. */
export function StoneDefinitions({ id }: { id: string }): ReactElement {
  return (
    <Defs>
      {COLORS.map((color) => (
        <StoneGradient key={color} id={`${id}${color}`} color={color} />
      ))}
    </Defs>
  );
}

export function StoneShadows({ points }: { points: readonly Point[] }): ReactElement {
  return (
    <G transform="translate(0.8 1.3)">
      {SHADOW_DISCS.map((disc) => (
        <Dots key={disc.diameter} points={points} color={BOARD_COLORS.shadow} {...disc} />
      ))}
    </G>
  );
}

/** A circle of its own, because on a phone each `Use` emits layout events on every repaint. */
export const StoneShape = memo(function StoneShape({
  definitionsId,
  color,
  x,
  y,
}: Stone & { definitionsId: string }): ReactElement {
  return (
    <Circle
      cx={getLineOffset(x)}
      cy={getLineOffset(y)}
      r={STONE_RADIUS}
      fill={`url(#${definitionsId}${color})`}
    />
  );
});

/** A few stones with their shadows. The board itself uses `StoneLayer`. */
export function Stones({ stones }: { stones: readonly Stone[] }): ReactElement {
  const definitionsId = useId();
  return (
    <>
      <StoneDefinitions id={definitionsId} />
      <StoneShadows points={stones} />
      {stones.map((stone) => (
        <StoneShape key={getPointIndex(stone)} definitionsId={definitionsId} {...stone} />
      ))}
    </>
  );
}
