import { countMoves, getDefaultFirstPlayer } from '../go/move';
import { BOARD_SIZE } from '../go/point';
import type { RecordContent } from '../go/record';
import type { Color, Move, Stone } from '../go/types';
import { formatSgfPoint } from './coordinates';
import { escapeText } from './text';

const MOVES_PER_LINE = 10;

type ExportedRecord = Omit<RecordContent, 'firstPlayer'> & { readonly firstPlayer?: Color };

/** Returns the empty string when `text` is null or empty. */
function formatTextProperty(identifier: string, text: string | null): string {
  return text ? `${identifier}[${escapeText(text)}]` : '';
}

function formatSetupProperty(setup: readonly Stone[], color: Color): string {
  const values = setup.filter((stone) => stone.color === color).map(formatSgfPoint);
  return values.length === 0 ? '' : `A${color}[${values.join('][')}]`;
}

/** PL is omitted only when Black is first and the setup does not look like a handicap. */
function formatPlayerProperty(setup: readonly Stone[], firstPlayer: Color | undefined): string {
  const defaultPlayer = getDefaultFirstPlayer(setup);
  const player = firstPlayer ?? defaultPlayer;
  return player === 'B' && defaultPlayer === 'B' ? '' : `PL[${player}]`;
}

function formatMoveNode(move: Move, index: number): string {
  const lineBreak = index % MOVES_PER_LINE === 0 ? '\n' : '';
  return `${lineBreak};${move.color}[${move.kind === 'play' ? formatSgfPoint(move) : ''}]`;
}

/**
 * Returns the first `moveCount` moves of `record` as FF[4], all of them by default. RE is written
 * only with the last move. A resign move has no node, because RE carries it.
 */
export function exportSgf(record: ExportedRecord, moveCount = record.moves.length): string {
  const moves = record.moves.slice(0, countMoves(record.moves));
  const rootProperties = [
    `FF[4]GM[1]CA[UTF-8]SZ[${BOARD_SIZE}]KM[${record.komi}]`,
    formatTextProperty('GN', record.name),
    formatTextProperty('RE', moveCount >= moves.length ? record.result : null),
    formatSetupProperty(record.setup, 'B'),
    formatSetupProperty(record.setup, 'W'),
    formatPlayerProperty(record.setup, record.firstPlayer ?? moves[0]?.color),
    formatTextProperty('C', record.notes),
  ];
  const moveNodes = moves.slice(0, moveCount).map(formatMoveNode);
  return `(;${rootProperties.join('')}${moveNodes.join('')})\n`;
}
