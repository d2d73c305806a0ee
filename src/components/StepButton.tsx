import { memo, useEffect, useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { ChevronLeftIcon, ChevronRightIcon } from './icons';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  offset: -1 | 1;
  isDisabled: boolean;
  /** Must be referentially stable, because a new function restarts the repeat timer. */
  onStep: (offset: number) => void;
}

/** Step back or Step forward. It repeats while it is held. */
export const StepButton = memo(function StepButton({
  offset,
  isDisabled,
  onStep,
  ...buttonProps
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => onStep(offset), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, offset, onStep]);

  function handleLongPress(): void {
    onStep(offset);
    setIsHeld(true);
  }

  return (
    <Button
      label={offset < 0 ? 'Step back' : 'Step forward'}
      icon={offset < 0 ? ChevronLeftIcon : ChevronRightIcon}
      isLabelHidden
      isDisabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(offset)}
      onLongPress={handleLongPress}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  );
});
