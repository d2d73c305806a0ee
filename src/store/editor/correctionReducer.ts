import { areSameMoves, countMoves, createPlay, getMove, isSameMove } from '../../go/move';
import { insertMovePair, removeMovePair, replaceMove, truncateMoves } from '../../go/moveEdits';
import type { Move, PlayMove, Point } from '../../go/types';
import type { EditorAction, Transition } from './actions';
import { getBoardView } from './boardView';
import {
  canConfirmCorrection,
  canInsertMovePair,
  canRemoveMovePair,
  canReplaceMove,
  findConflict,
} from './correction';
import { PLAYING_MODE, type CorrectionMode, type MoveEdit, type PointRequest } from './draft';
import { setMoves, type EditorGame } from './game';
import { findPlayRefusal, refuseInput } from './notice';

/** Stores an edit, and moves the cursor to the first conflict or else to the end. */
function completeEdit(
  game: EditorGame,
  mode: CorrectionMode,
  pendingMoves: readonly Move[],
  lastEdit: MoveEdit,
): Transition {
  const cursor = findConflict(game, pendingMoves)?.moveNumber ?? pendingMoves.length;
  return { mode: { ...mode, pendingMoves, cursor, lastEdit, pointRequest: null } };
}

function replaceCursorMove(game: EditorGame, mode: CorrectionMode, move: PlayMove): Transition {
  const previousMove = getMove(mode.pendingMoves, mode.cursor);
  if (isSameMove(previousMove, move)) return refuseInput({ code: 'unchangedPoint', point: move });
  const moves = replaceMove(mode.pendingMoves, mode.cursor, move);
  return completeEdit(game, mode, moves, {
    kind: 'replace',
    moveNumber: mode.cursor,
    previousMove,
  });
}

function acceptPoint(
  game: EditorGame,
  mode: CorrectionMode,
  request: PointRequest,
  point: Point,
): Transition {
  const { position, playedMoves, colorToPlay } = getBoardView(game, mode);
  const move = createPlay(colorToPlay, point);
  const refusal = findPlayRefusal(position, playedMoves, move);
  if (refusal !== null) return refuseInput(refusal);

  if (request.kind === 'replace') return replaceCursorMove(game, mode, move);
  if (request.firstMove === null) {
    return { mode: { ...mode, pointRequest: { kind: 'insert', firstMove: move } } };
  }
  const moves = insertMovePair(mode.pendingMoves, mode.cursor, [request.firstMove, move]);
  return completeEdit(game, mode, moves, { kind: 'insert', moveNumber: mode.cursor + 1 });
}

function cancelPointRequest(mode: CorrectionMode, request: PointRequest): Transition {
  const cancelsCorrection = request.kind === 'replace' && request.cancelsCorrection;
  return { mode: cancelsCorrection ? mode.previousMode : { ...mode, pointRequest: null } };
}

function removeCursorPair(game: EditorGame, mode: CorrectionMode): Transition {
  const moves = removeMovePair(mode.pendingMoves, mode.cursor);
  return completeEdit(game, mode, moves, { kind: 'remove', moveNumber: mode.cursor });
}

function seekCursor(mode: CorrectionMode, cursor: number): Transition {
  return cursor >= 0 && cursor <= mode.pendingMoves.length ? { mode: { ...mode, cursor } } : null;
}

function confirmCorrection(game: EditorGame, mode: CorrectionMode): Transition {
  const moves = truncateMoves(mode.pendingMoves, mode.cursor);
  if (areSameMoves(moves, game.moves)) {
    return { game: { ...game, cursor: moves.length }, mode: mode.previousMode };
  }
  const truncatedCount = countMoves(mode.pendingMoves) - countMoves(moves);
  return {
    game: setMoves(game, moves),
    mode: PLAYING_MODE,
    notice: { kind: 'correctionConfirmed', truncatedCount },
  };
}

export function reduceCorrection(
  game: EditorGame,
  mode: CorrectionMode,
  action: EditorAction,
): Transition {
  if (action.type === 'cancelCorrection') return { mode: mode.previousMode };

  const { pointRequest } = mode;
  if (pointRequest !== null) {
    if (action.type === 'pressPoint') return acceptPoint(game, mode, pointRequest, action.point);
    return action.type === 'cancelPointRequest' ? cancelPointRequest(mode, pointRequest) : null;
  }

  switch (action.type) {
    case 'stepCursor':
      return seekCursor(mode, mode.cursor + action.offset);
    case 'seekCursor':
      return seekCursor(mode, action.cursor);
    case 'startReplacement':
      if (!canReplaceMove(mode)) return null;
      return { mode: { ...mode, pointRequest: { kind: 'replace', cancelsCorrection: false } } };
    case 'startInsertion':
      if (!canInsertMovePair(mode)) return null;
      return { mode: { ...mode, pointRequest: { kind: 'insert', firstMove: null } } };
    case 'removeMovePair':
      return canRemoveMovePair(mode) ? removeCursorPair(game, mode) : null;
    case 'confirmCorrection':
      return canConfirmCorrection(game, mode) ? confirmCorrection(game, mode) : null;
    default:
      return null;
  }
}
