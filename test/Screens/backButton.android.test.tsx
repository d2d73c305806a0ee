import { screen } from '@testing-library/react-native';

import { readStones, tapPoints } from '../support/board';
import {
  getRadio,
  pressAndroidBack,
  pressButtons,
  readRowLabels,
  renderReplay,
  typeText,
} from '../support/controls';
import { TEN_MOVES } from '../support/games';
import { createRecord } from '../support/records';
import { renderApp } from '../support/renderApp';

describe('the back button in the editor', () => {
  beforeEach(() => renderApp({ game: { moves: TEN_MOVES } }));

  it.each(['Save', 'Reset', 'Resign', 'Score', 'Storage'])(
    'returns to the game from %s',
    async (name) => {
      await pressButtons(name);
      await pressAndroidBack();

      expect(getRadio('Match, In game')).toBeChecked();
    },
  );

  it('cancels a correction', async () => {
    await pressButtons('Correct', 'Step back');
    await pressAndroidBack();

    expect(screen.getByLabelText('Move 10')).toBeOnTheScreen();
  });

  it('closes the fix sheet and stays in correction', async () => {
    await pressButtons('Correct', 'Fix move 10');
    await pressAndroidBack();

    expect(screen.getByLabelText('Move 10 of 10')).toBeOnTheScreen();
  });

  it('does not end scoring from the storage screen', async () => {
    await pressButtons('Score', 'Storage');
    await pressAndroidBack();

    expect(getRadio('Match, Scoring')).toBeChecked();
  });

  it.each([
    ['Keep scoring', 'Match, Scoring'],
    ['Discard', 'Match, In game'],
  ])('asks before it clears scoring marks, and %s gives "%s"', async (buttonName, modeLabel) => {
    await pressButtons('Score');
    await tapPoints('D4');
    await pressAndroidBack();
    await pressButtons(buttonName);

    expect(getRadio(modeLabel)).toBeChecked();
  });

  describe('after an edit', () => {
    beforeEach(async () => {
      await tapPoints('D4');
      await pressButtons('Fix move 1');
      await tapPoints('C3');
      await pressAndroidBack();
    });

    it('keeps the edit on Keep fixing', async () => {
      await pressButtons('Keep fixing');

      expect(readStones()).toHaveProperty('C3');
    });

    it('discards the edit on Discard', async () => {
      await pressButtons('Discard');

      expect(readStones()).not.toHaveProperty('C3');
    });
  });
});

describe('the back button on the replay screen', () => {
  it('returns to a list that shows the typed name', async () => {
    await renderReplay({ records: [createRecord()] });
    await typeText('Name', 'Final');
    await pressAndroidBack();

    expect(readRowLabels()).toEqual(['Final, 0 moves, Today']);
  });
});
