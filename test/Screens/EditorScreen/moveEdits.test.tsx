import { screen } from '@testing-library/react-native';

import { readMarkers, readStones, tapPoints } from '../../support/board';
import { getButton, pressButtons, queryButton } from '../../support/controls';
import { CAPTURE_SEQUENCE, SAMPLE_MOVES } from '../../support/games';
import { parseMoves } from '../../support/notation';
import { readStoredMoves, renderApp, restartApp } from '../../support/renderApp';

const SIX_MOVES = 'D4 Q16 Q4 D16 C14 F17';

async function renderGame(moveText) {
  return renderApp({ game: { moves: parseMoves(moveText) } });
}

async function openEditSheet(moveNumber) {
  await pressButtons(new RegExp(`^Move ${moveNumber},`), `Fix move ${moveNumber}`);
}

async function changePoint(moveNumber, coordinate) {
  await openEditSheet(moveNumber);
  await pressButtons('Change its point');
  await tapPoints(coordinate);
}

describe('a tap on the stone of move 37 of 120, then the offered fix', () => {
  const moves = SAMPLE_MOVES.slice(0, 120);
  let services;
  beforeEach(async () => {
    services = await renderApp({ game: { moves } });
    await tapPoints('C2');
    await pressButtons('Fix move 37');
  });

  it('names the move and colour that the board waits for', () => {
    expect(screen.getByText('Where was Black’s move 37?')).toBeOnTheScreen();
  });

  it('refuses an illegal point as in play', async () => {
    await tapPoints('K10');

    expect(screen.getByText('K10 is taken by move 1')).toBeOnTheScreen();
  });

  it('says what changed', async () => {
    await tapPoints('E2');

    expect(screen.getByText('Move 37 changed from C2 to E2. All 120 moves kept')).toBeOnTheScreen();
  });

  it('completes the repair with the point and Confirm', async () => {
    await tapPoints('E2');
    await pressButtons('Confirm');

    expect(screen.getByText('Black to play · game corrected')).toBeOnTheScreen();
  });

  it('keeps the other 119 moves', async () => {
    await tapPoints('E2');
    await pressButtons('Confirm');

    expect(await readStoredMoves(services)).toEqual([
      ...moves.slice(0, 36),
      ...parseMoves('E2'),
      ...moves.slice(37),
    ]);
  });

  it('returns to the game on Back', async () => {
    await pressButtons('Back');

    expect(screen.getByLabelText('Move 120')).toBeOnTheScreen();
  });
});

describe('edits from the sheet', () => {
  let services;
  beforeEach(async () => {
    services = await renderGame(SIX_MOVES);
    await pressButtons('Correct');
  });

  it('inserts a pair', async () => {
    await openEditSheet(2);
    await pressButtons('Insert two moves after it');
    await tapPoints('K10 L10');
    await pressButtons('Confirm');

    expect(await readStoredMoves(services)).toEqual(parseMoves('D4 Q16 K10 L10 Q4 D16 C14 F17'));
  });

  it('inserts a pair at move 0', async () => {
    await pressButtons('Start of the game', 'Fix the start', 'Insert two moves');
    await tapPoints('K10 L10');
    await pressButtons('Confirm');

    expect(await readStoredMoves(services)).toEqual(parseMoves(`K10 L10 ${SIX_MOVES}`));
  });

  it('discards half of an insertion on Back', async () => {
    await openEditSheet(2);
    await pressButtons('Insert two moves after it');
    await tapPoints('K10');
    await pressButtons('Back');

    expect(readStones()).toEqual({ D4: 'B', Q16: 'W' });
  });

  it('removes a pair', async () => {
    await openEditSheet(2);
    await pressButtons('Remove moves 2 and 3', 'Confirm');

    expect(await readStoredMoves(services)).toEqual(parseMoves('D4 D16 C14 F17'));
  });

  it('offers no removal at the last move', async () => {
    await openEditSheet(6);

    expect(queryButton(/^Remove/)).toBeNull();
  });

  it('swaps two stones with two edits', async () => {
    await changePoint(2, 'C14');
    await changePoint(5, 'Q16');
    await pressButtons('Confirm');

    expect(await readStoredMoves(services)).toEqual(parseMoves('D4 C14 Q4 D16 Q16 F17'));
  });

  it('discards several edits on Cancel', async () => {
    await changePoint(1, 'K10');
    await openEditSheet(3);
    await pressButtons('Remove moves 3 and 4', 'Cancel');

    expect(readStones()).toEqual({ D4: 'B', Q16: 'W', Q4: 'B', D16: 'W', C14: 'B', F17: 'W' });
  });

  it('continues after a restart in mid-fix', async () => {
    await changePoint(1, 'C3');
    await openEditSheet(2);
    await pressButtons('Insert two moves after it');
    await tapPoints('K10');
    await restartApp(services);
    await tapPoints('L10');
    await pressButtons('Confirm');

    expect(await readStoredMoves(services)).toEqual(parseMoves('C3 Q16 K10 L10 Q4 D16 C14 F17'));
  });

  describe('when an edit makes move 5 illegal', () => {
    beforeEach(() => changePoint(2, 'C14'));

    it('disables Confirm', () => {
      expect(getButton('Confirm')).toBeDisabled();
    });

    it('marks the move on the board', () => {
      expect(readMarkers()).toHaveProperty('C14', 'alert 5');
    });

    it('selects the move in the timeline', () => {
      expect(getButton('Move 5, Black C14, illegal')).toBeSelected();
    });

    it('truncates from that move after a step back', async () => {
      await pressButtons('Step back', 'Confirm');

      expect(await readStoredMoves(services)).toEqual(parseMoves('D4 C14 Q4 D16'));
    });
  });
});

describe('the panel after a changed point', () => {
  it.each([
    ['Move 5 at C14 now lands on a stone', SIX_MOVES, 2, 'C14'],
    ['Move 4 at A1 now becomes a suicide', 'A2 K10 C1 A1', 3, 'B1'],
    ['Move 9 at E4 now retakes a ko at once', 'D5 E5 C4 F4 D3 E3 Q16 D4 E4', 7, 'E4'],
    ['Move 2 changed from a pass to Q16. All 3 moves kept', 'D4 pass Q4', 2, 'Q16'],
    [
      'Move 3 changed from C5 to B5. All 7 moves kept. Captures now Black 0, White 0',
      CAPTURE_SEQUENCE,
      3,
      'B5',
    ],
  ])('says "%s"', async (message, moveText, moveNumber, coordinate) => {
    await renderGame(moveText);
    await pressButtons('Correct');
    await changePoint(moveNumber, coordinate);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
