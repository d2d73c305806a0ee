import { createEditorState } from '../../../src/store/editor/editorReducer';
import { buildSavedGame, findOverwriteLoss } from '../../../src/store/editor/savedGame';
import { hasUnsavedChanges } from '../../../src/store/editor/selectors';
import { applyActions, createPressAction } from '../../support/editorState';
import { TEN_MOVES } from '../../support/games';
import { parseMoves, parseStones } from '../../support/notation';
import { createRecord } from '../../support/records';

const RECORD = createRecord({ moves: TEN_MOVES, result: 'B+2.5', status: 'completed' });
const LINKED_STATE = applyActions(createEditorState(), {
  type: 'loadRecord',
  record: RECORD,
  moveNumber: 10,
});
const CHANGES = [
  ['a move', [createPressAction('K10')]],
  ['a setup stone', ['startPlacement', createPressAction('K10')]],
  ['another komi', [{ type: 'setKomi', komi: 7.5 }]],
];

describe('a draft loaded from a record', () => {
  it('has no unsaved changes', () => {
    expect(hasUnsavedChanges(LINKED_STATE.draft)).toBe(false);
  });

  it.each(CHANGES)('has unsaved changes after %s', (_name, actions) => {
    expect(hasUnsavedChanges(applyActions(LINKED_STATE, ...actions).draft)).toBe(true);
  });

  it.each(CHANGES)('loses the result after %s', (_name, actions) => {
    const { draft } = applyActions(LINKED_STATE, ...actions);

    expect(buildSavedGame(draft, 'overwrite')).toMatchObject({
      result: null,
      status: 'in_progress',
    });
  });

  it.each([
    ['an undone move', [createPressAction('K10'), 'undoChange']],
    [
      'a reverted komi',
      [
        { type: 'setKomi', komi: 7.5 },
        { type: 'setKomi', komi: 6.5 },
      ],
    ],
    ['a correction that changes nothing', ['startCorrection', 'confirmCorrection']],
    ['the deletion of the record', [{ type: 'detachRecord', recordId: RECORD.id }]],
  ])('keeps the result after %s', (_name, actions) => {
    expect(buildSavedGame(applyActions(LINKED_STATE, ...actions).draft, 'new').result).toBe(
      'B+2.5',
    );
  });

  it('keeps its own komi when the record is renamed', () => {
    const edits = { name: 'Final' };
    const state = applyActions(
      LINKED_STATE,
      { type: 'setKomi', komi: 7.5 },
      { type: 'applyRecordEdits', record: { ...RECORD, ...edits }, edits },
    );

    expect(state.draft.game.komi).toBe(7.5);
  });

  it.each([
    { type: 'detachRecord', recordId: 'record-2' },
    { type: 'applyRecordEdits', record: createRecord({ id: 'record-2' }), edits: { komi: 5.5 } },
  ])('ignores $type for another record', (action) => {
    expect(applyActions(LINKED_STATE, action)).toBe(LINKED_STATE);
  });
});

describe('findOverwriteLoss', () => {
  it.each([
    [null, {}],
    [null, { moves: TEN_MOVES.slice(0, 5) }],
    [{ kind: 'moves', firstMoveNumber: 2 }, { moves: parseMoves('D4 pass') }],
    [{ kind: 'setup' }, { setup: parseStones('B', 'K10') }],
    [{ kind: 'result' }, { result: 'W+T' }],
  ])('returns %j for stored record %#', (expectedLoss, storedFields) => {
    const draft = { ...LINKED_STATE.draft, sourceRecord: { ...RECORD, ...storedFields } };

    expect(findOverwriteLoss(draft)).toEqual(expectedLoss);
  });
});

describe('undoing restartFromSetup', () => {
  const { draft } = applyActions(
    LINKED_STATE,
    'startPlacement',
    { type: 'restartFromSetup', setup: parseStones('B', 'D4') },
    'undoChange',
  );

  it('restores the moves', () => {
    expect(draft.game.moves).toEqual(TEN_MOVES);
  });

  it('does not restore the link to the record', () => {
    expect(draft.sourceRecord).toBeNull();
  });
});
