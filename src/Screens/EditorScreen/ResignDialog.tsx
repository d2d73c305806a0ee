import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import type { OverlayState } from '../../components/overlay/Overlay';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { COLORS, formatColor, getOpponent } from '../../go/color';
import type { Color } from '../../go/types';
import { getBoardView } from '../../store/editor/boardView';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';

const COLOR_SEGMENTS = COLORS.map((color) => ({
  value: color,
  label: `${formatColor(color)} resigns`,
}));

export function ResignDialog({ isOpen, onClose }: OverlayState): ReactElement {
  const dispatch = useEditorDispatch();
  const colorToPlay = useEditorStore(
    ({ draft }) => getBoardView(draft.game, draft.mode).colorToPlay,
  );
  const [chosenColor, setChosenColor] = useState<Color | null>(null);
  const color = chosenColor ?? colorToPlay;

  function closeDialog(): void {
    setChosenColor(null);
    onClose();
  }

  function handleConfirm(): void {
    closeDialog();
    dispatch({ type: 'resign', color });
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={`Resign as ${formatColor(color)}?`}
      message={`The game ends as a win for ${formatColor(getOpponent(color))}.`}
      confirmLabel="Resign"
      onConfirm={handleConfirm}
      onCancel={closeDialog}
    >
      <Row>
        <SegmentedControl
          label="Who resigns"
          segments={COLOR_SEGMENTS}
          selectedValue={color}
          onChange={setChosenColor}
        />
      </Row>
    </ConfirmDialog>
  );
}
