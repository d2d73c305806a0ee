import { createEditorStore } from '../../../src/store/editor/editorStore';
import { importFile } from '../../../src/store/storage/importFile';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createFakeFile } from '../../fakes/fakeFiles';
import { flushPromises, loadEditorStore } from '../../support/editorState';
import { TEN_MOVES } from '../../support/games';

let services;
beforeEach(() => {
  services = createFakeServices();
});

function playMoves(store, moves) {
  for (const point of moves) store.getState().dispatch({ type: 'pressPoint', point });
}

async function reloadMoves() {
  await flushPromises();
  return (await loadEditorStore(services)).getState().draft.game.moves;
}

describe('autosave', () => {
  it('writes nothing before the stored draft has loaded', async () => {
    createEditorStore(services).getState().dispatch({ type: 'resetGame' });
    await flushPromises();

    expect(await services.recordStore.loadDraft()).toBeNull();
  });

  it('writes twice for a burst of ten edits', async () => {
    const saveDraft = jest.spyOn(services.recordStore, 'saveDraft');
    playMoves(await loadEditorStore(services), TEN_MOVES);
    await flushPromises();

    expect(saveDraft).toHaveBeenCalledTimes(2);
  });

  it('stores the edits of a failed write with the next edit', async () => {
    const store = await loadEditorStore(services);
    services.database.failWrites();
    playMoves(store, TEN_MOVES.slice(0, 9));
    await flushPromises();
    services.database.clearFailures();
    playMoves(store, TEN_MOVES.slice(9));

    expect(await reloadMoves()).toEqual(TEN_MOVES);
  });
});

describe('overlapping autosave, Save and Import', () => {
  beforeEach(async () => {
    const store = await loadEditorStore(services);
    services.database.clearStatements();
    playMoves(store, TEN_MOVES.slice(0, 5));
    const importing = importFile(createFakeFile('Imported.sgf', '(;B[dd])'), services);
    const saving = store.getState().saveRecord({ name: 'Saved', notes: '' }, 'new');
    playMoves(store, TEN_MOVES.slice(5));
    await Promise.all([importing, saving]);
  });

  it('stores both records', async () => {
    const { summaries } = await services.recordStore.listRecords();

    expect(summaries).toMatchObject([
      { name: 'Imported', moveCount: 1 },
      { name: 'Saved', moveCount: 5 },
    ]);
  });

  it('stores the latest draft', async () => {
    expect(await reloadMoves()).toEqual(TEN_MOVES);
  });

  it('starts no draft write or transaction inside a transaction', () => {
    const log = services.database.statements.join('\n');

    expect(log).not.toMatch(/BEGIN(?:(?!COMMIT).)*(?:BEGIN|INTO draft)/s);
  });
});

describe('loadDraft', () => {
  it('detaches a draft whose record no longer exists', async () => {
    const store = await loadEditorStore(services);
    await store.getState().saveRecord({ name: 'Saved', notes: '' }, 'new');
    await services.recordStore.deleteRecord('id-1');

    expect((await loadEditorStore(services)).getState().draft.sourceRecord).toBeNull();
  });

  it.each([
    ['a cursor past the last move', '"cursor":10', '"cursor":11'],
    ['a point off the board', '"x":3', '"x":19'],
    ['an unknown mode', '"playing"', '"review"'],
  ])('refuses a draft with %s', async (_name, validText, invalidText) => {
    playMoves(await loadEditorStore(services), TEN_MOVES);
    await flushPromises();
    const { recordStore } = services;
    await recordStore.saveDraft((await recordStore.loadDraft()).replace(validText, invalidText));

    expect((await loadEditorStore(services)).getState().loadStatus).toBe('invalidDraft');
  });
});
