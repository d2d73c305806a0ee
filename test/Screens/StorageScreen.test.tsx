import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeFile, createUnreadableFile } from '../fakes/fakeFiles';
import {
  getButton,
  importFiles,
  pressButtons,
  readRowLabels,
  renderStorage,
  typeText,
} from '../support/controls';
import { createRecord } from '../support/records';

const VALID_SGF = '(;GN[Imported game];B[dd])';

describe('the list', () => {
  beforeEach(() =>
    renderStorage({
      records: [
        createRecord({ id: 'record-2', name: 'Opening study', notes: '100% joseki' }),
        createRecord(),
      ],
    }),
  );

  it.each(['OPENING', 'joseki', '%'])('filters by the search text "%s"', async (searchText) => {
    await typeText('Search names and notes', searchText);

    expect(readRowLabels()).toEqual(['Opening study, 0 moves, 12 Dec 2026']);
  });

  it('says when nothing matches', async () => {
    await typeText('Search names and notes', 'tesuji');

    expect(screen.getByText('No name or notes contain “tesuji”.')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 1],
    ['Cancel', 2],
  ])('answers the delete action with %s and keeps %d rows', async (buttonName, rowCount) => {
    fireEvent(getButton('Club game'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pressButtons(buttonName);

    expect(readRowLabels()).toHaveLength(rowCount);
  });
});

describe('Import', () => {
  let services;
  beforeEach(async () => {
    services = await renderStorage();
  });

  it('does nothing when the picker is cancelled', async () => {
    await importFiles(services, []);

    expect(screen.queryByText(/^Import(ed|ing)/)).toBeNull();
  });

  it('shows a toast after a clean import', async () => {
    await importFiles(services, [
      createFakeFile('a.sgf', VALID_SGF),
      createFakeFile('b.sgf', VALID_SGF),
    ]);

    expect(screen.getByText('Imported 2 records')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    const pendingFile = { name: 'b.sgf', byteCount: 1, readBytes: () => new Promise(() => {}) };
    await importFiles(services, [createFakeFile('a.sgf', VALID_SGF), pendingFile]);

    expect(screen.getByText('Importing 2 of 2')).toBeOnTheScreen();
  });

  it.each([
    ['Cannot read file', createUnreadableFile('game.sgf')],
    ['This is a 13×13 game. Only 19×19 can be imported.', createFakeFile('game.sgf', '(;SZ[13])')],
    ['Imported. Komi 0.5 was changed to 5.5.', createFakeFile('game.sgf', '(;KM[0.5];B[dd])')],
  ])('reports "%s" with the file name', async (reason, file) => {
    await importFiles(services, [file]);

    expect(screen.getByText('game.sgf')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('continues after a failed file', async () => {
    await importFiles(services, [
      createUnreadableFile('a.sgf'),
      createFakeFile('b.sgf', VALID_SGF),
    ]);
    await pressButtons('Done');

    expect(readRowLabels()).toEqual(['Imported game, 1 move, Today']);
  });

  it('does not read a file over 1 MB', async () => {
    const file = { ...createFakeFile('large.sgf', VALID_SGF), byteCount: 1024 * 1024 + 1 };
    await importFiles(services, [file]);

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('says when the picker fails', async () => {
    services.files.pickFiles.mockRejectedValueOnce(new Error('Injected picker failure'));
    await pressButtons('Import');

    expect(screen.getByText('Cannot read file')).toBeOnTheScreen();
  });
});
