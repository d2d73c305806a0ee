import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { emitTouch, getTouchAt, readMarkers, readStones, tapPoints } from '../../support/board';
import { getButton, getRadio, playMoves, pressButtons } from '../../support/controls';
import { TEN_MOVES, THOUSAND_PASSES } from '../../support/games';
import { parseMoves } from '../../support/notation';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';

describe('a new game', () => {
  beforeEach(() => renderApp());

  it('starts in Match', () => {
    expect(getRadio('Match, In game')).toBeChecked();
  });

  it('disables Correct', () => {
    expect(getButton('Correct')).toBeDisabled();
  });
});

describe('playing a stone', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp();
    await tapPoints('Q16');
  });

  it('names the side to move and the last move', () => {
    expect(screen.getByText('White to play · last move Black Q16')).toBeOnTheScreen();
  });

  it('marks the stone with a dot', () => {
    expect(readMarkers()).toEqual({ Q16: 'dot' });
  });

  it('plays one light haptic', () => {
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('announces the move', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Move 1, Black Q16',
    );
  });

  it('is reverted by Undo', async () => {
    await pressButtons('Undo');

    expect(readStones()).toEqual({});
  });

  it('survives a restart', async () => {
    await restartApp(services);

    expect(readStones()).toEqual({ Q16: 'B' });
  });
});

describe('a refused move', () => {
  it.each([
    ['Suicide not allowed', parseMoves('A2 K10 B1'), 'A1'],
    ['Q16 is taken by move 2', TEN_MOVES, 'Q16'],
    ['A record holds at most 1,000 moves', THOUSAND_PASSES, 'K10'],
  ])('shows "%s"', async (message, moves, coordinate) => {
    await renderApp({ game: { moves } });
    await playMoves(coordinate);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('leaves Undo available beside the offered fix', async () => {
    await renderApp();
    await tapPoints('Q16 Q16');
    await pressButtons('Undo');

    expect(readStones()).toEqual({});
  });

  it('plays the error haptic', async () => {
    const { haptics } = await renderApp({ game: { moves: TEN_MOVES } });
    await tapPoints('Q16');

    expect(haptics.playError).toHaveBeenCalledTimes(1);
  });
});

describe('pressing and dragging', () => {
  beforeEach(async () => {
    await renderApp();
    await emitTouch('down', getTouchAt('D4'));
  });

  it('shows the magnifier for a held touch', async () => {
    await advanceTime(200);

    expect(screen.getByText('D4')).toBeOnTheScreen();
  });

  it('names the point under the finger', async () => {
    await emitTouch('move', getTouchAt('G4'));

    expect(screen.getByText('Lift to play G4 · slide off the board to cancel')).toBeOnTheScreen();
  });

  it('plays where the finger lifts', async () => {
    await emitTouch('move', getTouchAt('G4'));
    await emitTouch('up', getTouchAt('G4'));

    expect(readStones()).toEqual({ G4: 'B' });
  });

  it('plays nothing when the finger lifts off the board', async () => {
    await emitTouch('up', { x: 100, y: 420 });

    expect(readStones()).toEqual({});
  });

  it('plays nothing after a second finger', async () => {
    await emitTouch('down', getTouchAt('Q16'), 2);
    await emitTouch('up', getTouchAt('Q16'), 1);
    await emitTouch('up', getTouchAt('D4'), 0);

    expect(readStones()).toEqual({});
  });

  it('plays nothing after the system cancels the touch', async () => {
    await emitTouch('cancel', getTouchAt('D4'));
    await emitTouch('up', getTouchAt('D4'));

    expect(readStones()).toEqual({});
  });
});

describe('the keep-awake lock', () => {
  let keepAwake;
  beforeEach(async () => {
    ({ keepAwake } = await renderApp());
  });

  it('is held during a game', () => {
    expect(keepAwake.acquireLock).toHaveBeenCalledTimes(1);
    expect(keepAwake.releaseLock).not.toHaveBeenCalled();
  });

  it.each([
    ['a resignation', ['Resign', 'Resign']],
    ['a tally', ['Score', 'Tally']],
    ['leaving the editor', ['Storage']],
  ])('is released by %s', async (_name, buttons) => {
    await pressButtons(...buttons);

    expect(keepAwake.releaseLock).toHaveBeenCalledTimes(1);
  });
});
