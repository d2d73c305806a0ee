import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '../../components/AppText';
import { StoneIcon } from '../../components/StoneIcon';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../components/theme';
import { countMoves, formatMoveTarget } from '../../go/move';
import { formatMoveAnnouncement } from '../../store/messages/commonMessages';
import { useReplayStore } from '../../store/replay/ReplayStoreProvider';

export interface MoveSliderProps {
  onSlidingChange: (isSliding: boolean) => void;
}

/** The slider, and beside it the displayed move as text. */
export function MoveSlider({ onSlidingChange }: MoveSliderProps): ReactElement {
  const colors = useColors();
  const moves = useReplayStore((state) => state.savedRecord.moves);
  const cursor = useReplayStore((state) => state.cursor);
  const seekCursor = useReplayStore((state) => state.seekCursor);
  const moveCount = countMoves(moves);
  const move = moves[cursor - 1];

  return (
    <View
      style={styles.row}
      onTouchStart={() => onSlidingChange(true)}
      onTouchEnd={() => onSlidingChange(false)}
      onTouchCancel={() => onSlidingChange(false)}
    >
      <Slider
        accessibilityLabel="Move slider"
        minimumValue={0}
        maximumValue={Math.max(moveCount, 1)}
        step={1}
        value={cursor}
        disabled={moveCount === 0}
        tapToSeek
        onValueChange={seekCursor}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        thumbSize={24}
        style={styles.slider}
      />
      <View accessible aria-label={formatMoveAnnouncement(move, cursor)} style={styles.move}>
        {move && <StoneIcon color={move.color} size={16} />}
        <ControlText variant="controlStrong" color={move ? 'text' : 'textMuted'} isTabular>
          {move ? formatMoveTarget(move) : 'Start'}
        </ControlText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs, gap: SPACING.md },
  // The library styles a wrapper; as a row, it stretches Android's thin native view to this height.
  slider: { flex: 1, flexDirection: 'row', height: MIN_TOUCH_SIZE, marginLeft: SPACING.sm },
  move: { flexDirection: 'row', alignItems: 'center', gap: 6, width: 64 },
});
