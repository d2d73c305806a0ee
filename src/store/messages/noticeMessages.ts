import type { PlacementConflict } from '../../go/placement';
import { formatPoint } from '../../go/point';
import { MAX_MOVE_COUNT } from '../../go/record';
import type { IllegalMoveReason } from '../../go/types';
import type { Refusal } from '../editor/notice';

const ILLEGAL_MOVE_PREDICATES: Record<IllegalMoveReason, string> = {
  occupied: 'lands on a stone',
  suicide: 'becomes a suicide',
  ko: 'retakes a ko at once',
};

export function formatIllegalReason(reason: IllegalMoveReason): string {
  return ILLEGAL_MOVE_PREDICATES[reason];
}

export function formatRefusal(refusal: Refusal): string {
  switch (refusal.code) {
    case 'occupied': {
      const owner = refusal.moveNumber === null ? 'a setup stone' : `move ${refusal.moveNumber}`;
      return `${formatPoint(refusal.point)} is taken by ${owner}`;
    }
    case 'suicide':
      return 'Suicide not allowed';
    case 'ko':
      return 'Ko: play elsewhere first';
    case 'moveLimit':
      return `A record holds at most ${MAX_MOVE_COUNT.toLocaleString('en-US')} moves`;
    case 'emptyPoint':
      return `There is no stone on ${formatPoint(refusal.point)}`;
    case 'neutralPoint':
      return `${formatPoint(refusal.point)} is neutral and counts for nobody`;
    case 'unchangedPoint':
      return `The move is already at ${formatPoint(refusal.point)}`;
  }
}

export function formatPlacementConflict(conflict: PlacementConflict): string {
  switch (conflict.code) {
    case 'illegalMove': {
      const { moveNumber, reason } = conflict.illegalMove;
      return `With this change, move ${moveNumber} ${formatIllegalReason(reason)}.`;
    }
    case 'stonesDiffer':
      return 'With this change, the recorded moves leave different stones on the board.';
    case 'capturesDiffer':
      return 'With this change, the recorded moves capture a different number of stones.';
  }
}
