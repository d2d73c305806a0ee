import { screen } from '@testing-library/react-native';

import { createFakeServices } from './fakes/createFakeServices';
import { createFakeFile } from './fakes/fakeFiles';
import { readStones, tapPoints } from './support/board';
import {
  importFiles,
  pressButtons,
  readRowLabels,
  renderReplay,
  renderStorage,
} from './support/controls';
import { TEN_MOVES } from './support/games';
import { parseMoves } from './support/notation';
import { createRecord } from './support/records';
import { readStoredMoves, readSummaries, renderApp } from './support/renderApp';

let services;
beforeEach(() => {
  services = createFakeServices();
});

describe('the splash screen', () => {
  it('stays while the draft is loading', async () => {
    services.recordStore.loadDraft = () => new Promise(() => {});
    await renderApp({ services });

    expect(services.hideSplashScreen).not.toHaveBeenCalled();
  });

  it('is hidden when the draft has loaded', async () => {
    await renderApp({ services });

    expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  });
});

describe('a database that cannot be used', () => {
  it('opens on Retry once the failure has cleared', async () => {
    services.database.failOpen();
    await renderApp({ services });
    services.database.clearFailures();
    await pressButtons('Retry');

    expect(screen.getByText('New record')).toBeOnTheScreen();
  });

  it('asks for an update when its schema is newer', async () => {
    services.database.sqlite.exec('PRAGMA user_version = 99');
    await renderApp({ services });

    expect(screen.getByText('Update Tejun to continue')).toBeOnTheScreen();
  });
});

describe('an invalid stored draft', () => {
  beforeEach(async () => {
    await services.recordStore.saveDraft('{"game":');
    await renderApp({ services, records: [createRecord()] });
  });

  it('does not block the saved records', async () => {
    await pressButtons('Storage');

    expect(readRowLabels()).toHaveLength(1);
  });

  it('is not overwritten by a retry or a deletion', async () => {
    await pressButtons('Retry', 'Storage', 'Club game', 'Delete this record', 'Delete');

    expect(await services.recordStore.loadDraft()).toBe('{"game":');
  });

  it('is replaced when the user starts a new game', async () => {
    await pressButtons('Start a new game', 'Start new game');

    expect(await readStoredMoves(services)).toEqual([]);
  });
});

describe('a failed autosave', () => {
  beforeEach(async () => {
    await renderApp({ services });
    services.database.failWrites();
    await tapPoints('D4');
  });

  it('shows the error', () => {
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });

  it('writes the draft on Retry', async () => {
    services.database.clearFailures();
    await pressButtons('Retry');

    expect(await readStoredMoves(services)).toEqual(parseMoves('D4'));
  });
});

describe('a failed Save', () => {
  beforeEach(async () => {
    await renderApp({ services, game: { moves: TEN_MOVES } });
    services.database.failStatement(/^INSERT INTO moves/);
    await pressButtons('Save', 'Save');
  });

  it('shows the error', () => {
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });

  it('stores the whole game once on a retry', async () => {
    services.database.clearFailures();
    await pressButtons('Save');

    expect(await readSummaries(services)).toMatchObject([{ moveCount: 10 }]);
  });
});

describe('failures in storage', () => {
  it('reports a file that could not be written', async () => {
    await renderStorage({ services });
    services.database.failWrites();
    await importFiles(services, [createFakeFile('game.sgf', '(;B[dd])')]);

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });

  it('says when a record could not be deleted', async () => {
    await renderReplay({ services, records: [createRecord()] });
    services.database.failWrites();
    await pressButtons('Delete this record', 'Delete');

    expect(screen.getByText('Could not delete, try again')).toBeOnTheScreen();
  });

  it('lists the records on Retry after a failed read', async () => {
    await renderApp({ services, records: [createRecord()] });
    services.database.failReads();
    await pressButtons('Storage');
    services.database.clearFailures();
    await pressButtons('Retry');

    expect(readRowLabels()).toHaveLength(1);
  });

  it('opens a record on Retry after a failed read', async () => {
    await renderStorage({ services, records: [createRecord()] });
    services.database.failReads();
    await pressButtons('Club game');
    services.database.clearFailures();
    await pressButtons('Retry');

    expect(screen.getByLabelText('Move 0 of 0')).toBeOnTheScreen();
  });
});

describe('an error thrown inside a component', () => {
  let errorSpy;
  beforeEach(async () => {
    errorSpy = jest.spyOn(console, 'error').mockImplementation();
    services.keepAwake.acquireLock.mockImplementationOnce(() => {
      throw new Error('Injected component failure');
    });
    await renderApp({ services, game: { moves: parseMoves('D4') } });
  });
  afterEach(() => errorSpy.mockRestore());

  it('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('keeps the draft', async () => {
    await pressButtons('Back to the editor');

    expect(readStones()).toEqual({ D4: 'B' });
  });
});
