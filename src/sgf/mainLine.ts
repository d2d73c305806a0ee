import { BLACK_CELL, EMPTY_CELL, WHITE_CELL, type Grid } from '../go/grid';
import { createPass, createPlay } from '../go/move';
import { BOARD_SIZE } from '../go/point';
import { createPosition, listStones } from '../go/position';
import { MAX_MOVE_COUNT, type MoveSequence } from '../go/record';
import type { Color, Move } from '../go/types';
import { parseSgfPoint, removeWhitespace } from './coordinates';
import type { SgfNode, SgfProperty } from './grammar';
import { createFailure, type Result } from './importIssues';

const SETUP_CELLS = new Map([
  ['AB', BLACK_CELL],
  ['AW', WHITE_CELL],
  ['AE', EMPTY_CELL],
]);
/** Older editors write PL as a number. */
const PLAYER_COLORS = new Map<string, Color>([
  ['B', 'B'],
  ['1', 'B'],
  ['W', 'W'],
  ['2', 'W'],
]);
const PASS_VALUES = ['', 'tt'];

export interface SgfComment {
  /** The number of the last move at the comment's node; 0 before the first move. */
  readonly moveNumber: number;
  /** The C and GC values of the node, one a line, with their escapes. */
  readonly value: string;
}

export interface MainLineContent extends MoveSequence {
  /** The colour of move 1, or else the value of PL; null when the file has neither. */
  readonly firstPlayer: Color | null;
  readonly comments: readonly SgfComment[];
  /** True when reading stopped at a node that adds or removes stones after move 1. */
  readonly hasSetupAfterMove: boolean;
}

function isSetupProperty({ identifier, value }: SgfProperty): boolean {
  return SETUP_CELLS.has(identifier) && value.trim() !== '';
}

/** Applies a point or a rectangle such as `aa:cc` to `grid`. Returns false when it is invalid. */
function applySetupProperty(grid: Grid, { identifier, value }: SgfProperty): boolean {
  const separatorIndex = value.indexOf(':');
  const end = parseSgfPoint(value.slice(separatorIndex + 1));
  const start = separatorIndex === -1 ? end : parseSgfPoint(value.slice(0, separatorIndex));
  if (start === null || end === null) return false;

  const cell = SETUP_CELLS.get(identifier) ?? EMPTY_CELL;
  const left = Math.min(start.x, end.x);
  const right = Math.max(start.x, end.x);
  const bottom = Math.max(start.y, end.y);
  for (let y = Math.min(start.y, end.y); y <= bottom; y++) {
    grid.fill(cell, y * BOARD_SIZE + left, y * BOARD_SIZE + right + 1);
  }
  return true;
}

function parseMove(color: Color, value: string): Move | null {
  const point = parseSgfPoint(value);
  if (point !== null) return createPlay(color, point);
  return PASS_VALUES.includes(removeWhitespace(value)) ? createPass(color) : null;
}

/** Reads the setup, moves and comments of a 19×19 game. Legality is not checked. */
export function readMainLine(mainLine: readonly SgfNode[]): Result<MainLineContent> {
  const setupPosition = createPosition([]);
  const moves: Move[] = [];
  const comments: SgfComment[] = [];
  let declaredPlayer: Color | undefined;
  let hasSetupAfterMove = false;

  for (const node of mainLine) {
    hasSetupAfterMove = moves.length > 0 && node.some(isSetupProperty);
    if (hasSetupAfterMove) break;

    let commentValue = '';
    for (const property of node) {
      const { identifier, value } = property;
      if (identifier === 'B' || identifier === 'W') {
        const moveNumber = moves.length + 1;
        if (moveNumber > MAX_MOVE_COUNT) return createFailure({ code: 'tooManyMoves' });
        const move = parseMove(identifier, value);
        if (move === null) return createFailure({ code: 'invalidMovePoint', moveNumber });
        moves.push(move);
      } else if ((identifier === 'C' || identifier === 'GC') && value !== '') {
        commentValue = commentValue === '' ? value : `${commentValue}\n${value}`;
      } else if (identifier === 'PL') {
        declaredPlayer = PLAYER_COLORS.get(value.trim().toUpperCase());
      } else if (isSetupProperty(property) && !applySetupProperty(setupPosition.grid, property)) {
        return createFailure({ code: 'invalidSetupPoint' });
      }
    }
    // A comment can precede the move of its node, so it is numbered after the whole node is read.
    if (commentValue !== '') comments.push({ moveNumber: moves.length, value: commentValue });
  }

  const setup = listStones(setupPosition);
  const firstPlayer = moves[0]?.color ?? declaredPlayer ?? null;
  return { ok: true, setup, moves, firstPlayer, comments, hasSetupAfterMove };
}
