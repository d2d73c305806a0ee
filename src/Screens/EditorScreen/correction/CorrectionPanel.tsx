import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canConfirmCorrection } from '../../../store/editor/correction';
import { useEditorStore } from '../../../store/StoreProvider';
import { CorrectionButtons } from './CorrectionButtons';
import { CorrectionHeader } from './CorrectionHeader';
import { Timeline } from './Timeline';

export function CorrectionPanel({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { game, mode } = useEditorStore((state) => state.draft);
  if (mode.kind !== 'correction') return null;

  const { pendingMoves, cursor } = mode;
  const canSeek = mode.pointRequest === null;

  return (
    <>
      <CorrectionHeader game={game} mode={mode} isCompact={isCompact} />
      <View style={isCompact ? styles.compactRows : styles.rows}>
        <Timeline moves={pendingMoves} cursor={cursor} />
        <CorrectionButtons
          canStepBack={canSeek && cursor > 0}
          canStepForward={canSeek && cursor < pendingMoves.length}
          canConfirm={canConfirmCorrection(game, mode)}
          isCompact={isCompact}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 10 }, compactRows: { gap: 6 } });
