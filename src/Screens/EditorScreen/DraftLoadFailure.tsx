import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LibraryIcon, RefreshCwIcon } from '../../components/icons';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Screen } from '../../components/Screen';
import type { DraftLoadError } from '../../store/editor/draftStorage';
import { DRAFT_LOAD_MESSAGES } from '../../store/messages/recordMessages';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';

interface DraftLoadFailureProps {
  error: DraftLoadError;
  onOpenStorage: () => void;
}

export function DraftLoadFailure({ error, onOpenStorage }: DraftLoadFailureProps): ReactElement {
  const dispatch = useEditorDispatch();
  const loadDraft = useEditorStore((state) => state.loadDraft);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Screen>
      <EmptyState {...DRAFT_LOAD_MESSAGES[error]}>
        <Button label="Retry" variant="primary" icon={RefreshCwIcon} onPress={loadDraft} />
        {error !== 'unsupportedSchema' && (
          <>
            <Button label="Storage" icon={LibraryIcon} onPress={onOpenStorage} />
            <Button label="Start a new game" variant="link" onPress={() => setIsDialogOpen(true)} />
          </>
        )}
      </EmptyState>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Start a new game?"
        message="The game that could not be opened will be replaced. Your saved records are kept."
        confirmLabel="Start new game"
        isDestructive
        onConfirm={() => dispatch({ type: 'resetGame' })}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
