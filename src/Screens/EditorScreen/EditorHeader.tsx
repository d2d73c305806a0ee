import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ControlText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LibraryIcon } from '../../components/icons';
import { FILL } from '../../components/Row';
import { ScreenHeader } from '../../components/Screen';
import type { EditorDraft } from '../../store/editor/draft';
import { hasUnsavedChanges } from '../../store/editor/selectors';
import { useEditorStore } from '../../store/StoreProvider';

/** A longer name uses the smaller title style, so that more of it fits. */
const LARGE_TITLE_MAX_LENGTH = 14;

function getSaveStateLabel(draft: EditorDraft): string {
  if (hasUnsavedChanges(draft)) return 'Unsaved changes';
  return draft.sourceRecord === null ? 'New record' : 'Saved';
}

interface EditorHeaderProps {
  onOpenStorage: () => void;
  onSave: () => void;
}

export function EditorHeader({ onOpenStorage, onSave }: EditorHeaderProps): ReactElement {
  const name = useEditorStore((state) => state.draft.sourceRecord?.name ?? 'Tejun');
  const saveStateLabel = useEditorStore((state) => getSaveStateLabel(state.draft));
  const isCorrecting = useEditorStore((state) => state.draft.mode.kind === 'correction');

  return (
    <ScreenHeader>
      <View style={FILL}>
        <ControlText
          role="heading"
          variant={name.length > LARGE_TITLE_MAX_LENGTH ? 'subtitle' : 'title'}
        >
          {name}
        </ControlText>
        <ControlText variant="caption" color="textMuted">
          {saveStateLabel}
        </ControlText>
      </View>
      <Button
        label="Storage"
        size="small"
        icon={LibraryIcon}
        isDisabled={isCorrecting}
        onPress={onOpenStorage}
      />
      <Button
        label="Save"
        size="small"
        variant="primary"
        isDisabled={isCorrecting}
        onPress={onSave}
      />
    </ScreenHeader>
  );
}
