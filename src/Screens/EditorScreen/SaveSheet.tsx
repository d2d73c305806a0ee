import { useRef, useState, type ReactElement } from 'react';

import { ErrorText } from '../../components/ErrorText';
import { InfoIcon } from '../../components/icons';
import { ListCardRow, ListCard } from '../../components/ListCard';
import type { OverlayState } from '../../components/overlay/Overlay';
import { Sheet, SheetHeader } from '../../components/overlay/Sheet';
import { RecordFields } from '../../components/RecordFields';
import { Thumbnail } from '../../components/Thumbnail';
import { encodeThumbnail } from '../../go/thumbnail';
import type { SaveForm } from '../../store/editor/draft';
import { buildSavedGame, isScoringUnreviewed, type SaveTarget } from '../../store/editor/savedGame';
import { NAME_REQUIRED_MESSAGE, WRITE_FAILED_MESSAGE } from '../../store/messages/commonMessages';
import { formatDefaultName } from '../../store/messages/dateMessages';
import { formatSavedGame } from '../../store/messages/recordMessages';
import { useEditorDispatch, useEditorStore, useToast } from '../../store/StoreProvider';
import { SaveButtons } from './SaveButtons';

function SaveSheetContent({ onClose }: Pick<OverlayState, 'onClose'>): ReactElement {
  const dispatch = useEditorDispatch();
  const saveRecord = useEditorStore((state) => state.saveRecord);
  const { showSuccess } = useToast();
  // The sheet describes the draft as it was on opening, also while it closes after saving.
  const [draft] = useState(useEditorStore((state) => state.draft));
  const [thumbnail] = useState(() => encodeThumbnail(draft.game));
  const [form, setForm] = useState<SaveForm>(() => ({
    name: draft.sourceRecord?.name ?? formatDefaultName(new Date()),
    notes: draft.sourceRecord?.notes ?? '',
    ...draft.saveFormEdits,
  }));
  const [error, setError] = useState<'emptyName' | 'writeFailed' | null>(null);
  const isSubmitted = useRef(false);

  function handleChange(edits: Partial<SaveForm>): void {
    setForm({ ...form, ...edits });
    setError(null);
    dispatch({ type: 'editSaveForm', edits });
  }

  async function handleSave(target: SaveTarget): Promise<void> {
    const name = form.name.trim();
    setError(name === '' ? 'emptyName' : null);
    if (name === '' || isSubmitted.current) return;

    isSubmitted.current = true;
    try {
      await saveRecord({ name, notes: form.notes }, target);
    } catch {
      isSubmitted.current = false;
      setError('writeFailed');
      return;
    }
    onClose();
    showSuccess(`Saved “${name}”`);
  }

  return (
    <>
      <SheetHeader
        title="Save record"
        description={formatSavedGame(buildSavedGame(draft, 'overwrite'))}
        image={<Thumbnail value={thumbnail} />}
      />
      {isScoringUnreviewed(draft) && (
        <ListCard>
          <ListCardRow
            icon={InfoIcon}
            tone="primary"
            title="No dead stones are marked"
            description="Go back and mark them"
            onPress={onClose}
          />
        </ListCard>
      )}
      <RecordFields
        {...form}
        nameError={error === 'emptyName' ? NAME_REQUIRED_MESSAGE : undefined}
        isNameSuggested={draft.sourceRecord === null}
        isInSheet
        onChange={handleChange}
      />
      {error === 'writeFailed' && <ErrorText text={WRITE_FAILED_MESSAGE} />}
      <SaveButtons draft={draft} onSave={handleSave} />
    </>
  );
}

export function SaveSheet({ isOpen, onClose }: OverlayState): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SaveSheetContent onClose={onClose} />
    </Sheet>
  );
}
