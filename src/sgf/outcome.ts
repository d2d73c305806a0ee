import type { RecordStatus } from '../go/record';
import { convertStonesToPoints, parseDecimal } from './numbers';

const UNFINISHED_VALUES = ['', '?', 'unfinished'];
const RESULTS_WITHOUT_WINNER = new Map([
  ['0', '0'],
  ['draw', '0'],
  ['jigo', '0'],
  ['void', 'Void'],
]);
const WIN_PATTERN = /^(b|black|w|white)\s*\+(.*)$/;
const WIN_REASONS = new Map([
  ['', ''],
  ['r', 'R'],
  ['resign', 'R'],
  ['resignation', 'R'],
  ['t', 'T'],
  ['time', 'T'],
  ['f', 'F'],
  ['forfeit', 'F'],
]);

interface Outcome {
  readonly status: RecordStatus;
  readonly result: string | null;
  /** The text of RE when it describes a finished game but has no SGF form, otherwise null. */
  readonly unparsedResult: string | null;
}

function normalizeMargin(text: string): string | null {
  const margin = parseDecimal(text);
  if (margin === null || margin < 0) return null;
  // The Fox server writes `W+0.0` for a win without a count.
  return margin === 0 ? '' : String(convertStonesToPoints(margin));
}

function normalizeWin(lowercaseText: string): string | null {
  const [, winner, reasonText] = WIN_PATTERN.exec(lowercaseText) ?? [];
  if (winner === undefined || reasonText === undefined) return null;
  const reason = WIN_REASONS.get(reasonText.trim()) ?? normalizeMargin(reasonText.trim());
  return reason === null ? null : `${winner.startsWith('b') ? 'B' : 'W'}+${reason}`;
}

/** Maps the text of RE to a status and a result in short SGF form, such as `W+R` or `B+3.5`. */
export function parseOutcome(text = ''): Outcome {
  const lowercaseText = text.toLowerCase();
  if (UNFINISHED_VALUES.includes(lowercaseText)) {
    return { status: 'in_progress', result: null, unparsedResult: null };
  }
  const result = RESULTS_WITHOUT_WINNER.get(lowercaseText) ?? normalizeWin(lowercaseText);
  return { status: 'completed', result, unparsedResult: result === null ? text : null };
}
