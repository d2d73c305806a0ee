import { memo, type ReactElement } from 'react';
import { Circle, Path, Text, type CircleProps } from 'react-native-svg';

import { getOpponent } from '../../go/color';
import { getPointIndex } from '../../go/point';
import { BOARD_COLORS, FONTS } from '../theme';
import { FlatStones } from './FlatStones';
import { getLineOffset, STONE_RADIUS } from './geometry';
import { Layer } from './Layer';
import type { BoardMarker, NumberMarker, TerritoryMarks } from './markers';

/** Indexed by digit count minus one. */
const NUMBER_FONT_SIZES = [11, 10, 8.2, 6.4];
const SOLID_TERRITORY = { diameter: STONE_RADIUS * 1.2, opacity: 0.62 };
const FAINT_TERRITORY = { diameter: STONE_RADIUS * 0.7, opacity: 0.55 };

function getDiscProps({ variant, color }: NumberMarker): CircleProps | null {
  const { correction, stone } = BOARD_COLORS;
  switch (variant) {
    case 'plain':
      return null;
    case 'ringed':
      return { r: STONE_RADIUS + 1, fill: 'none', stroke: correction, strokeWidth: 2.2 };
    case 'dashed':
      return {
        r: STONE_RADIUS - 0.4,
        fill: stone[color],
        fillOpacity: 0.58,
        stroke: correction,
        strokeWidth: 1.4,
        strokeDasharray: '3 2.17',
      };
    case 'alert':
      return { r: STONE_RADIUS + 1.6, fill: correction, stroke: stone.W, strokeWidth: 1.6 };
  }
}

function NumberShape({ marker }: { marker: NumberMarker }): ReactElement {
  const [centerX, centerY] = [getLineOffset(marker.x), getLineOffset(marker.y)];
  const fontSize = NUMBER_FONT_SIZES[String(marker.number).length - 1] ?? 6;
  const textColor = marker.variant === 'alert' ? 'W' : getOpponent(marker.color);
  const discProps = getDiscProps(marker);
  return (
    <>
      {discProps && <Circle cx={centerX} cy={centerY} {...discProps} />}
      <Text
        x={centerX}
        y={centerY + fontSize * 0.36}
        fill={BOARD_COLORS.stone[textColor]}
        fontFamily={FONTS.semiBold}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {marker.number}
      </Text>
    </>
  );
}

const MarkerShape = memo(function MarkerShape(marker: BoardMarker): ReactElement {
  const center = { cx: getLineOffset(marker.x), cy: getLineOffset(marker.y) };
  const { selection, stone } = BOARD_COLORS;
  switch (marker.kind) {
    case 'number':
      return <NumberShape marker={marker} />;
    case 'dot':
      return <Circle {...center} r={3} fill={stone[getOpponent(marker.color)]} />;
    case 'fadedStone':
      return (
        <Circle
          {...center}
          r={STONE_RADIUS - 0.6}
          fill={stone[marker.color]}
          fillOpacity={0.45}
          stroke={stone[marker.color]}
          strokeWidth={1}
        />
      );
    case 'ring':
      return (
        <Circle
          {...center}
          r={STONE_RADIUS + 2.5}
          fill="none"
          stroke={selection}
          strokeWidth={2.2}
        />
      );
    case 'cross':
      return (
        <Path
          d={`M${center.cx - 4} ${center.cy - 4}l8 8m0 -8l-8 8`}
          stroke={selection}
          strokeWidth={2}
          strokeLinecap="round"
        />
      );
  }
});

interface MarkerLayerProps {
  /** At most one marker per point. */
  markers: readonly BoardMarker[];
  territory?: TerritoryMarks;
}

export function MarkerLayer({ markers, territory }: MarkerLayerProps): ReactElement {
  return (
    <Layer>
      {markers.map((marker) => (
        <MarkerShape key={getPointIndex(marker)} {...marker} />
      ))}
      {territory && (
        <FlatStones
          stones={territory.stones}
          {...(territory.isFaint ? FAINT_TERRITORY : SOLID_TERRITORY)}
        />
      )}
    </Layer>
  );
}
