import { getOpponent } from '../../src/go/color';
import { createPass, createPlay, createResignation } from '../../src/go/move';
import { BOARD_SIZE, COLUMN_LABELS } from '../../src/go/point';
import { getStone, type BoardPosition } from '../../src/go/position';
import type { Color, Move, Point, Stone } from '../../src/go/types';

const DIAGRAM_SYMBOLS = { B: 'X', W: 'O', empty: '.' };

/** Parses a board coordinate such as `Q16`. */
export function parsePoint(coordinate: string): Point {
  return {
    x: COLUMN_LABELS.indexOf(coordinate.charAt(0)),
    y: BOARD_SIZE - Number(coordinate.slice(1)),
  };
}

export function splitTokens(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function parsePoints(text: string): Point[] {
  return splitTokens(text).map(parsePoint);
}

export function parseStones(color: Color, text: string): Stone[] {
  return parsePoints(text).map((point) => ({ color, ...point }));
}

/** Parses moves of alternating colours, such as `D4 Q16 pass resign`. */
export function parseMoves(text: string, firstPlayer: Color = 'B'): Move[] {
  return splitTokens(text).map((token, index) => {
    const color = index % 2 === 0 ? firstPlayer : getOpponent(firstPlayer);
    if (token === 'pass') return createPass(color);
    return token === 'resign' ? createResignation(color) : createPlay(color, parsePoint(token));
  });
}

/** Parses rows of `X` (black), `O` (white) and `.` into stones, anchored at the top left corner. */
export function parseBoardDiagram(text: string): Stone[] {
  return splitTokens(text).flatMap((row, y) =>
    [...row].flatMap((symbol, x): Stone[] =>
      symbol === '.' ? [] : [{ color: symbol === 'X' ? 'B' : 'W', x, y }],
    ),
  );
}

/** Returns the top left corner of `position` as diagram rows. */
export function formatBoardDiagram(
  position: BoardPosition,
  columnCount = BOARD_SIZE,
  rowCount = BOARD_SIZE,
): string[] {
  return Array.from({ length: rowCount }, (_row, y) =>
    Array.from(
      { length: columnCount },
      (_column, x) => DIAGRAM_SYMBOLS[getStone(position, { x, y }) ?? 'empty'],
    ).join(''),
  );
}
