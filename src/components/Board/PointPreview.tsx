import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoneIcon } from '../StoneIcon';
import { BOARD_COLORS } from '../theme';
import { getLineOffset, getStoneFrame, GRID_END, GRID_START, STONE_RADIUS } from './geometry';
import { Magnifier, type MagnifierProps } from './Magnifier';

const LINE_WIDTH = 1.5;

/** The crosshair of a touch, joined by a preview stone and the magnifier on a hold or a drag. */
export function PointPreview({
  isMagnified,
  ...magnifierProps
}: MagnifierProps & { isMagnified: boolean }): ReactElement {
  const { point, color, scale } = magnifierProps;
  const lineStart = GRID_START * scale;
  const lineLength = (GRID_END - GRID_START) * scale;
  const translateX = getLineOffset(point.x) * scale - LINE_WIDTH / 2;
  const translateY = getLineOffset(point.y) * scale - LINE_WIDTH / 2;

  return (
    <>
      <View
        style={[styles.column, { top: lineStart, height: lineLength, transform: [{ translateX }] }]}
      />
      <View
        style={[styles.row, { left: lineStart, width: lineLength, transform: [{ translateY }] }]}
      />
      {isMagnified && color !== null && (
        <View style={[getStoneFrame(point, scale), styles.stone]}>
          <StoneIcon color={color} size={STONE_RADIUS * 2 * scale} />
        </View>
      )}
      {isMagnified && <Magnifier {...magnifierProps} />}
    </>
  );
}

const LINE_STYLE = { position: 'absolute', backgroundColor: BOARD_COLORS.selection } as const;

const styles = StyleSheet.create({
  column: { ...LINE_STYLE, left: 0, width: LINE_WIDTH },
  row: { ...LINE_STYLE, top: 0, height: LINE_WIDTH },
  stone: { opacity: 0.85 },
});
