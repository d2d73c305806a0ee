import type { ReactElement } from 'react';

import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import type { GameRecord } from '../go/record';
import { useRecordListStore, useToast } from '../store/StoreProvider';

interface DeleteRecordDialogProps {
  /** Null closes the dialog. */
  record: Pick<GameRecord, 'id' | 'name'> | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRecordDialog({
  record,
  onClose,
  onDeleted,
}: DeleteRecordDialogProps): ReactElement {
  const deleteRecord = useRecordListStore((state) => state.deleteRecord);
  const { showSuccess, showError } = useToast();

  async function handleConfirm(): Promise<void> {
    if (record === null) return;
    onClose();
    try {
      await deleteRecord(record.id);
    } catch {
      showError('Could not delete, try again');
      return;
    }
    showSuccess(`Deleted “${record.name}”`);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isOpen={record !== null}
      title="Delete this record?"
      message={`“${record?.name}” will be removed from this device. This cannot be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
