import { screen } from '@testing-library/react-native';

import { createFakeFile } from '../fakes/fakeFiles';
import { readStones, readTerritory, tapPoints } from '../support/board';
import {
  dragSlider,
  importFiles,
  playMoves,
  pressButtons,
  readRowLabels,
  renderReplay,
  renderStorage,
  saveGameAs,
} from '../support/controls';
import {
  CAPTURE_SEQUENCE,
  FINISHED_GAME,
  KO_SEQUENCE,
  SAMPLE_SGF,
  TEN_MOVES,
} from '../support/games';
import { parseBoardDiagram, parseMoves } from '../support/notation';
import { createRecord } from '../support/records';
import { renderApp } from '../support/renderApp';

const FIFTY_NODES = String(SAMPLE_SGF)
  .match(/;[BW]\[\w\w\]/g)
  .slice(0, 50)
  .join('');
const TEST_SGF = `(;GM[1]SZ[19]KM[7.5]GN[Test]${FIFTY_NODES})`;

async function importTestRecord() {
  const services = await renderStorage();
  await importFiles(services, [createFakeFile('game.sgf', TEST_SGF)]);
  return services;
}

describe('1. Fresh install', () => {
  beforeEach(() => renderStorage());

  it('shows the empty-state message', () => {
    expect(
      screen.getByLabelText('No records yet. Save a game or import an SGF file.'),
    ).toBeOnTheScreen();
  });

  it('lists no rows', () => {
    expect(readRowLabels()).toEqual([]);
  });
});

describe('2. Capture', () => {
  beforeEach(async () => {
    await renderApp();
    await playMoves(CAPTURE_SEQUENCE);
  });

  it('removes the white stone at D5', () => {
    expect(readStones()).toEqual({ D4: 'B', C5: 'B', E5: 'B', D6: 'B' });
  });

  it('counts the capture', () => {
    expect(screen.getByLabelText('Black captures 1')).toBeOnTheScreen();
  });
});

describe('3. Ko', () => {
  beforeEach(async () => {
    await renderApp({ game: { moves: parseMoves(KO_SEQUENCE) } });
    await playMoves('E4');
  });

  it('rejects the immediate retake', () => {
    expect(readStones()).not.toHaveProperty('E4');
  });

  it('shows the ko message', () => {
    expect(screen.getByText('Ko: play elsewhere first')).toBeOnTheScreen();
  });
});

describe('4. Save', () => {
  it('lists the record under In progress', async () => {
    await renderApp({ game: { moves: TEN_MOVES } });
    await saveGameAs('Club game');
    await pressButtons('Storage');

    expect(screen.getByRole('heading', { name: 'In progress 1' })).toBeOnTheScreen();
    expect(readRowLabels()).toEqual(['Club game, 10 moves, Today']);
  });
});

describe('5. Correction', () => {
  beforeEach(async () => {
    await renderApp({ game: { moves: TEN_MOVES } });
    await pressButtons('Correct', 'Step back', 'Step back', 'Step back', 'Confirm');
  });

  it('leaves 7 moves', () => {
    expect(screen.getByLabelText('Move 7')).toBeOnTheScreen();
  });

  it('gives White the turn', () => {
    expect(screen.getByText('White to play · dropped 3 moves')).toBeOnTheScreen();
  });
});

describe('6. Correction cancel', () => {
  beforeEach(async () => {
    await renderApp({ game: { moves: TEN_MOVES } });
    await pressButtons('Correct', 'Step back', 'Step back', 'Cancel');
  });

  it('shows move 10', () => {
    expect(screen.getByLabelText('Move 10')).toBeOnTheScreen();
  });

  it('keeps all moves', () => {
    expect(screen.getByLabelText('Go board, 5 black and 5 white stones')).toBeOnTheScreen();
  });
});

describe('7. Resign', () => {
  beforeEach(async () => {
    await renderApp({ game: { moves: TEN_MOVES }, records: [createRecord()] });
    await pressButtons('Resign', 'Resign');
    await saveGameAs('Resigned game');
    await pressButtons('Storage');
  });

  it('shows the result W+R', () => {
    expect(screen.getByText('W+R')).toBeOnTheScreen();
  });

  it('lists the record under Completed, below the in-progress rows', () => {
    expect(screen.getByRole('heading', { name: 'Completed 1' })).toBeOnTheScreen();
    expect(readRowLabels()).toEqual([
      'Club game, 0 moves, 12 Dec 2026',
      'Resigned game, 10 moves, White wins by resignation, Today',
    ]);
  });
});

describe('8. Tally', () => {
  beforeEach(async () => {
    await renderApp({ game: FINISHED_GAME });
    await pressButtons('Score', 'Tally');
  });

  it('sums territory, captures and the default komi', () => {
    expect(screen.getByText('30 territory + 5 captures')).toBeOnTheScreen();
    expect(screen.getByText('28 territory + 4 captures + 6.5 komi')).toBeOnTheScreen();
  });

  it('shows the winner and the margin', () => {
    expect(screen.getByText('White wins by 3.5')).toBeOnTheScreen();
  });
});

describe('9. Seki exclusion', () => {
  // The inner groups have one eye each, A19 and E19, and share the liberty C19.
  const setup = parseBoardDiagram(`
    .X.O.OX
    XXXOOOX
    OOOXXXX
  `);

  beforeEach(async () => {
    await renderApp({ game: { setup } });
    await pressButtons('Score');
  });

  it('counts the eye while it is not excluded', async () => {
    await pressButtons('Tally');

    expect(screen.getByText('1 territory + 0 captures')).toBeOnTheScreen();
  });

  it('does not show the tapped point as territory', async () => {
    await tapPoints('A19');
    await pressButtons('Tally');

    expect(readTerritory().coordinates).toEqual(['E19']);
  });

  it('lowers the count by 1', async () => {
    await tapPoints('A19');
    await pressButtons('Tally');

    expect(screen.getByText('0 territory + 0 captures')).toBeOnTheScreen();
  });
});

describe('10. Import', () => {
  beforeEach(importTestRecord);

  it('lists a row named Test', () => {
    expect(readRowLabels()).toEqual(['Test, 50 moves, Today']);
  });

  it('keeps komi 7.5', async () => {
    await pressButtons('Test');

    expect(screen.getByText('Komi 7.5', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('replays to move 50 of 50', async () => {
    await pressButtons('Test', 'Last move');

    expect(screen.getByLabelText('Move 50 of 50')).toBeOnTheScreen();
  });
});

describe('11. Slider and export round trip', () => {
  it('shows the board at the move that the slider selects', async () => {
    await importTestRecord();
    await pressButtons('Test');
    await dragSlider(25);

    expect(screen.getByLabelText('Go board, 13 black and 12 white stones')).toBeOnTheScreen();
  });

  it('imports the exported file with the same move count and komi', async () => {
    const services = await importTestRecord();
    await pressButtons('Test');
    await dragSlider(25);
    await pressButtons('Export', 'Storage');
    await importFiles(services, [createFakeFile(...services.files.shareSgfFile.mock.lastCall)]);

    const { summaries } = await services.recordStore.listRecords();
    expect(summaries).toMatchObject([
      { moveCount: 50, komi: 7.5 },
      { moveCount: 50, komi: 7.5 },
    ]);
  });
});

describe('12. Delete', () => {
  it('returns to the list without the row', async () => {
    await renderReplay({
      records: [createRecord(), createRecord({ id: 'record-2', name: 'Other game' })],
    });
    await pressButtons('Delete this record', 'Delete');

    expect(readRowLabels()).toEqual(['Other game, 0 moves, 12 Dec 2026']);
  });
});
