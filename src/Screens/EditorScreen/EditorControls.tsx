import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CONTENT_COLUMN, createThemedStyles, SPACING } from '../../components/theme';
import { useBottomPadding } from '../../components/useBottomPadding';
import { useEditorStore } from '../../store/StoreProvider';
import { BackButtonHandler } from './BackButtonHandler';
import { CorrectionPanel } from './correction/CorrectionPanel';
import { MatchControls } from './MatchControls';
import { ModeBar } from './ModeBar';
import { PlacementConflictDialog } from './PlacementConflictDialog';
import { PlacementControls } from './PlacementControls';
import { ResetDialog } from './ResetDialog';
import { ScoringControls } from './ScoringControls';
import { StatusArea } from './StatusArea';

/** Everything below the board. It scrolls only when large system text makes it overflow. */
export function EditorControls({ isCompact }: { isCompact: boolean }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const mode = useEditorStore((state) => state.draft.mode);
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);
  const openResetDialog = useCallback(() => setIsResetDialogOpen(true), []);
  const controlsProps = { isCompact, onReset: openResetDialog };

  return (
    <View style={[styles.panel, mode.kind === 'correction' && styles.correctionPanel]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {mode.kind === 'correction' ? (
          <CorrectionPanel mode={mode} isCompact={isCompact} />
        ) : (
          <>
            <StatusArea isCompact={isCompact} />
            <View style={{ gap: isCompact ? SPACING.sm : SPACING.md }}>
              <ModeBar />
              {mode.kind === 'playing' && <MatchControls {...controlsProps} />}
              {mode.kind === 'placement' && (
                <PlacementControls option={mode.option} {...controlsProps} />
              )}
              {mode.kind === 'scoring' && <ScoringControls {...controlsProps} />}
            </View>
          </>
        )}
      </ScrollView>
      <ResetDialog isOpen={isResetDialogOpen} onClose={() => setIsResetDialogOpen(false)} />
      <PlacementConflictDialog />
      <BackButtonHandler />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1 },
  correctionPanel: {
    backgroundColor: colors.accentMuted,
    borderTopWidth: 3,
    borderTopColor: colors.accent,
  },
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
}));
