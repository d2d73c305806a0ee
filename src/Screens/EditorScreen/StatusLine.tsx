import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ChevronLastIcon, RefreshCwIcon } from '../../components/icons';
import { FILL } from '../../components/Row';
import { StatusText } from '../../components/StatusText';
import { SPACING } from '../../components/theme';
import type { EditorStore } from '../../store/editor/editorStore';
import { isCursorAtEnd } from '../../store/editor/game';
import { WRITE_FAILED_MESSAGE } from '../../store/messages/commonMessages';
import { getEditorStatus, getPreviewStatus } from '../../store/messages/editorMessages';
import { useEditorStore } from '../../store/StoreProvider';
import { UndoButton } from './UndoButton';

/** Returns the move whose stone refused the last play. */
function findOccupyingMoveNumber({ draft, notice }: EditorStore): number | null {
  if (draft.mode.kind !== 'playing' || notice?.kind !== 'refusal') return null;
  return notice.refusal.code === 'occupied' ? notice.refusal.moveNumber : null;
}

function StatusContent(): ReactElement {
  const state = useEditorStore((editorState) => editorState);
  const { draft, hasAutosaveFailed, dispatch, retryAutosave } = state;
  const status = getEditorStatus(state);
  const moveNumber = findOccupyingMoveNumber(state);
  if (moveNumber !== null) {
    return (
      <>
        <StatusText {...status} style={FILL} />
        <Button
          label={`Fix move ${moveNumber}`}
          variant="accentTinted"
          size="small"
          onPress={() => dispatch({ type: 'startReplacementAt', moveNumber })}
        />
      </>
    );
  }
  if (hasAutosaveFailed && !status.isError) {
    return (
      <>
        <StatusText headline={WRITE_FAILED_MESSAGE} isError style={FILL} />
        <Button
          label="Retry"
          variant="link"
          size="small"
          icon={RefreshCwIcon}
          onPress={retryAutosave}
        />
      </>
    );
  }
  return (
    <>
      <StatusText {...status} style={FILL} />
      {!isCursorAtEnd(draft.game) && (
        <Button
          label="Go to end"
          variant="link"
          size="small"
          icon={ChevronLastIcon}
          onPress={() => dispatch({ type: 'seekToEnd' })}
        />
      )}
    </>
  );
}

export const StatusLine = memo(function StatusLine(): ReactElement {
  const mode = useEditorStore((state) => state.draft.mode);
  const previewPoint = useEditorStore((state) => state.previewPoint);
  if (previewPoint !== null) {
    return (
      <View style={styles.line}>
        <StatusText {...getPreviewStatus(mode, previewPoint)} style={styles.preview} />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <StatusContent />
      <UndoButton />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56 },
  preview: { flex: 1, textAlign: 'center' },
});
