import { exportSgf } from '../../src/sgf/exportSgf';
import { parseBoardDiagram, parseMoves } from '../support/notation';
import { createRecord } from '../support/records';

const HEADER = '(;FF[4]GM[1]CA[UTF-8]SZ[19]KM[6.5]GN[Club game]';

describe('exportSgf', () => {
  it('writes the root properties and one node for each play and pass', () => {
    const record = createRecord({
      notes: 'A note',
      result: 'B+2.5',
      setup: parseBoardDiagram('XOX'),
      firstPlayer: 'W',
      moves: parseMoves('Q16 pass', 'W'),
    });

    expect(exportSgf(record)).toBe(
      `${HEADER}RE[B+2.5]AB[aa][ca]AW[ba]PL[W]C[A note]\n;W[pd];B[])\n`,
    );
  });

  it('omits the properties that have no value', () => {
    expect(exportSgf(createRecord())).toBe(`${HEADER})\n`);
  });

  it('escapes closing brackets and backslashes', () => {
    const text = exportSgf(createRecord({ name: 'a]b', notes: '[c]\\' }));

    expect(text).toContain('GN[a\\]b]C[[c\\]\\\\]');
  });

  it.each([
    [undefined, 'RE[W+R]\n;B[pd];W[dp])\n'],
    [2, 'RE[W+R]\n;B[pd];W[dp])\n'],
    [1, '\n;B[pd])\n'],
    [0, ')\n'],
  ])('writes RE only with the last move of a resigned game: moveCount=%s', (moveCount, suffix) => {
    const record = createRecord({ result: 'W+R', moves: parseMoves('Q16 D4 resign') });

    expect(exportSgf(record, moveCount)).toBe(HEADER + suffix);
  });

  it('writes PL[B] when Black is first after a handicap-like setup', () => {
    const record = createRecord({ setup: parseBoardDiagram('XX'), firstPlayer: 'B' });

    expect(exportSgf(record)).toBe(`${HEADER}AB[aa][ba]PL[B])\n`);
  });

  it.each([
    ['move 1', { moves: parseMoves('Q16', 'W') }],
    ['a handicap setup', { setup: parseBoardDiagram('XX') }],
  ])('derives PL from %s when the record lacks firstPlayer', (_source, fields) => {
    expect(exportSgf(createRecord({ ...fields, firstPlayer: undefined }))).toContain('PL[W]');
  });
});
