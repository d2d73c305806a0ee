import { fireEvent, screen } from '@testing-library/react-native';

import { tapPoints } from '../../support/board';
import { getButton, pressButtons, queryButton, saveGameAs, typeText } from '../../support/controls';
import { FINISHED_GAME, TEN_MOVES } from '../../support/games';
import { advanceTime, readSummaries, renderApp } from '../../support/renderApp';

describe('the first save', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ game: { moves: TEN_MOVES } });
    await pressButtons('Save');
  });

  it('prefills the name', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Game 8 Jan 15:30');
  });

  it('refuses a blank name', async () => {
    await typeText('Name', '  ');
    await pressButtons('Save');

    expect(screen.getByText('A record needs a name.')).toBeOnTheScreen();
  });

  it('shows a toast', async () => {
    await pressButtons('Save');

    expect(screen.getByText('Saved “Game 8 Jan 15:30”')).toBeOnTheScreen();
  });

  it('stores one record on a double tap', async () => {
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await readSummaries(services)).toHaveLength(1);
  });

  it('keeps typed notes when the sheet is closed and reopened', async () => {
    await typeText('Notes', 'Round 2');
    await pressButtons('Close');
    await advanceTime(500);
    await pressButtons('Save');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Round 2');
  });
});

describe('a saved draft', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ game: { moves: TEN_MOVES } });
    await saveGameAs('Round 1');
  });

  it('shows its name in the header', () => {
    expect(screen.getByRole('heading', { name: 'Round 1' })).toBeOnTheScreen();
  });

  it('has unsaved changes after another move', async () => {
    await tapPoints('K10');

    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });

  it.each([
    ['Overwrite', [{ moveCount: 11 }]],
    ['Save as new', [{ moveCount: 11 }, { moveCount: 10 }]],
  ])('stores another move with %s', async (buttonName, expectedSummaries) => {
    await tapPoints('K10');
    await pressButtons('Save', buttonName);

    expect(await readSummaries(services)).toMatchObject(expectedSummaries);
  });

  it('says which stored moves Overwrite would drop', async () => {
    await pressButtons('Correct', 'Step back', 'Step back', 'Confirm', 'Save');

    expect(screen.getByText('Overwrite drops moves 9–10 from “Round 1”.')).toBeOnTheScreen();
  });

  it('says which stored moves Overwrite would change', async () => {
    await pressButtons('Correct', 'Step back', 'Confirm');
    await tapPoints('K10');
    await pressButtons('Save');

    expect(
      screen.getByText('Overwrite changes the stored moves of “Round 1”, starting at move 10.'),
    ).toBeOnTheScreen();
  });

  it('cannot be overwritten after Reset', async () => {
    await pressButtons('Reset', 'Reset', 'Save');

    expect(queryButton('Overwrite')).toBeNull();
  });
});

describe('saving from scoring without a mark or Tally', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ game: FINISHED_GAME });
    await pressButtons('Score', 'Save');
  });

  it('shows the result in the sheet', () => {
    expect(screen.getByText(/White wins by 3.5/)).toBeOnTheScreen();
  });

  it('offers to go back and mark dead stones', async () => {
    await pressButtons('No dead stones are marked');

    expect(getButton('Tally')).toBeOnTheScreen();
  });

  it('stores the result and the completed status', async () => {
    await pressButtons('Save');

    expect(await readSummaries(services)).toMatchObject([{ result: 'W+3.5', status: 'completed' }]);
  });
});
