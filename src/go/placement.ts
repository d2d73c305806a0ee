import { createPass, createPlay, findMoveNumberAt, getMove } from './move';
import { replaceMove, truncateMoves } from './moveEdits';
import { isSamePoint } from './point';
import { buildFinalPosition, createPosition, getStone, listStones } from './position';
import type { MoveSequence } from './record';
import type { Point, Stone } from './types';
import { findNewIllegalMove, type IllegalMove } from './validation';

/** Adds a stone, deletes one, or does both to move one. */
export interface PlacementEdit {
  readonly removedPoint: Point | null;
  readonly addedStone: Stone | null;
}

export type PlacementConflict =
  | { readonly code: 'illegalMove'; readonly illegalMove: IllegalMove }
  | { readonly code: 'stonesDiffer' | 'capturesDiffer' };

type PlacementResult =
  | { readonly ok: true; readonly sequence: MoveSequence }
  | { readonly ok: false; readonly conflict: PlacementConflict; readonly expectedStones: Stone[] };

/** Compares two lists of stones regardless of their order. */
export function areSameStones(first: readonly Stone[], second: readonly Stone[]): boolean {
  const position = createPosition(first);
  return (
    first.length === second.length &&
    second.every((stone) => getStone(position, stone) === stone.color)
  );
}

function editStones(stones: readonly Stone[], edit: PlacementEdit): Stone[] {
  const clearedPoints = [edit.removedPoint, edit.addedStone].filter((point) => point !== null);
  const otherStones = stones.filter(
    (stone) => !clearedPoints.some((point) => isSamePoint(point, stone)),
  );
  return edit.addedStone === null ? otherStones : [...otherStones, edit.addedStone];
}

function editSequence({ setup, moves }: MoveSequence, edit: PlacementEdit): MoveSequence {
  const moveNumber = edit.removedPoint && findMoveNumberAt(moves, edit.removedPoint);
  if (moveNumber === null) return { setup: editStones(setup, edit), moves };

  const { color } = getMove(moves, moveNumber);
  if (edit.addedStone !== null) {
    return { setup, moves: replaceMove(moves, moveNumber, createPlay(color, edit.addedStone)) };
  }
  if (moveNumber === moves.length) return { setup, moves: truncateMoves(moves, moveNumber - 1) };
  return { setup, moves: replaceMove(moves, moveNumber, createPass(color)) };
}

/**
 * Applies `edit` to the setup, or to the move that played the stone, and replays the game. Fails
 * when the replay differs from the current position by anything other than the edit itself.
 */
export function applyPlacementEdit(sequence: MoveSequence, edit: PlacementEdit): PlacementResult {
  const position = buildFinalPosition(sequence.setup, sequence.moves);
  const expectedStones = editStones(listStones(position), edit);
  const edited = editSequence(sequence, edit);

  const illegalMove = findNewIllegalMove(sequence, edited);
  if (illegalMove !== null) {
    return { ok: false, conflict: { code: 'illegalMove', illegalMove }, expectedStones };
  }
  const editedPosition = buildFinalPosition(edited.setup, edited.moves);
  if (!areSameStones(listStones(editedPosition), expectedStones)) {
    return { ok: false, conflict: { code: 'stonesDiffer' }, expectedStones };
  }
  if (
    editedPosition.capturesByBlack !== position.capturesByBlack ||
    editedPosition.capturesByWhite !== position.capturesByWhite
  ) {
    return { ok: false, conflict: { code: 'capturesDiffer' }, expectedStones };
  }
  return { ok: true, sequence: edited };
}
