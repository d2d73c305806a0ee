import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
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

interface HeaderButtonProps {
  mode: CorrectionMode;
  onOpenSheet: () => void;
}

function HeaderButton({ mode, onOpenSheet }: HeaderButtonProps): ReactElement | null {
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
  if (canReplaceMove(mode)) {
    return (
      <Button
        label={`Fix move ${mode.cursor}`}
        size="small"
        icon={WrenchIcon}
        onPress={onOpenSheet}
      />
    );
  }
  if (canInsertMovePair(mode)) {
    return <Button label="Fix the start" size="small" icon={WrenchIcon} onPress={onOpenSheet} />;
  }
  return null;
}

interface CorrectionHeaderProps {
  game: EditorGame;
  mode: CorrectionMode;
}

export function CorrectionHeader({ game, mode }: CorrectionHeaderProps): ReactElement {
  const notice = useEditorStore((state) => state.notice);
  const previewPoint = useEditorStore((state) => state.previewPoint);
  const hasAutosaveFailed = useEditorStore((state) => state.hasAutosaveFailed);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { headline, detail, isError } =
    previewPoint === null
      ? getCorrectionStatus(game, mode, notice)
      : getPreviewStatus(mode, previewPoint);

  return (
    <View style={styles.header}>
      <View style={FILL}>
        <AppText variant="labelStrong" color="accent">
          {hasAutosaveFailed && mode.pointRequest === null ? WRITE_FAILED_MESSAGE : headline}
        </AppText>
        <AppText variant="caption" color={isError ? 'text' : 'textMuted'}>
          {detail}
        </AppText>
      </View>
      <HeaderButton mode={mode} onOpenSheet={() => setIsSheetOpen(true)} />
      <MoveEditSheet mode={mode} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
