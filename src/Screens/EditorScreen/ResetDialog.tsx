import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import type { OverlayState } from '../../components/overlay/Overlay';
import { hasUnsavedChanges } from '../../store/editor/selectors';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';

const RESET_MESSAGE = 'This clears the stones, moves and captures, and starts a new record.';

export function ResetDialog({ isOpen, onClose }: OverlayState): ReactElement {
  const dispatch = useEditorDispatch();
  const isUnsaved = useEditorStore((state) => isOpen && hasUnsavedChanges(state.draft));

  function handleConfirm(): void {
    onClose();
    dispatch({ type: 'resetGame' });
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Reset the board?"
      message={isUnsaved ? `${RESET_MESSAGE} Your unsaved changes will be lost.` : RESET_MESSAGE}
      confirmLabel="Reset"
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
