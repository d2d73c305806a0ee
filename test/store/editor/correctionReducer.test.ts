import * as fc from 'fast-check';

import { findIllegalMoves } from '../../../src/go/validation';
import { createEditorState } from '../../../src/store/editor/editorReducer';
import { applyActions, createPressAction, createStateWithGame } from '../../support/editorState';
import { THOUSAND_PASSES } from '../../support/games';
import { parseMoves } from '../../support/notation';
import { getPropertyOptions } from '../../support/propertyOptions';
import {
  buildLegalMoves,
  createPointArbitrary,
  createTargetsArbitrary,
} from '../../support/randomGame';

const gameArbitrary = createTargetsArbitrary(5, 60).map((targets) => buildLegalMoves(targets));
const offsetsArbitrary = fc.array(fc.constantFrom(-1, -1, 1), { maxLength: 40, size: 'max' });
const editArbitrary = fc
  .tuple(
    fc.nat(30),
    fc.constantFrom('startReplacement', 'startInsertion', 'removeMovePair'),
    fc.array(createPointArbitrary(6), { minLength: 2, maxLength: 2 }),
  )
  .map(([cursor, editAction, points]) => [
    { type: 'seekCursor', cursor },
    editAction,
    ...points.map((point) => ({ type: 'pressPoint', point })),
    'cancelPointRequest',
  ]);

function stepThrough(state, offsets) {
  return applyActions(
    state,
    'startCorrection',
    ...offsets.map((offset) => ({ type: 'stepCursor', offset })),
  );
}

function enterMoves(moves) {
  const actions = moves.flatMap((move) =>
    move.kind === 'play' ? [{ type: 'pressPoint', point: move }] : ['pass', 'resumeGame'],
  );
  return applyActions(createEditorState(), ...actions);
}

function replaceFirstMove(moveText, coordinate) {
  return applyActions(
    createStateWithGame({ moves: parseMoves(moveText) }),
    'startCorrection',
    { type: 'seekCursor', cursor: 1 },
    'startReplacement',
    createPressAction(coordinate),
  );
}

describe('correction of random games', () => {
  it('changes nothing on cancelCorrection', () => {
    const property = fc.property(gameArbitrary, offsetsArbitrary, (moves, offsets) => {
      const state = enterMoves(moves);

      expect(applyActions(stepThrough(state, offsets), 'cancelCorrection')).toEqual(state);
    });
    fc.assert(property, getPropertyOptions(100));
  });

  it('equals having played only the kept moves on confirmCorrection', () => {
    const property = fc.property(gameArbitrary, offsetsArbitrary, (moves, offsets) => {
      const keptCount = offsets.reduce(
        (cursor, offset) => Math.min(Math.max(cursor + offset, 0), moves.length),
        moves.length,
      );
      const { draft } = applyActions(stepThrough(enterMoves(moves), offsets), 'confirmCorrection');

      expect(draft).toEqual(enterMoves(moves.slice(0, keptCount)).draft);
    });
    fc.assert(property, getPropertyOptions(100));
  });

  it('never confirms an edit that adds an illegal move', () => {
    const finalModeKinds = new Set();
    const property = fc.property(
      gameArbitrary,
      fc.array(editArbitrary, { minLength: 1, maxLength: 3 }),
      (moves, edits) => {
        const { draft } = applyActions(
          createStateWithGame({ moves }),
          'startCorrection',
          ...edits.flat(),
          'confirmCorrection',
        );
        finalModeKinds.add(draft.mode.kind);

        expect(findIllegalMoves([], draft.game.moves)).toEqual([]);
      },
    );
    fc.assert(property, getPropertyOptions(300));

    // Both accepted and blocked confirmations occurred.
    expect(finalModeKinds).toEqual(new Set(['playing', 'correction']));
  });
});

describe('a replaced move', () => {
  it('keeps the resignation', () => {
    const state = applyActions(replaceFirstMove('D4 Q16 resign', 'C3'), 'confirmCorrection');

    expect(state.draft.game.moves).toEqual(parseMoves('C3 Q16 resign'));
  });

  it('is not blocked by an illegal move that the game already had', () => {
    const state = applyActions(replaceFirstMove('D4 Q16 Q16', 'C3'), 'confirmCorrection');

    expect(state.draft.game.moves).toEqual(parseMoves('C3 Q16 Q16'));
  });

  it('is reverted by undoChange after confirmation', () => {
    const state = applyActions(replaceFirstMove('D4 Q16', 'C3'), 'confirmCorrection', 'undoChange');

    expect(state.draft.game.moves).toEqual(parseMoves('D4 Q16'));
  });

  it('refuses the point that the move already has', () => {
    expect(replaceFirstMove('D4 Q16', 'D4').notice.refusal.code).toBe('unchangedPoint');
  });
});

describe('startInsertion', () => {
  it.each([
    [998, { kind: 'insert', firstMove: null }],
    [999, null],
  ])('with %d moves gives the point request %j', (moveCount, expectedRequest) => {
    const state = createStateWithGame({ moves: THOUSAND_PASSES.slice(0, moveCount) });

    expect(
      applyActions(state, 'startCorrection', 'startInsertion').draft.mode.pointRequest,
    ).toEqual(expectedRequest);
  });
});
