import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { formatPlacementConflict } from '../../store/messages/noticeMessages';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';

const PROPOSAL =
  'You can continue from this position as a new setup. That clears the moves and captures, and starts a new record. Undo brings the moves back.';

export function PlacementConflictDialog(): ReactElement {
  const dispatch = useEditorDispatch();
  const notice = useEditorStore((state) =>
    state.notice?.kind === 'placementConflict' ? state.notice : null,
  );

  function handleConfirm(): void {
    if (notice !== null) dispatch({ type: 'restartFromSetup', setup: notice.proposedSetup });
  }

  return (
    <ConfirmDialog
      isOpen={notice !== null}
      title="This rewrites the game"
      message={notice === null ? '' : `${formatPlacementConflict(notice.conflict)}\n\n${PROPOSAL}`}
      confirmLabel="Continue as new setup"
      onConfirm={handleConfirm}
      onCancel={() => dispatch({ type: 'dismissNotice' })}
    />
  );
}
