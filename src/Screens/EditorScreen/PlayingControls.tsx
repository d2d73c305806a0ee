import { Fragment, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import {
  CalculatorIcon,
  FlagIcon,
  PencilLineIcon,
  RotateCcwIcon,
  SkipForwardIcon,
} from '../../components/icons';
import { FILL, Row } from '../../components/Row';
import { ToolBar, ToolButton } from '../../components/ToolBar';
import { canEditFinalPosition, isResigned } from '../../store/editor/game';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';
import { COMPACT_WIDTHS, type ModeControlsProps } from './controlsLayout';
import { ResignDialog } from './ResignDialog';

export function PlayingControls({ isCompact, onReset }: ModeControlsProps): ReactElement {
  const dispatch = useEditorDispatch();
  const hasMoves = useEditorStore((state) => state.draft.game.moves.length > 0);
  const isReadOnly = useEditorStore((state) => isResigned(state.draft.game));
  const canScore = useEditorStore((state) => canEditFinalPosition(state.draft.game));
  const [isResignDialogOpen, setIsResignDialogOpen] = useState(false);
  const Container = isCompact ? Row : Fragment;

  return (
    <Container>
      <ToolBar isCompact={isCompact} style={isCompact && COMPACT_WIDTHS.playingTools}>
        <ToolButton label="Reset" icon={RotateCcwIcon} onPress={onReset} />
        <ToolButton
          label="Resign"
          icon={FlagIcon}
          isDisabled={isReadOnly}
          onPress={() => setIsResignDialogOpen(true)}
        />
        <ToolButton
          label="Score"
          icon={CalculatorIcon}
          isDisabled={!canScore}
          onPress={() => dispatch({ type: 'startScoring' })}
        />
        <ToolButton
          label="Pass"
          icon={SkipForwardIcon}
          isDisabled={isReadOnly}
          onPress={() => dispatch({ type: 'pass' })}
        />
      </ToolBar>
      <Button
        label="Correct"
        variant="accentTinted"
        icon={isCompact ? undefined : PencilLineIcon}
        isDisabled={!hasMoves}
        onPress={() => dispatch({ type: 'startCorrection' })}
        style={isCompact && FILL}
      />
      <ResignDialog isOpen={isResignDialogOpen} onClose={() => setIsResignDialogOpen(false)} />
    </Container>
  );
}
