import { memo, useCallback, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { CheckIcon } from '../../../components/icons';
import { FILL, Row } from '../../../components/Row';
import { StepButton } from '../../../components/StepButton';
import { useEditorDispatch } from '../../../store/StoreProvider';
import { COMPACT_WIDTHS } from '../controlsLayout';

const REGULAR_CONFIRM_WIDTH = { width: '57%' } as const;

interface CorrectionButtonsProps {
  canStepBack: boolean;
  canStepForward: boolean;
  canConfirm: boolean;
  isCompact: boolean;
}

export const CorrectionButtons = memo(function CorrectionButtons({
  canStepBack,
  canStepForward,
  canConfirm,
  isCompact,
}: CorrectionButtonsProps): ReactElement {
  const dispatch = useEditorDispatch();
  const stepCursor = useCallback(
    (offset: number) => dispatch({ type: 'stepCursor', offset }),
    [dispatch],
  );

  const stepButtons = (
    <>
      <StepButton offset={-1} isDisabled={!canStepBack} onStep={stepCursor} style={FILL} />
      <StepButton offset={1} isDisabled={!canStepForward} onStep={stepCursor} style={FILL} />
    </>
  );
  const cancelButton = (
    <Button
      label="Cancel"
      onPress={() => dispatch({ type: 'cancelCorrection' })}
      style={isCompact ? COMPACT_WIDTHS.correctionExit : FILL}
    />
  );
  const confirmButton = (
    <Button
      label="Confirm"
      variant="accent"
      icon={isCompact ? undefined : CheckIcon}
      isDisabled={!canConfirm}
      onPress={() => dispatch({ type: 'confirmCorrection' })}
      style={isCompact ? COMPACT_WIDTHS.correctionExit : REGULAR_CONFIRM_WIDTH}
    />
  );

  if (isCompact) {
    return (
      <Row>
        {cancelButton}
        {stepButtons}
        {confirmButton}
      </Row>
    );
  }
  return (
    <>
      <Row>{stepButtons}</Row>
      <Row>
        {cancelButton}
        {confirmButton}
      </Row>
    </>
  );
});
