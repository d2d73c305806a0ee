import { screen } from '@testing-library/react-native';

import { readMarkers, readStones, tapPoints } from '../../support/board';
import {
  dragSlider,
  pressButtons,
  queryButton,
  readRowLabels,
  renderReplay,
  selectOption,
} from '../../support/controls';
import { TEN_MOVES } from '../../support/games';
import { parseMoves } from '../../support/notation';
import { createRecord } from '../../support/records';
import { readSummaries } from '../../support/renderApp';

const RECORDS = [
  createRecord({ moves: parseMoves('D4 Q16 pass D16 resign'), result: 'W+R', status: 'completed' }),
  createRecord({ id: 'record-2', name: 'Other game', moves: TEN_MOVES }),
];

describe('the replay of a resigned game', () => {
  let services;
  beforeEach(async () => {
    services = await renderReplay({ records: RECORDS });
  });

  it.each([
    [['Step forward'], 'Move 1 of 4'],
    [['Last move', 'Step back'], 'Move 3 of 4'],
    [['Last move', 'First move'], 'Move 0 of 4'],
  ])('moves the cursor with %j', async (buttonNames, expectedLabel) => {
    await pressButtons(...buttonNames);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('marks the last move with a dot', async () => {
    await dragSlider(2);

    expect(readMarkers()).toEqual({ Q16: 'dot' });
  });

  it('shows a pass as text', async () => {
    await dragSlider(3);

    expect(screen.getByText('Pass')).toBeOnTheScreen();
  });

  it('returns to the editor on Back', async () => {
    await pressButtons('Back');

    expect(screen.getByText('New record')).toBeOnTheScreen();
  });

  it('loads the quick-switch target at move 0', async () => {
    await pressButtons('Last move');
    await selectOption('Switch record', 'Other game');

    expect(screen.getByLabelText('Move 0 of 10')).toBeOnTheScreen();
  });

  it('returns to the list when the quick-switch target is deleted', async () => {
    await selectOption('Switch record', 'Other game');
    await pressButtons('Delete this record', 'Delete');

    expect(readRowLabels()).toEqual(['Club game, 4 moves, White wins by resignation, 12 Dec 2026']);
  });

  it('copies the moves up to the cursor', async () => {
    await dragSlider(2);
    await pressButtons('Copy');

    expect(services.clipboard.copyText).toHaveBeenCalledWith(
      expect.stringMatching(/;B\[dp\];W\[pd\]\s*\)/),
    );
  });

  it('says what it copied', async () => {
    await dragSlider(2);
    await pressButtons('Copy');

    expect(screen.getByText('Copied moves 1–2')).toBeOnTheScreen();
  });

  it('exports a file named after the record', async () => {
    await pressButtons('Export');

    expect(services.files.shareSgfFile).toHaveBeenCalledWith('Club game.sgf', expect.any(String));
  });

  it('says when the export fails', async () => {
    services.files.shareSgfFile.mockRejectedValueOnce(new Error('Injected share failure'));
    await pressButtons('Export');

    expect(screen.getByText('Could not export, try again')).toBeOnTheScreen();
  });

  it('opens in the editor after the resignation from the last move', async () => {
    await pressButtons('Last move', 'Edit in editor');

    expect(screen.getByRole('radio', { name: 'Match, Ended' })).toBeChecked();
  });

  describe('opened in the editor at move 2', () => {
    beforeEach(async () => {
      await dragSlider(2);
      await pressButtons('Edit in editor');
    });

    it('says that playing replaces the rest', () => {
      expect(screen.getByText('Move 2 of 4. Playing here replaces the rest')).toBeOnTheScreen();
    });

    it('offers to go to the end', async () => {
      await pressButtons('Go to end');

      expect(readStones()).toEqual({ D4: 'B', Q16: 'W', D16: 'W' });
    });

    it('restores the replaced moves on Undo', async () => {
      await tapPoints('K10');
      await pressButtons('Undo');

      expect(screen.getByLabelText('Move 2 of 4')).toBeOnTheScreen();
    });

    it('saves all the moves', async () => {
      await pressButtons('Save', 'Save as new');

      expect(await readSummaries(services)).toContainEqual(
        expect.objectContaining({ id: 'id-1', moveCount: 4, result: 'W+R' }),
      );
    });

    it('is detached from the record when the record is deleted', async () => {
      await pressButtons('Storage', 'Club game', 'Delete this record', 'Delete', 'Editor', 'Save');

      expect(queryButton('Overwrite')).toBeNull();
    });
  });
});

describe('Edit in editor with unsaved work in the editor', () => {
  it.each([
    [['Cancel', 'Back'], 'Move 10'],
    [['Replace'], 'Move 0 of 4'],
  ])('asks first, and after %j shows "%s"', async (buttonNames, expectedLabel) => {
    await renderReplay({ records: RECORDS, game: { moves: TEN_MOVES } });
    await pressButtons('Edit in editor', ...buttonNames);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
