import * as fc from 'fast-check';

import { KOMI_VALUES } from '../../../src/go/record';
import { findIllegalMoves } from '../../../src/go/validation';
import { PLACEMENT_OPTIONS } from '../../../src/store/editor/draft';
import { getEditorAnnouncement } from '../../../src/store/messages/announcementMessages';
import { createFakeServices } from '../../fakes/createFakeServices';
import { flushPromises, loadEditorStore } from '../../support/editorState';
import { getPropertyOptions } from '../../support/propertyOptions';
import { colorArbitrary, createPointArbitrary } from '../../support/randomGame';

const ACTIONS_PER_RUN = 200;

const ACTION_WEIGHTS = {
  pressPoint: 60,
  pass: 2,
  resign: 1,
  seekToEnd: 1,
  undoChange: 3,
  setKomi: 1,
  resetGame: 1,
  dismissNotice: 1,
  startPlacement: 3,
  selectPlacementOption: 6,
  switchFirstPlayer: 1,
  restartFromSetup: 6,
  endPlacement: 8,
  startScoring: 1,
  tallyScore: 2,
  resumeGame: 6,
  startCorrection: 5,
  startReplacementAt: 3,
  stepCursor: 6,
  seekCursor: 6,
  startReplacement: 5,
  startInsertion: 5,
  removeMovePair: 5,
  cancelPointRequest: 2,
  confirmCorrection: 10,
  cancelCorrection: 2,
  editSaveForm: 1,
  saveRecord: 2,
  loadRecord: 1,
  applyRecordEdits: 1,
  detachRecord: 1,
  restartApp: 4,
};

/** Every action gets every parameter, and reads those that it needs. */
const actionArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  point: createPointArbitrary(4),
  color: colorArbitrary,
  komi: fc.constantFrom(...KOMI_VALUES),
  option: fc.constantFrom(...PLACEMENT_OPTIONS),
  offset: fc.constantFrom(-1, 1),
  cursor: fc.nat(15),
  moveNumber: fc.nat(15),
  target: fc.constantFrom('new', 'overwrite'),
  edits: fc.constant({ name: 'Typed name' }),
});

/** Performs the actions that need the linked record, as the replay screen does. */
async function performRecordAction({ draft, dispatch }, { recordStore }, action) {
  const record = draft.sourceRecord;
  if (record === null) return;
  if (action.type === 'applyRecordEdits') {
    const edits = { komi: action.komi };
    await recordStore.saveRecord({ ...record, ...edits });
    dispatch({ ...action, record: { ...record, ...edits }, edits });
    return;
  }
  if (action.type === 'detachRecord') await recordStore.deleteRecord(record.id);
  dispatch({ ...action, record, recordId: record.id });
}

async function performAction(state, services, action) {
  switch (action.type) {
    case 'saveRecord':
      return state.saveRecord({ name: 'Game', notes: '' }, action.target);
    case 'loadRecord':
    case 'applyRecordEdits':
    case 'detachRecord':
      return performRecordAction(state, services, action);
    case 'restartFromSetup':
      return (
        state.notice?.proposedSetup &&
        state.dispatch({ ...action, setup: state.notice.proposedSetup })
      );
    default:
      return state.dispatch(action);
  }
}

/** Returns the state after each action, and the drafts before and after each restart. */
async function runActions(actions) {
  const services = createFakeServices();
  let store = await loadEditorStore(services);
  const states = [];
  const restarts = [];
  for (const action of actions) {
    if (action.type === 'restartApp') {
      await flushPromises();
      const previousDraft = store.getState().draft;
      store = await loadEditorStore(services);
      restarts.push({ previousDraft, reloadedDraft: store.getState().draft });
    } else {
      await performAction(store.getState(), services, action);
    }
    states.push(store.getState());
  }
  await flushPromises();
  services.database.sqlite.close();
  return { states, restarts };
}

const states = [];
const restarts = [];

beforeAll(async () => {
  const actionsArbitrary = fc.array(actionArbitrary, {
    minLength: ACTIONS_PER_RUN,
    maxLength: ACTIONS_PER_RUN,
  });
  for (const actions of fc.sample(fc.noBias(actionsArbitrary), getPropertyOptions(25))) {
    const run = await runActions(actions);
    states.push(...run.states);
    restarts.push(...run.restarts);
  }
});

describe('random sequences of every editor action', () => {
  it('include a restart in every mode', () => {
    const modeKinds = restarts.map(({ previousDraft }) => previousDraft.mode.kind);

    expect(new Set(modeKinds)).toEqual(new Set(['playing', 'placement', 'scoring', 'correction']));
  });

  it('reload an equal draft after each restart', () => {
    expect(restarts.map(({ reloadedDraft }) => reloadedDraft)).toEqual(
      restarts.map(({ previousDraft }) => previousDraft),
    );
  });

  it('keep the cursor in range', () => {
    const invalidState = states.find(({ draft: { game, mode } }) => {
      const cursor = mode.cursor ?? game.cursor;
      return cursor < 0 || cursor > (mode.pendingMoves ?? game.moves).length;
    });

    expect(invalidState).toBeUndefined();
  });

  it('add no illegal move to the game', () => {
    const invalidState = states.find(
      ({ draft: { game } }) => findIllegalMoves(game.setup, game.moves).length > 0,
    );

    expect(invalidState).toBeUndefined();
  });

  it('keep a resignation as the last move', () => {
    const invalidState = states.find(({ draft }) =>
      draft.game.moves.slice(0, -1).some(({ kind }) => kind === 'resign'),
    );

    expect(invalidState).toBeUndefined();
  });

  it('give every state a complete announcement', () => {
    expect(states.map(getEditorAnnouncement).join('\n')).not.toMatch(/undefined|null|NaN/);
  });
});
