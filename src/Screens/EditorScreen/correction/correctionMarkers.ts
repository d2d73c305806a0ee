import type { NumberMarker } from '../../../components/Board/markers';
import { getPointIndex } from '../../../go/point';
import { getStone } from '../../../go/position';
import type { Move } from '../../../go/types';
import { getBoardView } from '../../../store/editor/boardView';
import { findBlockingConflict } from '../../../store/editor/correction';
import type { CorrectionMode } from '../../../store/editor/draft';
import type { EditorGame } from '../../../store/editor/game';

const NUMBERED_MOVE_COUNT = 5;
const OUTLINED_MOVE_COUNT = 5;

/** Returns a marker for each play from `firstNumber` to `lastNumber`. */
function createNumberMarkers(
  moves: readonly Move[],
  firstNumber: number,
  lastNumber: number,
  variant: NumberMarker['variant'],
): NumberMarker[] {
  const markers: NumberMarker[] = [];
  for (let number = firstNumber; number <= lastNumber; number++) {
    const move = moves[number - 1];
    if (move?.kind === 'play') markers.push({ ...move, kind: 'number', number, variant });
  }
  return markers;
}

/** Outlines the moves that Confirm would truncate, or the move that is being replaced. */
function createOutlineMarkers({
  pendingMoves,
  cursor,
  pointRequest,
}: CorrectionMode): NumberMarker[] {
  if (pointRequest === null) {
    return createNumberMarkers(pendingMoves, cursor + 1, cursor + OUTLINED_MOVE_COUNT, 'dashed');
  }
  if (pointRequest.kind === 'insert') return [];
  return createNumberMarkers(pendingMoves, cursor, cursor, 'dashed');
}

/** Rings the stones that the last edit placed, however early in the game they are. */
function createEditMarkers(
  playedMoves: readonly Move[],
  { lastEdit, pointRequest }: CorrectionMode,
): NumberMarker[] {
  if (lastEdit === null || lastEdit.kind === 'remove' || pointRequest !== null) return [];
  const lastNumber = lastEdit.moveNumber + (lastEdit.kind === 'insert' ? 1 : 0);
  return createNumberMarkers(playedMoves, lastEdit.moveNumber, lastNumber, 'ringed');
}

export function buildCorrectionMarkers(game: EditorGame, mode: CorrectionMode): NumberMarker[] {
  const { position, playedMoves } = getBoardView(game, mode);
  const lastNumber = playedMoves.length;
  const conflict = mode.pointRequest === null ? findBlockingConflict(game, mode) : null;

  const conflictMarkers = conflict
    ? createNumberMarkers(playedMoves, conflict.moveNumber, conflict.moveNumber, 'alert')
    : [];
  const stoneMarkers = [
    ...createNumberMarkers(
      playedMoves,
      lastNumber - NUMBERED_MOVE_COUNT + 1,
      lastNumber - 1,
      'plain',
    ),
    ...createNumberMarkers(
      playedMoves,
      lastNumber,
      lastNumber,
      mode.pointRequest ? 'plain' : 'ringed',
    ),
    ...createEditMarkers(playedMoves, mode),
  ].filter((marker) => getStone(position, marker) === marker.color);
  const outlineMarkers = createOutlineMarkers(mode).filter(
    (marker) => getStone(position, marker) === null,
  );

  // A ko fight plays one point repeatedly; the last marker for a point replaces the earlier ones.
  const markers = [...outlineMarkers.reverse(), ...stoneMarkers, ...conflictMarkers];
  return [...new Map(markers.map((marker) => [getPointIndex(marker), marker])).values()];
}
