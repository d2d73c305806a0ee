import { screen } from '@testing-library/react-native';

import {
  isBoardReadOnly,
  readMarkers,
  readStones,
  readTerritory,
  tapPoints,
} from '../../support/board';
import { playMoves, pressButtons, selectOption, selectRadios } from '../../support/controls';
import { CAPTURE_SEQUENCE, FINISHED_GAME, TEN_MOVES } from '../../support/games';
import { parseMoves } from '../../support/notation';
import { renderApp, restartApp } from '../../support/renderApp';

describe('placement on an empty board', () => {
  beforeEach(async () => {
    await renderApp();
    await selectRadios('Placement');
  });

  it.each([
    ['Black & White', { D4: 'B', Q16: 'W' }],
    ['Black only', { D4: 'B', Q16: 'B' }],
    ['White only', { D4: 'W', Q16: 'W' }],
  ])('adds stones with %s', async (option, expectedStones) => {
    await selectRadios(option);
    await tapPoints('D4 Q16');

    expect(readStones()).toEqual(expectedStones);
  });

  it('says which colour comes next', async () => {
    await tapPoints('D4');

    expect(screen.getByText('White next · tap a point to add a stone')).toBeOnTheScreen();
  });

  it('highlights the stone that Move selects', async () => {
    await tapPoints('C6');
    await selectRadios('Move');
    await tapPoints('C6');

    expect(readMarkers()).toEqual({ C6: 'ring' });
  });

  it('lets the user switch the first player', async () => {
    await pressButtons('Black plays first');
    await selectRadios('Match');
    await tapPoints('D4');

    expect(readStones()).toEqual({ D4: 'W' });
  });
});

describe('a setup stone that makes a move illegal', () => {
  beforeEach(async () => {
    await renderApp({ game: { moves: parseMoves(CAPTURE_SEQUENCE) } });
    await selectRadios('Placement');
    await tapPoints('D5');
  });

  it('says why', () => {
    expect(screen.getByText(/With this change, move 2 lands on a stone/)).toBeOnTheScreen();
  });

  it('is not added on Cancel', async () => {
    await pressButtons('Cancel');

    expect(readStones()).not.toHaveProperty('D5');
  });

  it('joins the position as a new setup on request', async () => {
    await pressButtons('Continue as new setup');

    expect(readStones()).toEqual({ D4: 'B', C5: 'B', D5: 'B', E5: 'B', D6: 'B' });
  });
});

describe('Resign', () => {
  beforeEach(async () => {
    await renderApp({ game: { moves: TEN_MOVES } });
    await pressButtons('Resign');
  });

  it('names the side to move', () => {
    expect(screen.getByText('Resign as Black?')).toBeOnTheScreen();
  });

  it('lets the other side resign', async () => {
    await selectRadios('White resigns');
    await pressButtons('Resign');

    expect(screen.getByText('Black wins by resignation')).toBeOnTheScreen();
  });

  it('makes the board read-only', async () => {
    await pressButtons('Resign');

    expect(isBoardReadOnly()).toBe(true);
  });

  it('leaves only the controls that save, revert or leave the game enabled', async () => {
    await pressButtons('Resign');

    const buttons = screen.getAllByRole('button', { disabled: false });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Storage',
      'Save',
      'Undo',
      'Reset',
      'Correct',
    ]);
  });
});

describe('scoring after two passes', () => {
  let services;
  beforeEach(async () => {
    const moves = [...FINISHED_GAME.moves, ...parseMoves('K10 K19')];
    services = await renderApp({ game: { ...FINISHED_GAME, moves } });
    await playMoves('pass pass');
  });

  it('shows faint territory before Tally', () => {
    expect(readTerritory().isFaint).toBe(true);
  });

  it('adds a dead stone to the captures', async () => {
    await tapPoints('K19');

    expect(screen.getByLabelText('Black captures 6')).toBeOnTheScreen();
  });

  it('recounts when a mark changes after Tally', async () => {
    await pressButtons('Tally');
    await tapPoints('K19');

    expect(screen.getByText('White wins by 2.5')).toBeOnTheScreen();
  });

  it('recounts when the komi changes after Tally', async () => {
    await pressButtons('Tally');
    await selectOption('Komi', '7.5');

    expect(screen.getByText('White wins by 29.5')).toBeOnTheScreen();
  });

  it('keeps the marks across a restart', async () => {
    await tapPoints('K19 K1');
    await restartApp(services);

    expect(readMarkers()).toEqual({ K19: 'fadedStone', K1: 'cross' });
  });

  it('keeps the passes on Resume', async () => {
    await pressButtons('Resume');

    expect(screen.getByText('Black to play · White passed')).toBeOnTheScreen();
  });
});

describe('Reset', () => {
  beforeEach(async () => {
    await renderApp({ game: { moves: TEN_MOVES } });
    await pressButtons('Reset');
  });

  it('warns about unsaved changes', () => {
    expect(screen.getByText(/Your unsaved changes will be lost/)).toBeOnTheScreen();
  });

  it('clears the board when confirmed', async () => {
    await pressButtons('Reset');

    expect(readStones()).toEqual({});
  });
});
