import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../components/theme';
import { getGameResult, isResigned } from '../../store/editor/game';
import { useEditorStore } from '../../store/StoreProvider';
import { ResignationBanner, TallyBanner } from './ResultBanners';
import { StatusLine } from './StatusLine';

/** The space between the board and the mode bar: a result banner, or else the status line. */
export function StatusArea({ isCompact }: { isCompact: boolean }): ReactElement {
  const { game, mode } = useEditorStore((state) => state.draft);
  const hasAutosaveFailed = useEditorStore((state) => state.hasAutosaveFailed);
  const isTallied = mode.kind === 'scoring' && mode.isTallied;
  const resignationResult = isResigned(game) ? getGameResult(game) : null;
  const hasBanner = isTallied || resignationResult !== null;

  return (
    <View style={styles.area}>
      {(!hasBanner || hasAutosaveFailed) && <StatusLine />}
      {hasBanner && (
        <View style={[styles.banner, isCompact && styles.compactBanner]}>
          {isTallied && <TallyBanner game={game} mode={mode} isCompact={isCompact} />}
          {resignationResult !== null && <ResignationBanner result={resignationResult} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  banner: { marginTop: 'auto', paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  compactBanner: { paddingBottom: 6 },
});
