import { useState, type ReactElement } from 'react';

import { CopyIcon, ShareIcon, SquarePenIcon } from '../../components/icons';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { ToolBar, ToolButton } from '../../components/ToolBar';
import { hasUnsavedChanges } from '../../store/editor/selectors';
import { useReplayStore } from '../../store/replay/ReplayStoreProvider';
import { useEditorStore } from '../../store/StoreProvider';
import { useAppNavigation } from '../routes';

export function RecordTools(): ReactElement {
  const navigation = useAppNavigation();
  const loadIntoEditor = useReplayStore((state) => state.loadIntoEditor);
  const copyRecord = useReplayStore((state) => state.copyRecord);
  const exportRecord = useReplayStore((state) => state.exportRecord);
  // A draft that failed to load may hold unsaved work too.
  const needsConfirmation = useEditorStore(
    (state) => state.loadStatus !== 'ready' || hasUnsavedChanges(state.draft),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function openEditor(): Promise<void> {
    setIsDialogOpen(false);
    if (await loadIntoEditor()) navigation.popTo('Editor');
  }

  return (
    <ToolBar>
      <ToolButton
        label="Edit in editor"
        icon={SquarePenIcon}
        onPress={needsConfirmation ? () => setIsDialogOpen(true) : openEditor}
      />
      <ToolButton label="Copy" icon={CopyIcon} onPress={copyRecord} />
      <ToolButton label="Export" icon={ShareIcon} onPress={exportRecord} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Replace unsaved game?"
        message="The editor has unsaved changes. They will be lost if you open this record there."
        confirmLabel="Replace"
        isDestructive
        onConfirm={openEditor}
        onCancel={() => setIsDialogOpen(false)}
      />
    </ToolBar>
  );
}
