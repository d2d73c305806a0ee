import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ChevronFirstIcon, ChevronLastIcon } from '../../components/icons';
import { FILL, Row } from '../../components/Row';
import { StepButton } from '../../components/StepButton';
import { countMoves } from '../../go/move';
import { useReplayStore } from '../../store/replay/ReplayStoreProvider';
import { MoveSlider, type MoveSliderProps } from './MoveSlider';

export function ReplayControls(sliderProps: MoveSliderProps): ReactElement {
  const moveCount = useReplayStore((state) => countMoves(state.savedRecord.moves));
  const isAtStart = useReplayStore((state) => state.cursor === 0);
  const isAtEnd = useReplayStore((state) => state.cursor === moveCount);
  const seekCursor = useReplayStore((state) => state.seekCursor);
  const stepCursor = useReplayStore((state) => state.stepCursor);

  return (
    <View>
      <MoveSlider {...sliderProps} />
      <Row>
        <Button
          label="First move"
          icon={ChevronFirstIcon}
          isLabelHidden
          isDisabled={isAtStart}
          onPress={() => seekCursor(0)}
          style={styles.jumpButton}
        />
        <StepButton offset={-1} isDisabled={isAtStart} onStep={stepCursor} style={FILL} />
        <StepButton
          offset={1}
          variant="primary"
          isDisabled={isAtEnd}
          onStep={stepCursor}
          style={FILL}
        />
        <Button
          label="Last move"
          icon={ChevronLastIcon}
          isLabelHidden
          isDisabled={isAtEnd}
          onPress={() => seekCursor(moveCount)}
          style={styles.jumpButton}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ jumpButton: { width: 64 } });
