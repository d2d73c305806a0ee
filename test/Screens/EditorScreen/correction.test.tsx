import { fireEvent, screen } from '@testing-library/react-native';

import { isBoardReadOnly, readMarkers, readStones, tapPoints } from '../../support/board';
import { getButton, pressButtons, queryButton } from '../../support/controls';
import { CAPTURE_SEQUENCE, KO_SEQUENCE, TEN_MOVES, THOUSAND_PASSES } from '../../support/games';
import { parseMoves } from '../../support/notation';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';

async function renderCorrection(moves = TEN_MOVES) {
  const services = await renderApp({ game: { moves } });
  await pressButtons('Correct');
  return services;
}

describe('entering correction', () => {
  beforeEach(() => renderCorrection());

  it('says what to do', () => {
    expect(screen.getByText('Step back to the move you want to resume from')).toBeOnTheScreen();
  });

  it('makes the board read-only', () => {
    expect(isBoardReadOnly()).toBe(true);
  });

  it.each(['Save', 'Storage', 'Step forward'])('disables %s', (name) => {
    expect(getButton(name)).toBeDisabled();
  });

  it('hides the other editor controls', () => {
    expect(queryButton(/^(Pass|Reset|Resign|Score|Undo|Komi)$/)).toBeNull();
  });
});

describe('moving the cursor', () => {
  it('restores a captured stone', async () => {
    await renderCorrection(parseMoves(CAPTURE_SEQUENCE));
    await pressButtons('Step back');

    expect(readStones()).toEqual({ D4: 'B', D5: 'W', C5: 'B', E5: 'B' });
  });

  it('restores the capture count', async () => {
    await renderCorrection(parseMoves(CAPTURE_SEQUENCE));
    await pressButtons('Step back');

    expect(screen.getByLabelText('Black captures 0')).toBeOnTheScreen();
  });

  it('disables Step back at move 0', async () => {
    await renderCorrection(parseMoves('D4'));
    await pressButtons('Step back');

    expect(getButton('Step back')).toBeDisabled();
  });

  it('repeats a held step until it is released', async () => {
    await renderCorrection();
    fireEvent(getButton('Step back'), 'longPress');
    await advanceTime(250);
    fireEvent(getButton('Step back'), 'pressOut');
    await advanceTime(250);

    expect(screen.getByLabelText('Move 6 of 10')).toBeOnTheScreen();
  });

  it('mounts only a window of the timeline at 1,000 moves', async () => {
    await renderCorrection(THOUSAND_PASSES);

    expect(screen.getAllByLabelText(/passes$/)).toHaveLength(7);
  });
});

describe('after tapping move 7 of 10 in the timeline', () => {
  let services;
  beforeEach(async () => {
    services = await renderCorrection();
    await pressButtons('Move 7, Black R14');
  });

  it('names the moves that Confirm drops', () => {
    expect(screen.getByText('Confirm drops moves 8–10')).toBeOnTheScreen();
  });

  it('highlights the side to move', () => {
    expect(screen.getByLabelText('White captures 0')).toBeSelected();
  });

  it('numbers five moves and outlines the later ones', () => {
    expect(readMarkers()).toEqual({
      Q4: 'plain 3',
      D16: 'plain 4',
      C14: 'plain 5',
      F17: 'plain 6',
      R14: 'ringed 7',
      O17: 'dashed 8',
      K4: 'dashed 9',
      K16: 'dashed 10',
    });
  });

  it('reverts a whole Confirm with one Undo', async () => {
    await pressButtons('Confirm', 'Undo');

    expect(screen.getByLabelText('Move 10')).toBeOnTheScreen();
  });

  it('reopens at the same cursor after a restart', async () => {
    await restartApp(services);

    expect(screen.getByLabelText('Move 7 of 10')).toBeOnTheScreen();
  });

  it('can be cancelled after a restart', async () => {
    await restartApp(services);
    await pressButtons('Cancel');

    expect(screen.getByLabelText('Move 10')).toBeOnTheScreen();
  });
});

describe('Confirm', () => {
  it('restores the ko restriction', async () => {
    await renderCorrection(parseMoves(`${KO_SEQUENCE} Q16`));
    await pressButtons('Step back', 'Confirm');
    await tapPoints('E4');

    expect(screen.getByText('Ko: play elsewhere first')).toBeOnTheScreen();
  });

  it('takes back a resignation after one step', async () => {
    await renderCorrection(parseMoves('D4 Q16 resign'));
    await pressButtons('Step back', 'Confirm');

    expect(screen.getByText('Black to play · game corrected')).toBeOnTheScreen();
  });
});
