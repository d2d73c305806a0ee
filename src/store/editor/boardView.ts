import memoizeOne from 'memoize-one';

import { getColorToPlay, getMove } from '../../go/move';
import { truncateMoves } from '../../go/moveEdits';
import { applyMove, getPositionAt, type BoardPosition } from '../../go/position';
import type { Color, Move } from '../../go/types';
import type { EditorMode } from './draft';
import { getFirstPlayer, type EditorGame } from './game';
import { getPositions } from './positionCache';

/** The position that the board displays, and that a pressed point applies to. */
interface BoardView {
  readonly position: BoardPosition;
  /** The moves that lead to `position`. */
  readonly playedMoves: readonly Move[];
  readonly colorToPlay: Color;
}

function createBoardView(
  game: EditorGame,
  position: BoardPosition,
  playedMoves: readonly Move[],
): BoardView {
  const colorToPlay = getColorToPlay(playedMoves, playedMoves.length, getFirstPlayer(game));
  return { position, playedMoves, colorToPlay };
}

function buildViewAt(game: EditorGame, moves: readonly Move[], cursor: number): BoardView {
  const position = getPositionAt(getPositions(game.setup, moves), cursor);
  return createBoardView(game, position, truncateMoves(moves, cursor));
}

function buildBoardView(game: EditorGame, mode: EditorMode): BoardView {
  if (mode.kind !== 'correction') return buildViewAt(game, game.moves, game.cursor);

  const { pendingMoves, cursor, pointRequest } = mode;
  if (pointRequest?.kind === 'replace') {
    const { color } = getMove(pendingMoves, cursor);
    return { ...buildViewAt(game, pendingMoves, cursor - 1), colorToPlay: color };
  }
  const view = buildViewAt(game, pendingMoves, cursor);
  const firstMove = pointRequest?.firstMove;
  if (!firstMove) return view;
  return createBoardView(game, applyMove(view.position, firstMove), [
    ...view.playedMoves,
    firstMove,
  ]);
}

export const getBoardView = memoizeOne(buildBoardView);
