import type { Locator, Page } from '@playwright/test';
import { Buffer } from 'node:buffer';

import {
  CELL_SIZE,
  getLineOffset,
  GRID_START,
  VIEW_SIZE,
  type Offset,
} from '../../src/components/Board/geometry';
import { createPosition } from '../../src/go/position';
import type { Move, Point, Stone } from '../../src/go/types';
import { formatBoardDiagram, parsePoints } from '../support/notation';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getBoard(page: Page): Locator {
  return page.getByRole('img', { name: /^Go board/ });
}

export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).tap();
}

export async function waitForOverlaysToClose(page: Page): Promise<void> {
  await page.locator('[role=dialog]').first().waitFor({ state: 'detached' });
}

/** Waits until the board can be touched, and returns a mapping from points to page offsets. */
export async function locateBoard(page: Page): Promise<(point: Point) => Offset> {
  await waitForOverlaysToClose(page);
  const box = await getBoard(page).boundingBox();
  if (box === null) throw new Error('The board has no bounding box');
  const scale = box.width / VIEW_SIZE;
  return ({ x, y }) => ({
    x: box.x + getLineOffset(x) * scale,
    y: box.y + getLineOffset(y) * scale,
  });
}

export async function tapPoint(page: Page, point: Point): Promise<void> {
  const { x, y } = (await locateBoard(page))(point);
  await page.touchscreen.tap(x, y);
}

/** Taps coordinates such as `D4 Q16`. */
export async function tapPoints(page: Page, coordinates: string): Promise<void> {
  for (const point of parsePoints(coordinates)) await tapPoint(page, point);
}

export async function enterMoves(page: Page, moves: readonly Move[]): Promise<void> {
  for (const move of moves) {
    if (move.kind === 'play') await tapPoint(page, move);
    else if (move.kind === 'pass') await tapButtons(page, 'Pass');
  }
}

/** Picks files on the storage screen; `files` maps each file name to its content. */
export async function importFiles(
  page: Page,
  files: Record<string, string | Uint8Array>,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButtons(page, 'Import');
  const payloads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/x-go-sgf',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(payloads);
}

/** Returns the stones that the board draws, as diagram rows. */
export async function readBoardDiagram(page: Page): Promise<string[]> {
  const shapes = await getBoard(page)
    .locator('circle[fill^="url"]')
    .evaluateAll((elements: SVGCircleElement[]) =>
      elements.map((circle) => ({
        fill: circle.getAttribute('fill'),
        x: circle.cx.baseVal.value,
        y: circle.cy.baseVal.value,
      })),
    );
  const stones = shapes.map(({ fill, x, y }): Stone => ({
    color: fill?.endsWith('B)') ? 'B' : 'W',
    x: (x - GRID_START) / CELL_SIZE,
    y: (y - GRID_START) / CELL_SIZE,
  }));
  return formatBoardDiagram(createPosition(stones));
}
