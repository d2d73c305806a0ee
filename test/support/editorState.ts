import { createDraft } from '../../src/store/editor/draft';
import { createEditorState, reduceEditor } from '../../src/store/editor/editorReducer';
import { createEditorStore } from '../../src/store/editor/editorStore';
import { createGame, setMoves } from '../../src/store/editor/game';
import { parsePoint } from './notation';

export function createEditorGame({ moves = [], ...overrides }) {
  return { ...setMoves(createGame(6.5), moves), ...overrides };
}

export function createStateWithGame(game) {
  return createEditorState(createDraft(createEditorGame(game)));
}

/** Applies `actions` in order; a string stands for the action of that type. */
export function applyActions(state, ...actions) {
  return actions.reduce(
    (current, action) =>
      reduceEditor(current, typeof action === 'string' ? { type: action } : action),
    state,
  );
}

export function createPressAction(coordinate) {
  return { type: 'pressPoint', point: parsePoint(coordinate) };
}

export async function loadEditorStore(services) {
  const store = createEditorStore(services);
  await store.getState().loadDraft();
  return store;
}

/** Resolves after every promise chain that needs no timer, such as a write to the test database. */
export function flushPromises() {
  return new Promise(setImmediate);
}
