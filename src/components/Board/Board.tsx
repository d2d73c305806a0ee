import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { listStones, type BoardPosition } from '../../go/position';
import type { Stone } from '../../go/types';
import { BoardInput, type BoardInputOptions } from './BoardInput';
import { VIEW_SIZE } from './geometry';
import { GridLayer } from './GridLayer';
import { Layer } from './Layer';
import { MarkerLayer } from './MarkerLayer';
import type { BoardMarker, TerritoryMarks } from './markers';
import { MoveAnimation } from './MoveAnimation';
import { Stones } from './Stones';

const StoneLayer = memo(function StoneLayer({
  stones,
}: {
  stones: readonly Stone[];
}): ReactElement {
  return (
    <Layer>
      <Stones stones={stones} />
    </Layer>
  );
});

function describeStones(stones: readonly Stone[]): string {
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
  const stones = useMemo(() => listStones(position), [position]);
  const isInset = size < useSafeAreaFrame().width;
  return (
    <View
      accessible
      role="img"
      aria-label={describeStones(stones)}
      style={[styles.board, isInset && styles.insetBoard, { width: size, height: size }]}
    >
      <GridLayer />
      <StoneLayer stones={stones} />
      <MoveAnimation position={position} scale={size / VIEW_SIZE} />
      <MarkerLayer markers={markers} territory={territory} />
      {input && <BoardInput size={size} stones={stones} {...input} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'center' },
  insetBoard: { borderRadius: 6, overflow: 'hidden' },
});
