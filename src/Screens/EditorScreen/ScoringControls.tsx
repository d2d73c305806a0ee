import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { PencilLineIcon, PlayIcon, RotateCcwIcon } from '../../components/icons';
import { FILL, Row } from '../../components/Row';
import { ToolBar, ToolButton } from '../../components/ToolBar';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';
import { COMPACT_WIDTHS, type ModeControlsProps } from './controlsLayout';

export function ScoringControls({ isCompact, onReset }: ModeControlsProps): ReactElement {
  const dispatch = useEditorDispatch();
  const hasMoves = useEditorStore((state) => state.draft.game.moves.length > 0);

  return (
    <Row>
      <ToolBar isCompact={isCompact} style={isCompact ? COMPACT_WIDTHS.scoringTools : styles.tools}>
        <ToolButton label="Reset" icon={RotateCcwIcon} onPress={onReset} />
        <ToolButton
          label="Correct"
          icon={PencilLineIcon}
          color="accent"
          isDisabled={!hasMoves}
          onPress={() => dispatch({ type: 'startCorrection' })}
        />
        <ToolButton
          label="Resume"
          icon={PlayIcon}
          onPress={() => dispatch({ type: 'resumeGame' })}
        />
      </ToolBar>
      <Button
        label="Tally"
        variant="primary"
        onPress={() => dispatch({ type: 'tallyScore' })}
        style={FILL}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { width: '62%' } });
