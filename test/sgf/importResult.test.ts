import { parseMoves } from '../support/notation';
import { importText } from './importText';

describe('importSgf result', () => {
  it.each([
    ['W+R', 'W+R'],
    ['W+Resign', 'W+R'],
    ['black + resignation', 'B+R'],
    ['W+3.50', 'W+3.5'],
    ['W+3,5', 'W+3.5'],
    ['B+2', 'B+2'],
    ['B+0.75', 'B+1.5'],
    ['W+0.25', 'W+0.5'],
    ['B+Time', 'B+T'],
    ['W+Forfeit', 'W+F'],
    ['B+', 'B+'],
    ['W+0.0', 'W+'],
    ['0', '0'],
    ['Draw', '0'],
    ['Jigo', '0'],
    ['void', 'Void'],
  ])('reads RE[%s] as the completed result %s', (value, result) => {
    expect(importText(`(;RE[${value}])`).record).toMatchObject({
      result,
      status: 'completed',
      notes: '',
    });
  });

  it.each(['', ' ', '?', 'Unfinished'])('reads RE[%s] as in progress', (value) => {
    expect(importText(`(;RE[${value}])`).record).toMatchObject({
      result: null,
      status: 'in_progress',
      notes: '',
    });
  });

  it.each(['Both lost', '흑 불계승', 'B+agreement'])('moves RE[%s] to the notes', (value) => {
    expect(importText(`(;RE[${value}])`).record).toMatchObject({
      result: null,
      status: 'completed',
      notes: `Result: ${value}`,
    });
  });

  it('appends the resign move of the loser', () => {
    expect(importText('(;RE[B+R];B[pd])').record.moves).toEqual(parseMoves('Q16 resign'));
  });

  it('appends the resign move of a loser who moved last', () => {
    const lastMove = importText('(;RE[W+R];B[pd])').record.moves.at(-1);

    expect(lastMove).toEqual({ kind: 'resign', color: 'B', x: null, y: null });
  });

  it('appends no move for a loss on time', () => {
    expect(importText('(;RE[B+T];B[pd])').record.moves).toEqual(parseMoves('Q16'));
  });
});
