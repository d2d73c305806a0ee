import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { formatPoint } from '../../go/point';
import { listStones, type BoardPosition } from '../../go/position';
import type { Color, Point } from '../../go/types';
import { ControlText } from '../AppText';
import { StoneIcon } from '../StoneIcon';
import { BOARD_COLORS, RADIUS, SPACING, useColors } from '../theme';
import {
  CELL_SIZE,
  getLineOffset,
  getMagnifierCenter,
  MAGNIFIER_RADIUS,
  STONE_RADIUS,
} from './geometry';
import { BoardSurface } from './GridLayer';
import { Stones } from './StoneShape';

const ZOOM = 1.7;
const VISIBLE_RADIUS = MAGNIFIER_RADIUS / ZOOM;
const VISIBLE_STONE_DISTANCE = (VISIBLE_RADIUS + STONE_RADIUS) / CELL_SIZE;

export interface MagnifierProps {
  point: Point;
  position: BoardPosition;
  color: Color | null;
  /** Pixels per view unit. */
  scale: number;
}

export function Magnifier({ point, position, color, scale }: MagnifierProps): ReactElement {
  const colors = useColors();
  const center = getMagnifierCenter(point);
  const diameter = MAGNIFIER_RADIUS * 2 * scale;
  const transform = [
    { translateX: (center.x - MAGNIFIER_RADIUS) * scale },
    { translateY: (center.y - MAGNIFIER_RADIUS) * scale },
  ];
  const viewBox = [
    getLineOffset(point.x) - VISIBLE_RADIUS,
    getLineOffset(point.y) - VISIBLE_RADIUS,
    VISIBLE_RADIUS * 2,
    VISIBLE_RADIUS * 2,
  ].join(' ');
  const visibleStones = listStones(position).filter(
    ({ x, y }) => Math.hypot(x - point.x, y - point.y) < VISIBLE_STONE_DISTANCE,
  );

  return (
    <View style={[styles.magnifier, { width: diameter, height: diameter, transform }]}>
      <View style={[styles.lens, { backgroundColor: colors.background }]}>
        <Svg width={diameter} height={diameter} viewBox={viewBox} style={StyleSheet.absoluteFill}>
          <BoardSurface />
          <Stones stones={visibleStones} />
        </Svg>
        <View style={[styles.crosshair, styles.verticalLine]} />
        <View style={[styles.crosshair, styles.horizontalLine]} />
        {color !== null && (
          <View style={styles.stone}>
            <StoneIcon color={color} size={STONE_RADIUS * 2 * ZOOM * scale} />
          </View>
        )}
      </View>
      <View style={[styles.lens, styles.rim]} />
      <View style={styles.label}>
        <ControlText variant="controlStrong" style={styles.labelText}>
          {formatPoint(point)}
        </ControlText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    borderRadius: '50%',
    boxShadow: '0 4px 12px #3A240673',
  },
  lens: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    overflow: 'hidden',
  },
  rim: { borderWidth: 3, borderColor: BOARD_COLORS.stone.W },
  crosshair: { position: 'absolute', backgroundColor: BOARD_COLORS.selection, opacity: 0.85 },
  verticalLine: { width: 2, height: '100%' },
  horizontalLine: { width: '100%', height: 2 },
  stone: { opacity: 0.9 },
  label: {
    marginTop: -14,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: BOARD_COLORS.selection,
  },
  labelText: { color: BOARD_COLORS.stone.W },
});
