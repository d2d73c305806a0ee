import { useMemo, type ReactElement } from 'react';

import { Board } from '../../components/Board/Board';
import { createLastMoveMarkers } from '../../components/Board/markers';
import { PlayersRow } from '../../components/PlayersRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBoardLayout } from '../../components/useBoardLayout';
import { countMoves, getColorToPlay, getMove } from '../../go/move';
import { buildPositions, getPositionAt } from '../../go/position';
import type { GameRecord } from '../../go/record';
import type { Color } from '../../go/types';
import { formatMoveAnnouncement } from '../../store/messages/commonMessages';
import { useReplayStore } from '../../store/replay/ReplayStoreProvider';

/** Follows the recorded colours, which need not alternate. Nobody is to play after a result. */
function getNextColor({ moves, firstPlayer, result }: GameRecord, cursor: number): Color | null {
  if (cursor < countMoves(moves)) return getMove(moves, cursor + 1).color;
  return result === null ? getColorToPlay(moves, cursor, firstPlayer) : null;
}

export function ReplayBoard(): ReactElement {
  const record = useReplayStore((state) => state.savedRecord);
  const cursor = useReplayStore((state) => state.cursor);
  const { boardSize, isHeaderCompact } = useBoardLayout();
  const { setup, moves } = record;
  const positions = useMemo(() => buildPositions(setup, moves), [setup, moves]);
  const position = getPositionAt(positions, cursor);
  const lastMove = moves[cursor - 1];
  useAnnouncement(formatMoveAnnouncement(lastMove, cursor));

  return (
    <>
      <PlayersRow
        blackCaptures={position.capturesByBlack}
        whiteCaptures={position.capturesByWhite}
        colorToPlay={getNextColor(record, cursor)}
        moveNumber={cursor}
        moveCount={countMoves(moves)}
        isCompact={isHeaderCompact}
      />
      <Board size={boardSize} position={position} markers={createLastMoveMarkers(lastMove)} />
    </>
  );
}
