import { readFileSync } from 'node:fs';

import { SAMPLE_MOVES, SAMPLE_SGF } from '../support/games';
import { splitTokens } from '../support/notation';
import { expect, test } from './fixtures';
import {
  enterMoves,
  getButton,
  importFiles,
  readBoardDiagram,
  tapButtons,
  tapPoints,
} from './pageActions';

/** The final position of the sample game, as GNU Go 3.8 replays it. */
const FINAL_BOARD = splitTokens(`
  .....OXOO..........
  OOOOXOXO.OO...O....
  OXXOOOXOOXO.OOOOO..
  XXOOOOXXXXO..XOX.O.
  .XXOXXX.X.XO.XOX...
  ..XOOX.X.XXO.XXXO..
  .XOOXXOXOXO.O....OO
  XXOOOX.OXXOOOXOOOOX
  OXXXOOX.XXOXOOXXXXX
  OOOXXX.X.XOXXX..X..
  O.OX..XXO.X........
  .OXXXXOOXO....X....
  .OOXOOOXX...XXX....
  ..OXXXOOXXXXXOOX...
  .O.OX.XOOOOXXOXX...
  .O.OOX.XXOOOOOOX...
  .XOOOXXXXXO..OOOX..
  .OXXXXXOOO.OO..OX..
  .OOOXXOO......OXX..
`);

test('a game tapped in with three corrections and a reload replays to its final position', async ({
  page,
}) => {
  await test.step('truncate a wrong move', async () => {
    await enterMoves(page, SAMPLE_MOVES.slice(0, 40));
    await tapPoints(page, 'T1');
    await tapButtons(page, 'Correct', 'Step back', 'Confirm');
  });
  await test.step('undo a wrong move', async () => {
    await enterMoves(page, SAMPLE_MOVES.slice(40, 100));
    await tapPoints(page, 'T1');
    await tapButtons(page, 'Undo');
  });
  await test.step('reload with move 101 on a wrong point', async () => {
    await tapPoints(page, 'T1');
    await enterMoves(page, SAMPLE_MOVES.slice(101, 125));
    // The list is read from the same queue as the draft is written to, so it appears afterwards.
    await tapButtons(page, 'Storage');
    await expect(page.getByText('No records yet.')).toBeVisible();
    await page.reload();
  });
  await test.step('replace move 101', async () => {
    await tapPoints(page, 'T1');
    await tapButtons(page, 'Fix move 101');
    await enterMoves(page, [SAMPLE_MOVES[100]]);
    await tapButtons(page, 'Confirm');
  });
  await test.step('finish, save and replay', async () => {
    await enterMoves(page, SAMPLE_MOVES.slice(125));
    await tapButtons(page, 'Resume', 'Save');
    await page.getByRole('textbox', { name: 'Name' }).fill('Club game');
    await tapButtons(page, 'Save', 'Storage', /^Club game, 245 moves/, 'Last move');
  });

  await expect(page.getByLabel('Black captures 1').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('White captures 5').filter({ visible: true })).toBeVisible();
  expect(await readBoardDiagram(page)).toEqual(FINAL_BOARD);
});

test.describe('the imported sample game', () => {
  test.beforeEach(async ({ page }) => {
    await tapButtons(page, 'Storage');
    await importFiles(page, { 'sample-game.sgf': SAMPLE_SGF });
    await tapButtons(page, /^Sample game/);
  });

  test('is scored by tapping its dead stones', async ({ page }) => {
    await tapButtons(page, 'Last move', 'Edit in editor', 'Score');
    await tapPoints(page, 'E18 P14 G13 J13 H12 O12 J9 K8 B3');
    await tapButtons(page, 'Tally');

    await expect(page.getByText('White wins by 26.5')).toBeVisible();
  });

  test('can be exported and imported again', async ({ page }) => {
    const download = page.waitForEvent('download');
    await tapButtons(page, 'Export', 'Storage');
    await importFiles(page, { 'exported.sgf': readFileSync(await (await download).path()) });

    await expect(getButton(page, /^Sample game, 245 moves, White wins by 26.5/)).toHaveCount(2);
  });

  test('is deleted with a swipe', async ({ page }) => {
    await tapButtons(page, 'Storage');
    const { y } = await getButton(page, /^Sample game/).boundingBox();
    await page.mouse.move(300, y + 40);
    await page.mouse.down();
    await page.mouse.move(150, y + 40, { steps: 10 });
    await page.mouse.up();
    await tapButtons(page, 'Delete Sample game', 'Delete');

    await expect(page.getByText('No records yet.')).toBeVisible();
  });
});
