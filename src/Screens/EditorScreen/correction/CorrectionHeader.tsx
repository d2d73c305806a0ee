import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { UndoIcon, WrenchIcon } from '../../../components/icons';
import { FILL } from '../../../components/Row';
import { SPACING } from '../../../components/theme';
import { canInsertMovePair, canReplaceMove } from '../../../store/editor/correction';
import type { CorrectionMode } from '../../../store/editor/draft';
import type { EditorGame } from '../../../store/editor/game';
import { WRITE_FAILED_MESSAGE } from '../../../store/messages/commonMessages';
import { getCorrectionStatus } from '../../../store/messages/correctionMessages';
import { getPreviewStatus } from '../../../store/messages/editorMessages';
import { useEditorDispatch, useEditorStore } from '../../../store/StoreProvider';
import { MoveEditSheet } from './MoveEditSheet';

/** A longer detail takes the headline's line too, so that the panel does not scroll. */
const MAX_DETAIL_LENGTHS = { regular: 88, compact: 60 };

interface HeaderButtonProps {
  mode: CorrectionMode;
  isCompact: boolean;
  onOpenSheet: () => void;
}

function HeaderButton({ mode, isCompact, onOpenSheet }: HeaderButtonProps): ReactElement | null {
  const dispatch = useEditorDispatch();
  if (mode.pointRequest !== null) {
    return (
      <Button
        label="Back"
        size="small"
        icon={UndoIcon}
        onPress={() => dispatch({ type: 'cancelPointRequest' })}
      />
    );
  }
  if (!canReplaceMove(mode) && !canInsertMovePair(mode)) return null;
  return (
    <Button
      label={mode.cursor === 0 ? 'Fix the start' : `Fix move ${mode.cursor}`}
      size="small"
      icon={isCompact ? undefined : WrenchIcon}
      onPress={onOpenSheet}
    />
  );
}

interface CorrectionHeaderProps {
  game: EditorGame;
  mode: CorrectionMode;
  isCompact: boolean;
}

export function CorrectionHeader({ game, mode, isCompact }: CorrectionHeaderProps): ReactElement {
  const notice = useEditorStore((state) => state.notice);
  const previewPoint = useEditorStore((state) => state.previewPoint);
  const hasAutosaveFailed = useEditorStore((state) => state.hasAutosaveFailed);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    headline,
    detail = '',
    isError,
  } = previewPoint === null
    ? getCorrectionStatus(game, mode, notice)
    : getPreviewStatus(mode, previewPoint);
  const showsWriteFailure = hasAutosaveFailed && mode.pointRequest === null;
  const fitsHeadline = detail.length <= MAX_DETAIL_LENGTHS[isCompact ? 'compact' : 'regular'];

  return (
    <View style={styles.header}>
      <View style={FILL}>
        {(showsWriteFailure || fitsHeadline) && (
          <PanelText variant="labelStrong" color="accent">
            {showsWriteFailure ? WRITE_FAILED_MESSAGE : headline}
          </PanelText>
        )}
        <PanelText variant="caption" color={isError || !fitsHeadline ? 'text' : 'textMuted'}>
          {detail}
        </PanelText>
      </View>
      <HeaderButton mode={mode} isCompact={isCompact} onOpenSheet={() => setIsSheetOpen(true)} />
      <MoveEditSheet mode={mode} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
