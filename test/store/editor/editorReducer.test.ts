import { createEditorState } from '../../../src/store/editor/editorReducer';
import { getFirstPlayer } from '../../../src/store/editor/game';
import { applyActions, createPressAction, createStateWithGame } from '../../support/editorState';
import { TEN_MOVES, THOUSAND_PASSES } from '../../support/games';
import { parseMoves, parsePoint, parsePoints, parseStones } from '../../support/notation';

const EMPTY_STATE = createEditorState();

describe('playing', () => {
  it.each([
    ['playing', ['pass']],
    ['scoring', ['pass', 'pass']],
    ['playing', ['pass', createPressAction('D4'), 'pass']],
    ['playing', ['pass', 'pass', 'resumeGame', 'startCorrection', 'confirmCorrection']],
  ])('is in %s mode after %j', (expectedKind, actions) => {
    expect(applyActions(EMPTY_STATE, ...actions).draft.mode.kind).toBe(expectedKind);
  });

  it('refuses a pass at the move limit', () => {
    const state = applyActions(createStateWithGame({ moves: THOUSAND_PASSES }), 'pass');

    expect(state.notice.refusal).toEqual({ code: 'moveLimit' });
  });

  it.each(['pass', 'startScoring', 'startPlacement', { type: 'setKomi', komi: 5.5 }])(
    'ignores %j after a resignation',
    (action) => {
      const state = createStateWithGame({ moves: parseMoves('D4 resign') });

      expect(applyActions(state, action)).toBe(state);
    },
  );

  it.each(['startScoring', 'startPlacement'])('ignores %s before the last move', (action) => {
    const state = createStateWithGame({ moves: TEN_MOVES, cursor: 5 });

    expect(applyActions(state, action)).toBe(state);
  });

  it.each([
    ['D4 K10', createPressAction('K10')],
    ['D4 pass', 'pass'],
    ['D4 resign', { type: 'resign', color: 'W' }],
  ])('replaces the moves after the cursor to give %s', (expectedMoves, action) => {
    const state = applyActions(createStateWithGame({ moves: TEN_MOVES, cursor: 1 }), action);

    expect(state.draft.game.moves).toEqual(parseMoves(expectedMoves));
  });
});

describe('undoChange', () => {
  it('reverts one change at a time', () => {
    const state = applyActions(
      EMPTY_STATE,
      createPressAction('D4'),
      'pass',
      createPressAction('Q4'),
    );

    expect(applyActions(state, 'undoChange', 'undoChange').draft.game.moves).toEqual(
      parseMoves('D4'),
    );
  });

  it('keeps a komi that was chosen after the change', () => {
    const state = applyActions(EMPTY_STATE, 'pass', { type: 'setKomi', komi: 7.5 }, 'undoChange');

    expect(state.draft.game.komi).toBe(7.5);
  });

  it('reverts a setup stone with its turn', () => {
    const state = applyActions(
      EMPTY_STATE,
      'startPlacement',
      createPressAction('D4'),
      'undoChange',
    );

    expect(state.draft.game).toMatchObject({ setup: [], nextSetupColor: 'B' });
  });

  it('reverts a switch of the first player', () => {
    const state = applyActions(EMPTY_STATE, 'startPlacement', 'switchFirstPlayer', 'undoChange');

    expect(getFirstPlayer(state.draft.game)).toBe('B');
  });

  it.each(['resetGame', 'startScoring', 'startCorrection'])('does nothing after %s', (action) => {
    const state = applyActions(EMPTY_STATE, createPressAction('D4'), action);

    expect(applyActions(state, 'undoChange')).toBe(state);
  });
});

describe('placement', () => {
  const selectedState = applyActions(
    createStateWithGame({ setup: parseStones('B', 'D4 Q16') }),
    'startPlacement',
    { type: 'selectPlacementOption', option: 'move' },
    createPressAction('D4'),
  );

  it('moves the selected stone to an empty point', () => {
    const state = applyActions(selectedState, createPressAction('C3'));

    expect(state.draft.game.setup).toEqual(parseStones('B', 'Q16 C3'));
  });

  it('deselects the selected stone', () => {
    expect(
      applyActions(selectedState, createPressAction('D4')).draft.mode.selectedPoint,
    ).toBeNull();
  });

  it('selects another stone', () => {
    const state = applyActions(selectedState, createPressAction('Q16'));

    expect(state.draft.mode.selectedPoint).toEqual(parsePoint('Q16'));
  });

  it('deletes a stone', () => {
    const state = applyActions(
      selectedState,
      { type: 'selectPlacementOption', option: 'delete' },
      createPressAction('Q16'),
    );

    expect(state.draft.game.setup).toEqual(parseStones('B', 'D4'));
  });

  it('gives White the first move after a handicap', () => {
    expect(getFirstPlayer(selectedState.draft.game)).toBe('W');
  });

  it('keeps a switched first player when the setup changes', () => {
    const state = applyActions(selectedState, 'switchFirstPlayer', createPressAction('C3'));

    expect(getFirstPlayer(state.draft.game)).toBe('B');
  });
});

describe('scoring', () => {
  const markedState = applyActions(
    createStateWithGame({ moves: TEN_MOVES }),
    'startScoring',
    createPressAction('D4'),
  );

  it('clears the marks on resumeGame', () => {
    const state = applyActions(markedState, 'resumeGame', 'startScoring');

    expect(state.draft.mode.marks.deadStones).toEqual([]);
  });

  it.each(['cancelCorrection', 'confirmCorrection'])(
    'keeps the marks through %s of unchanged moves',
    (action) => {
      const state = applyActions(markedState, 'startCorrection', action);

      expect(state.draft.mode.marks.deadStones).toEqual(parsePoints('D4'));
    },
  );

  it('ends when a correction changes the moves', () => {
    const state = applyActions(
      markedState,
      'startCorrection',
      { type: 'stepCursor', offset: -1 },
      'confirmCorrection',
    );

    expect(state.draft.mode.kind).toBe('playing');
  });
});
