import GoBoard from '@sabaki/go-board';
import * as fc from 'fast-check';
import { getOpponent } from '../../src/go/color';
import { applyMove, createPosition } from '../../src/go/position';
import { getIllegalReason } from '../../src/go/validation';
import { getPropertyOptions } from '../support/propertyOptions';
import { createMove, createTargetsArbitrary } from '../support/randomGame';

const RULE_CHECKS = { preventOverwrite: true, preventSuicide: true, preventKo: true };
const REASONS_BY_MESSAGE = {
  'Overwrite prevented': 'occupied',
  'Suicide prevented': 'suicide',
  'Ko prevented': 'ko',
};
/** The sign that @sabaki/go-board uses for each cell value: empty, black, white. */
const SIGNS_BY_CELL = [0, 1, -1];

/** Returns one entry for each target: the reason that it is illegal, or the state after it. */
function traceGame(targets) {
  let position = createPosition([]);
  let color = 'B';
  return targets.map((target) => {
    const move = createMove(color, target);
    const reason = getIllegalReason(position, move);
    if (reason !== null) return { reason };

    position = applyMove(position, move);
    color = getOpponent(color);
    return {
      signs: Array.from(position.grid, (cell) => SIGNS_BY_CELL[cell]).join(''),
      captures: [position.capturesByBlack, position.capturesByWhite],
    };
  });
}

function applyReferenceMove(board, sign, target) {
  if (target !== null) return board.makeMove(sign, [target.x, target.y], RULE_CHECKS);
  // The library keeps its ko restriction across a pass, so a pass starts from a new board.
  return new GoBoard(board.signMap)
    .setCaptures(1, board.getCaptures(1))
    .setCaptures(-1, board.getCaptures(-1));
}

function traceReferenceGame(targets) {
  let board = GoBoard.fromDimensions(19);
  let sign = 1;
  return targets.map((target) => {
    try {
      board = applyReferenceMove(board, sign, target);
    } catch (error) {
      return { reason: REASONS_BY_MESSAGE[error.message] ?? error.message };
    }
    sign = -sign;
    return {
      signs: board.signMap.map((row) => row.join('')).join(''),
      captures: [board.getCaptures(1), board.getCaptures(-1)],
    };
  });
}

function classifyEntry({ reason, captures }) {
  return reason ?? (captures.every((count) => count > 0) ? 'capturesByBoth' : 'legal');
}

describe('the rules', () => {
  it('agree with @sabaki/go-board on random games that include captures, suicides and kos', () => {
    const observedKinds = new Set();

    fc.assert(
      fc.property(createTargetsArbitrary(5, 200), (targets) => {
        const referenceTrace = traceReferenceGame(targets);
        referenceTrace.forEach((entry) => observedKinds.add(classifyEntry(entry)));
        expect(traceGame(targets)).toEqual(referenceTrace);
      }),
      getPropertyOptions(200),
    );

    expect(observedKinds).toEqual(
      new Set(['legal', 'capturesByBoth', 'occupied', 'suicide', 'ko']),
    );
  });
});
