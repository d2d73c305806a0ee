import { getOpponent } from '../../src/go/color';
import { createPass, createPlay, createResignation } from '../../src/go/move';
import { BOARD_SIZE, COLUMN_LABELS } from '../../src/go/point';
import { getStone } from '../../src/go/position';

const DIAGRAM_SYMBOLS = { B: 'X', W: 'O' };
const DIAGRAM_COLORS = { X: 'B', O: 'W' };

/** Parses a board coordinate such as `Q16`. */
export function parsePoint(coordinate) {
  return { x: COLUMN_LABELS.indexOf(coordinate[0]), y: BOARD_SIZE - Number(coordinate.slice(1)) };
}

export function splitTokens(text) {
  return text.split(/\s+/).filter(Boolean);
}

export function parsePoints(text) {
  return splitTokens(text).map(parsePoint);
}

export function parseStones(color, text) {
  return parsePoints(text).map((point) => ({ color, ...point }));
}

/** Parses moves of alternating colours, such as `D4 Q16 pass resign`. */
export function parseMoves(text, firstPlayer = 'B') {
  return splitTokens(text).map((token, index) => {
    const color = index % 2 === 0 ? firstPlayer : getOpponent(firstPlayer);
    if (token === 'pass') return createPass(color);
    return token === 'resign' ? createResignation(color) : createPlay(color, parsePoint(token));
  });
}

/** Parses rows of `X` (black), `O` (white) and `.` into stones, anchored at the top left corner. */
export function parseBoardDiagram(text) {
  return splitTokens(text).flatMap((row, y) =>
    [...row].flatMap((symbol, x) =>
      symbol === '.' ? [] : [{ color: DIAGRAM_COLORS[symbol], x, y }],
    ),
  );
}

/** Returns the top left corner of `position` as diagram rows. */
export function formatBoardDiagram(position, columnCount = BOARD_SIZE, rowCount = BOARD_SIZE) {
  return Array.from({ length: rowCount }, (_row, y) =>
    Array.from(
      { length: columnCount },
      (_column, x) => DIAGRAM_SYMBOLS[getStone(position, { x, y })] ?? '.',
    ).join(''),
  );
}
