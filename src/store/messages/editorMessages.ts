import { formatColor } from '../../go/color';
import { countMoves, formatMove, getResignedColor } from '../../go/move';
import { formatPoint } from '../../go/point';
import type { Point } from '../../go/types';
import { getBoardView } from '../editor/boardView';
import { PLAYING_MODE, type EditorMode, type PlacementMode } from '../editor/draft';
import type { EditorState } from '../editor/editorReducer';
import { isCursorAtEnd, type EditorGame } from '../editor/game';
import type { EditorNotice } from '../editor/notice';
import { getPlacementColor } from '../editor/placementReducer';
import { formatCount, type StatusMessage } from './commonMessages';
import { getCorrectionStatus } from './correctionMessages';
import { formatRefusal } from './noticeMessages';

function getPlayingDetail(game: EditorGame, notice: EditorNotice | null): string {
  if (notice?.kind === 'correctionConfirmed') {
    const { truncatedCount } = notice;
    return truncatedCount > 0 ? `dropped ${formatCount(truncatedCount, 'move')}` : 'game corrected';
  }
  if (game.recordedResult !== null) return `recorded result ${game.recordedResult}`;

  const lastMove = game.moves.at(-1);
  if (lastMove === undefined) return 'tap a point, or press and drag';
  if (lastMove.kind === 'pass') return `${formatColor(lastMove.color)} passed`;
  return `last move ${formatMove(lastMove)}`;
}

function getPlayingStatus(game: EditorGame, notice: EditorNotice | null): StatusMessage {
  const moveCount = countMoves(game.moves);
  if (!isCursorAtEnd(game)) {
    return { headline: `Move ${game.cursor} of ${moveCount}. Playing here replaces the rest` };
  }
  const resignedColor = getResignedColor(game.moves);
  if (resignedColor !== null) {
    return {
      headline: `${formatColor(resignedColor)} resigned`,
      detail: `after ${formatCount(moveCount, 'move')}`,
    };
  }
  const { colorToPlay } = getBoardView(game, PLAYING_MODE);
  return {
    headline: `${formatColor(colorToPlay)} to play`,
    detail: getPlayingDetail(game, notice),
  };
}

function getPlacementStatus(game: EditorGame, mode: PlacementMode): StatusMessage {
  if (mode.selectedPoint !== null) {
    return {
      headline: `${formatPoint(mode.selectedPoint)} selected`,
      detail: 'tap an empty point',
    };
  }
  const color = getPlacementColor(game, mode);
  if (color !== null) {
    return { headline: `${formatColor(color)} next`, detail: 'tap a point to add a stone' };
  }
  return { headline: `Tap a stone to ${mode.option === 'move' ? 'move' : 'delete'} it` };
}

/** Says what the last action did, or else what the next tap does. */
export function getEditorStatus({ draft: { game, mode }, notice }: EditorState): StatusMessage {
  if (mode.kind === 'correction') return getCorrectionStatus(game, mode, notice);
  if (notice?.kind === 'refusal') return { headline: formatRefusal(notice.refusal), isError: true };

  switch (mode.kind) {
    case 'playing':
      return getPlayingStatus(game, notice);
    case 'placement':
      return getPlacementStatus(game, mode);
    case 'scoring':
      return { headline: 'Tap dead stones', detail: 'or territory to leave it out' };
  }
}

export function getPreviewStatus(mode: EditorMode, point: Point): StatusMessage {
  return {
    headline: `Lift to ${mode.kind === 'playing' ? 'play' : 'choose'} ${formatPoint(point)}`,
    detail: 'slide off the board to cancel',
  };
}
