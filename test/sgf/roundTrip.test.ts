import * as fc from 'fast-check';
import { createResignation } from '../../src/go/move';
import { createPosition, listStones } from '../../src/go/position';
import { exportSgf } from '../../src/sgf/exportSgf';
import { parseStones } from '../support/notation';
import { getPropertyOptions } from '../support/propertyOptions';
import {
  buildLegalMoves,
  colorArbitrary,
  createPointArbitrary,
  createTargetsArbitrary,
} from '../support/randomGame';
import { createRecord } from '../support/records';
import { importText } from './importText';

const RESIGN_MOVES = { 'B+R': [createResignation('W')], 'W+R': [createResignation('B')] };

const textUnit = fc.oneof(
  fc.constantFrom('é', ' ', '바둑', '🙂', ']', '\\', '[', '(;', ')', ':', '%', '"', '$&', ';B['),
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
);

const recordArbitrary = fc
  .record({
    name: fc.string({ unit: textUnit, maxLength: 20 }).map((name) => name.trim() || 'Game'),
    notes: fc.string({ unit: fc.oneof(textUnit, fc.constantFrom('\n', '\t')), size: 'medium' }),
    komi: fc.constantFrom(5.5, 6.5, 7.5),
    result: fc.constantFrom(null, 'B+R', 'W+R', 'B+0.5', 'W+12', 'B+T', 'W+F', 'B+', '0', 'Void'),
    firstPlayer: colorArbitrary,
    stones: fc.array(fc.tuple(colorArbitrary, createPointArbitrary())),
    targets: fc.oneof(fc.constant([]), createTargetsArbitrary(19, 100)),
  })
  .map(({ stones, targets, ...fields }) => {
    const setup = listStones(createPosition(stones.map(([color, point]) => ({ color, ...point }))));
    const moves = buildLegalMoves(targets, setup, fields.firstPlayer);
    return {
      ...fields,
      setup,
      moves: [...moves, ...(RESIGN_MOVES[fields.result] ?? [])],
      status: fields.result === null ? 'in_progress' : 'completed',
    };
  });

describe('exportSgf followed by importSgf', () => {
  it('preserves every field of a random record', () => {
    fc.assert(
      fc.property(recordArbitrary, (record) => {
        expect(importText(exportSgf(record)).record).toEqual(record);
      }),
      getPropertyOptions(300),
    );
  });

  it.each([
    ['text with SGF syntax', { name: 'é 바둑 ] \\', notes: ' CA[Big5]\\\n(;B[aa])\n' }],
    ['a name of 60 characters', { name: `${']'.repeat(58)}🙂` }],
    ['notes of 5,000 characters', { notes: `${'\\'.repeat(4998)}🙂` }],
    ['Black first after black stones', { setup: parseStones('B', 'Q16 D4'), firstPlayer: 'B' }],
    ['White first on an empty board', { firstPlayer: 'W' }],
  ])('preserves %s without a warning', (_description, fields) => {
    expect(importText(exportSgf(createRecord(fields)))).toMatchObject({
      record: fields,
      warnings: [],
    });
  });

  it('does not grow the notes of an imported record', () => {
    const { record } = importText('(;PB[Player A]HA[2]KM[0]RE[Both lost]C[Root];W[cc]C[First])');

    expect(importText(exportSgf(record)).record.notes).toBe(record.notes);
  });
});
