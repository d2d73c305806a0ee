import { toggleMark } from '../../go/scoring';
import type { Point } from '../../go/types';
import type { EditorAction, Transition } from './actions';
import { getBoardView } from './boardView';
import { PLAYING_MODE, type ScoringMode } from './draft';
import type { EditorGame } from './game';
import { refuseInput } from './notice';

function markPoint(game: EditorGame, mode: ScoringMode, point: Point): Transition {
  const marks = toggleMark(getBoardView(game, mode).position, mode.marks, point);
  if (marks === null) return refuseInput({ code: 'neutralPoint', point });
  return { mode: { ...mode, marks } };
}

export function reduceScoring(
  game: EditorGame,
  mode: ScoringMode,
  action: EditorAction,
): Transition {
  switch (action.type) {
    case 'pressPoint':
      return markPoint(game, mode, action.point);
    case 'tallyScore':
      return { mode: { ...mode, isTallied: true } };
    case 'resumeGame':
      return { mode: PLAYING_MODE };
    default:
      return null;
  }
}
