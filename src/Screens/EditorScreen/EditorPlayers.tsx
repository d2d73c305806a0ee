import { memo, type ReactElement } from 'react';

import { PlayersRow } from '../../components/PlayersRow';
import { countMoves, getResignedColor } from '../../go/move';
import { getBoardView } from '../../store/editor/boardView';
import { isCursorAtEnd } from '../../store/editor/game';
import { getScore } from '../../store/editor/selectors';
import { useEditorStore } from '../../store/StoreProvider';

export const EditorPlayers = memo(function EditorPlayers({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { game, mode } = useEditorStore((state) => state.draft);
  const { position, playedMoves, colorToPlay } = getBoardView(game, mode);
  const score = mode.kind === 'scoring' ? getScore(game, mode) : null;
  const isOver = score !== null || getResignedColor(playedMoves) !== null;

  const isCorrecting = mode.kind === 'correction';
  const cursor = isCorrecting ? mode.cursor : game.cursor;
  const moveCount = countMoves(isCorrecting ? mode.pendingMoves : game.moves);

  return (
    <PlayersRow
      blackCaptures={score?.blackCaptures ?? position.capturesByBlack}
      whiteCaptures={score?.whiteCaptures ?? position.capturesByWhite}
      colorToPlay={isOver ? null : colorToPlay}
      moveNumber={Math.min(cursor, moveCount)}
      moveCount={isCorrecting || !isCursorAtEnd(game) ? moveCount : undefined}
      moveNumberColor={isCorrecting ? 'accent' : 'text'}
      isCompact={isCompact}
    />
  );
});
