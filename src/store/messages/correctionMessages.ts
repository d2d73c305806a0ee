import memoizeOne from 'memoize-one';

import { formatColor } from '../../go/color';
import { countMoves, formatMoveTarget, getMove } from '../../go/move';
import { buildFinalPosition } from '../../go/position';
import type { Move } from '../../go/types';
import { getBoardView } from '../editor/boardView';
import { findBlockingConflict } from '../editor/correction';
import type { CorrectionMode, MoveEdit, PointRequest } from '../editor/draft';
import type { EditorGame } from '../editor/game';
import type { EditorNotice } from '../editor/notice';
import { formatCount, formatMovesAfter, type StatusMessage } from './commonMessages';
import { formatIllegalReason, formatRefusal } from './noticeMessages';

const getFinalPosition = memoizeOne(buildFinalPosition);

function formatPointOrPass(move: Move): string {
  return move.kind === 'play' ? formatMoveTarget(move) : 'a pass';
}

function formatEdit(edit: MoveEdit, moves: readonly Move[]): string {
  const moveCount = countMoves(moves);
  const pair = `Moves ${edit.moveNumber} and ${edit.moveNumber + 1}`;
  const keptMoves = moveCount === 1 ? 'No move dropped' : `All ${moveCount} moves kept`;
  switch (edit.kind) {
    case 'replace': {
      const previousTarget = formatPointOrPass(edit.previousMove);
      const target = formatPointOrPass(getMove(moves, edit.moveNumber));
      return `Move ${edit.moveNumber} changed from ${previousTarget} to ${target}. ${keptMoves}`;
    }
    case 'insert':
      return `${pair} inserted. ${keptMoves}`;
    case 'remove':
      return `${pair} removed. ${formatCount(moveCount, 'move')} kept`;
  }
}

function formatEditSummary(game: EditorGame, mode: CorrectionMode, edit: MoveEdit): string {
  const summary = formatEdit(edit, mode.pendingMoves);
  const original = getFinalPosition(game.setup, game.moves);
  const { capturesByBlack, capturesByWhite } = getBoardView(game, mode).position;
  const areCapturesEqual =
    capturesByBlack === original.capturesByBlack && capturesByWhite === original.capturesByWhite;
  if (areCapturesEqual) return summary;
  return `${summary}. Captures now Black ${capturesByBlack}, White ${capturesByWhite}`;
}

function formatRequestHint(mode: CorrectionMode, request: PointRequest): string {
  if (request.kind === 'insert') {
    return `Tap the ${request.firstMove === null ? 'first' : 'second'} of the two missed moves`;
  }
  return `Recorded as ${formatPointOrPass(getMove(mode.pendingMoves, mode.cursor))}. Tap the right point`;
}

export function getCorrectionStatus(
  game: EditorGame,
  mode: CorrectionMode,
  notice: EditorNotice | null,
): StatusMessage {
  const { pendingMoves, cursor, pointRequest, lastEdit } = mode;
  if (pointRequest !== null) {
    const { playedMoves, colorToPlay } = getBoardView(game, mode);
    const headline = `Where was ${formatColor(colorToPlay)}’s move ${playedMoves.length + 1}?`;
    return notice?.kind === 'refusal'
      ? { headline, detail: formatRefusal(notice.refusal), isError: true }
      : { headline, detail: formatRequestHint(mode, pointRequest) };
  }

  const conflict = findBlockingConflict(game, mode);
  if (conflict !== null) {
    const { moveNumber, reason } = conflict;
    const target = formatPointOrPass(getMove(pendingMoves, moveNumber));
    return {
      headline: 'Fix it too, or step back',
      detail: `Move ${moveNumber} at ${target} now ${formatIllegalReason(reason)}`,
      isError: true,
    };
  }
  if (cursor < pendingMoves.length) {
    return {
      headline: 'Correcting',
      detail: `Confirm drops ${formatMovesAfter(pendingMoves, cursor)}`,
    };
  }
  if (lastEdit !== null) {
    return { headline: 'Ready to confirm', detail: formatEditSummary(game, mode, lastEdit) };
  }
  return { headline: 'Correcting', detail: 'Step back to the move you want to resume from' };
}
