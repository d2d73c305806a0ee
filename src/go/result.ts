import { formatColor, getOpponent } from './color';
import type { Color } from './types';

const WIN_PATTERN = /^([BW])\+(.*)$/;
const WIN_REASONS = new Map([
  ['R', 'by resignation'],
  ['T', 'on time'],
  ['F', 'by forfeit'],
]);
const RESULTS_WITHOUT_WINNER = new Map([
  ['0', 'Draw'],
  ['Void', 'No result'],
]);

interface Win {
  readonly winner: Color;
  /** A margin, `R`, `T`, `F`, or the empty string when the result gives no reason. */
  readonly reason: string;
}

export function parseWin(result: string): Win | null {
  const match = WIN_PATTERN.exec(result);
  return match && { winner: match[1] === 'B' ? 'B' : 'W', reason: match[2] ?? '' };
}

export function createMarginResult(winner: Color | null, margin: number): string {
  return winner === null ? '0' : `${winner}+${margin}`;
}

export function createResignationResult(resignedColor: Color): string {
  return `${getOpponent(resignedColor)}+R`;
}

/** Returns an SGF result in words, such as `White wins by 3.5`. */
export function formatResult(result: string): string {
  const win = parseWin(result);
  if (win === null) return RESULTS_WITHOUT_WINNER.get(result) ?? result;

  const winnerText = `${formatColor(win.winner)} wins`;
  if (win.reason === '') return winnerText;
  return `${winnerText} ${WIN_REASONS.get(win.reason) ?? `by ${win.reason}`}`;
}

/** Returns `result` recounted for a komi higher by `komiDelta`, or null without a half-point margin. */
export function adjustResultForKomi(result: string | null, komiDelta: number): string | null {
  const win = result === null ? null : parseWin(result);
  const margin = Number(win?.reason);
  if (win === null || margin % 1 !== 0.5) return null;

  const whiteLead = (win.winner === 'W' ? margin : -margin) + komiDelta;
  return createMarginResult(whiteLead > 0 ? 'W' : 'B', Math.abs(whiteLead));
}
