import { findMoveNumberAt } from '../../go/move';
import type { PlacementConflict } from '../../go/placement';
import type { BoardPosition } from '../../go/position';
import type { Move, PlayMove, Point, Stone } from '../../go/types';
import { getIllegalReason } from '../../go/validation';

/** Why an input changed nothing. `moveNumber` is null for a setup stone. */
export type Refusal =
  | { readonly code: 'occupied'; readonly point: Point; readonly moveNumber: number | null }
  | { readonly code: 'emptyPoint' | 'neutralPoint' | 'unchangedPoint'; readonly point: Point }
  | { readonly code: 'suicide' | 'ko' | 'moveLimit' };

/** The outcome of the last action. It lasts until the next action and is never stored. */
export type EditorNotice =
  | { readonly kind: 'refusal'; readonly refusal: Refusal }
  | { readonly kind: 'correctionConfirmed'; readonly truncatedCount: number }
  | {
      readonly kind: 'placementConflict';
      readonly conflict: PlacementConflict;
      readonly proposedSetup: readonly Stone[];
    };

export function refuseInput(refusal: Refusal): { notice: EditorNotice } {
  return { notice: { kind: 'refusal', refusal } };
}

export function createOccupiedRefusal(playedMoves: readonly Move[], point: Point): Refusal {
  const moveNumber = findMoveNumberAt(playedMoves, point);
  return { code: 'occupied', point, moveNumber };
}

/** Checks `move` in `position`, which is the position after `playedMoves`. */
export function findPlayRefusal(
  position: BoardPosition,
  playedMoves: readonly Move[],
  move: PlayMove,
): Refusal | null {
  const reason = getIllegalReason(position, move);
  if (reason === 'occupied') return createOccupiedRefusal(playedMoves, move);
  return reason && { code: reason };
}
