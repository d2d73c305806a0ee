import * as fc from 'fast-check';
import { createPass, createPlay, getColorToPlay } from '../../src/go/move';
import { BOARD_SIZE } from '../../src/go/point';
import { applyMove, createPosition } from '../../src/go/position';
import { getIllegalReason } from '../../src/go/validation';

export const colorArbitrary = fc.constantFrom('B', 'W');

/** Generates points of the top left square of `sideLength`; a small square forces captures. */
export function createPointArbitrary(sideLength = BOARD_SIZE) {
  const coordinate = fc.noBias(fc.nat(sideLength - 1));
  return fc.tuple(coordinate, coordinate).map(([x, y]) => ({ x, y }));
}

/** Generates lists of points, with null for a pass. */
export function createTargetsArbitrary(sideLength, maxLength) {
  return fc.array(fc.option(createPointArbitrary(sideLength), { freq: 20 }), {
    maxLength,
    size: 'max',
  });
}

export function createMove(color, target) {
  return target === null ? createPass(color) : createPlay(color, target);
}

/** Plays `targets` in alternating colours and skips the illegal ones. */
export function buildLegalMoves(targets, setup = [], firstPlayer = 'B') {
  const moves = [];
  let position = createPosition(setup);
  for (const target of targets) {
    const move = createMove(getColorToPlay(moves, moves.length, firstPlayer), target);
    if (getIllegalReason(position, move) !== null) continue;
    moves.push(move);
    position = applyMove(position, move);
  }
  return moves;
}
