import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { listStones, type BoardPosition } from '../../go/position';
import { BoardInput, type BoardInputOptions } from './BoardInput';
import { VIEW_SIZE } from './geometry';
import { GridLayer } from './GridLayer';
import { MarkerLayer } from './MarkerLayer';
import type { BoardMarker, TerritoryMarks } from './markers';
import { MoveAnimation } from './MoveAnimation';
import { StoneLayer } from './StoneLayer';

function describePosition(position: BoardPosition): string {
  const stones = listStones(position);
  if (stones.length === 0) return 'Go board, empty';
  const blackCount = stones.filter(({ color }) => color === 'B').length;
  return `Go board, ${blackCount} black and ${stones.length - blackCount} white stones`;
}

export interface BoardContent {
  position: BoardPosition;
  markers: readonly BoardMarker[];
  territory?: TerritoryMarks;
}

interface BoardProps extends BoardContent {
  size: number;
  /** Without it the board is read-only. */
  input?: BoardInputOptions;
}

export function Board({ size, position, markers, territory, input }: BoardProps): ReactElement {
  const description = describePosition(position);
  const isInset = size < useSafeAreaFrame().width;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      // Without a handler, VoiceOver's double tap would press the centre of the board.
      onAccessibilityTap={() => AccessibilityInfo.announceForAccessibility(description)}
      style={[styles.board, isInset && styles.insetBoard, { width: size, height: size }]}
    >
      <GridLayer />
      <StoneLayer position={position} />
      <MoveAnimation position={position} scale={size / VIEW_SIZE} />
      <MarkerLayer markers={markers} territory={territory} />
      {input && <BoardInput size={size} position={position} {...input} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'center' },
  insetBoard: { borderRadius: 6, overflow: 'hidden' },
});
