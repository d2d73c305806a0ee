import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canConfirmCorrection, findConflict } from '../../../store/editor/correction';
import type { CorrectionMode } from '../../../store/editor/draft';
import { useEditorDispatch, useEditorStore } from '../../../store/StoreProvider';
import { CorrectionButtons } from './CorrectionButtons';
import { CorrectionHeader } from './CorrectionHeader';
import { Timeline } from './Timeline';

interface CorrectionPanelProps {
  mode: CorrectionMode;
  isCompact: boolean;
}

export function CorrectionPanel({ mode, isCompact }: CorrectionPanelProps): ReactElement {
  const dispatch = useEditorDispatch();
  const game = useEditorStore((state) => state.draft.game);
  const seekCursor = useCallback(
    (cursor: number) => dispatch({ type: 'seekCursor', cursor }),
    [dispatch],
  );
  const { pendingMoves, cursor } = mode;
  const canSeek = mode.pointRequest === null;

  return (
    <>
      <CorrectionHeader game={game} mode={mode} isCompact={isCompact} />
      <View style={isCompact ? styles.compactRows : styles.rows}>
        <Timeline
          moves={pendingMoves}
          cursor={cursor}
          conflictMoveNumber={findConflict(game, pendingMoves)?.moveNumber}
          isDisabled={!canSeek}
          onSeek={seekCursor}
        />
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
