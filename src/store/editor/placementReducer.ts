import { getOpponent } from '../../go/color';
import { applyPlacementEdit, type PlacementEdit } from '../../go/placement';
import { isSamePoint } from '../../go/point';
import { getStone } from '../../go/position';
import type { MoveSequence } from '../../go/record';
import type { Color, Point, Stone } from '../../go/types';
import type { EditorAction, Transition } from './actions';
import { getBoardView } from './boardView';
import { PLAYING_MODE, type PlacementMode } from './draft';
import { getFirstPlayer, setMoves, type EditorGame } from './game';
import { createOccupiedRefusal, refuseInput } from './notice';

/** Returns the colour of the stone that a press on an empty point adds, if it adds one. */
export function getPlacementColor(game: EditorGame, mode: PlacementMode): Color | null {
  switch (mode.option) {
    case 'bw':
      return game.nextSetupColor;
    case 'b':
      return 'B';
    case 'w':
      return 'W';
    case 'move':
      return mode.selectedPoint && getStone(getBoardView(game, mode).position, mode.selectedPoint);
    case 'delete':
      return null;
  }
}

function commitSequence(
  game: EditorGame,
  mode: PlacementMode,
  { setup, moves }: MoveSequence,
): Transition {
  const nextSetupColor =
    mode.option === 'bw' ? getOpponent(game.nextSetupColor) : game.nextSetupColor;
  return {
    game: setMoves({ ...game, setup, nextSetupColor }, moves),
    mode: { ...mode, selectedPoint: null },
  };
}

function editPosition(game: EditorGame, mode: PlacementMode, edit: PlacementEdit): Transition {
  const result = applyPlacementEdit(game, edit);
  if (!result.ok) {
    const { conflict, expectedStones } = result;
    return { notice: { kind: 'placementConflict', conflict, proposedSetup: expectedStones } };
  }
  return commitSequence(game, mode, result.sequence);
}

function pressStone(game: EditorGame, mode: PlacementMode, point: Point): Transition {
  if (mode.option === 'delete') {
    return editPosition(game, mode, { removedPoint: point, addedStone: null });
  }
  if (mode.option === 'move') {
    const isSelected = mode.selectedPoint !== null && isSamePoint(mode.selectedPoint, point);
    return { mode: { ...mode, selectedPoint: isSelected ? null : point } };
  }
  return refuseInput(createOccupiedRefusal(game.moves, point));
}

function pressEmptyPoint(game: EditorGame, mode: PlacementMode, point: Point): Transition {
  const color = getPlacementColor(game, mode);
  if (color === null) return refuseInput({ code: 'emptyPoint', point });
  const addedStone = { color, ...point };
  return editPosition(game, mode, { removedPoint: mode.selectedPoint, addedStone });
}

function restartFromSetup(
  game: EditorGame,
  mode: PlacementMode,
  setup: readonly Stone[],
): Transition {
  const chosenFirstPlayer = getBoardView(game, mode).colorToPlay;
  return {
    ...commitSequence({ ...game, chosenFirstPlayer }, mode, { setup, moves: [] }),
    sourceRecord: null,
  };
}

export function reducePlacement(
  game: EditorGame,
  mode: PlacementMode,
  action: EditorAction,
): Transition {
  switch (action.type) {
    case 'pressPoint':
      return getStone(getBoardView(game, mode).position, action.point) === null
        ? pressEmptyPoint(game, mode, action.point)
        : pressStone(game, mode, action.point);
    case 'selectPlacementOption':
      return { mode: { ...mode, option: action.option, selectedPoint: null } };
    case 'switchFirstPlayer':
      if (game.moves.length > 0) return null;
      return { game: { ...game, chosenFirstPlayer: getOpponent(getFirstPlayer(game)) } };
    case 'restartFromSetup':
      return restartFromSetup(game, mode, action.setup);
    case 'endPlacement':
      return { mode: PLAYING_MODE };
    default:
      return null;
  }
}
