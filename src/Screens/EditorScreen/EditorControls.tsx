import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { CONTENT_COLUMN, createThemedStyles, SPACING } from '../../components/theme';
import { useBottomPadding } from '../../components/useBottomPadding';
import { useEditorStore } from '../../store/StoreProvider';
import { BackButtonHandler } from './BackButtonHandler';
import { CorrectionPanel } from './correction/CorrectionPanel';
import { PlayingControls } from './PlayingControls';
import { ModeBar } from './ModeBar';
import { PlacementConflictDialog } from './PlacementConflictDialog';
import { PlacementControls } from './PlacementControls';
import { ResetDialog } from './ResetDialog';
import { ScoringControls } from './ScoringControls';
import { StatusArea } from './StatusArea';

/** Everything below the board. It scrolls only when large system text makes it overflow. */
export const EditorControls = memo(function EditorControls({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const modeKind = useEditorStore((state) => state.draft.mode.kind);
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);
  const controlsProps = { isCompact, onReset: (): void => setIsResetDialogOpen(true) };

  return (
    <View style={[styles.panel, modeKind === 'correction' && styles.correctionPanel]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {modeKind === 'correction' ? (
          <CorrectionPanel isCompact={isCompact} />
        ) : (
          <>
            <StatusArea isCompact={isCompact} />
            <View style={{ gap: isCompact ? SPACING.sm : SPACING.md }}>
              <ModeBar />
              {modeKind === 'playing' && <PlayingControls {...controlsProps} />}
              {modeKind === 'placement' && <PlacementControls {...controlsProps} />}
              {modeKind === 'scoring' && <ScoringControls {...controlsProps} />}
            </View>
          </>
        )}
      </ScrollView>
      <DoubleTapGuard key={`${modeKind}-${isFocused}`} />
      <ResetDialog isOpen={isResetDialogOpen} onClose={() => setIsResetDialogOpen(false)} />
      <PlacementConflictDialog />
      <BackButtonHandler />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1 },
  correctionPanel: {
    backgroundColor: colors.accentMuted,
    borderTopWidth: 3,
    borderTopColor: colors.accent,
  },
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
}));
