import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CircleAlertIcon, RefreshCwIcon } from './icons';

interface ReadFailureProps {
  title: string;
  onRetry: () => void;
}

export function ReadFailure({ title, onRetry }: ReadFailureProps): ReactElement {
  return (
    <EmptyState icon={CircleAlertIcon} title={title} description="Nothing was changed or deleted.">
      <Button label="Retry" icon={RefreshCwIcon} onPress={onRetry} />
    </EmptyState>
  );
}
