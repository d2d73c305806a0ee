import { createPass, createPlay, createResignation } from '../../go/move';
import { truncateMoves } from '../../go/moveEdits';
import { MAX_MOVE_COUNT } from '../../go/record';
import type { Move, Point } from '../../go/types';
import type { EditorAction, Transition } from './actions';
import { getBoardView } from './boardView';
import { canReplaceMove, createCorrectionMode } from './correction';
import { INITIAL_PLACEMENT_MODE, INITIAL_SCORING_MODE, PLAYING_MODE } from './draft';
import { canEditFinalPosition, isResigned, setMoves, type EditorGame } from './game';
import { findPlayRefusal, refuseInput } from './notice';

/** Adds `move` at the cursor, replacing any later moves. */
function appendMove(game: EditorGame, move: Move): EditorGame {
  return setMoves(game, [...truncateMoves(game.moves, game.cursor), move]);
}

function playStone(game: EditorGame, point: Point): Transition {
  const { position, playedMoves, colorToPlay } = getBoardView(game, PLAYING_MODE);
  const move = createPlay(colorToPlay, point);
  const refusal = findPlayRefusal(position, playedMoves, move);
  if (refusal !== null) return refuseInput(refusal);
  if (game.cursor >= MAX_MOVE_COUNT) return refuseInput({ code: 'moveLimit' });
  return { game: appendMove(game, move) };
}

function playPass(game: EditorGame): Transition {
  if (game.cursor >= MAX_MOVE_COUNT) return refuseInput({ code: 'moveLimit' });
  const { playedMoves, colorToPlay } = getBoardView(game, PLAYING_MODE);
  const isSecondPass = playedMoves.at(-1)?.kind === 'pass';
  return {
    game: appendMove(game, createPass(colorToPlay)),
    mode: isSecondPass ? INITIAL_SCORING_MODE : PLAYING_MODE,
  };
}

function startReplacementAt(game: EditorGame, moveNumber: number): Transition {
  const mode = { ...createCorrectionMode(game, PLAYING_MODE), cursor: moveNumber };
  if (!canReplaceMove(mode)) return null;
  return { mode: { ...mode, pointRequest: { kind: 'replace', cancelsCorrection: true } } };
}

export function reducePlaying(game: EditorGame, action: EditorAction): Transition {
  if (isResigned(game)) return null;

  switch (action.type) {
    case 'pressPoint':
      return playStone(game, action.point);
    case 'pass':
      return playPass(game);
    case 'resign':
      return { game: appendMove(game, createResignation(action.color)) };
    case 'seekToEnd':
      return { game: { ...game, cursor: game.moves.length } };
    case 'startPlacement':
      return canEditFinalPosition(game) ? { mode: INITIAL_PLACEMENT_MODE } : null;
    case 'startScoring':
      return canEditFinalPosition(game) ? { mode: INITIAL_SCORING_MODE } : null;
    case 'startReplacementAt':
      return startReplacementAt(game, action.moveNumber);
    default:
      return null;
  }
}
