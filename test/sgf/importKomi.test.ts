import { importText } from './importText';

describe('importSgf komi', () => {
  it.each([
    ['SZ[19]', 6.5],
    ['KM[]', 6.5],
    ['KM[5.5]', 5.5],
    ['KM[ 7.500000 ]', 7.5],
    ['KM[5,5]', 5.5],
    ['KM[550]', 5.5],
    ['KM[650]', 6.5],
    ['KM[375]', 7.5],
    ['KM[3.75]', 7.5],
    ['KM[2.75]', 5.5],
    ['KO[7.5]', 7.5],
    ['KO[7.5]KM[5.5]', 5.5],
  ])('reads %s as %d without a note', (properties, komi) => {
    expect(importText(`(;${properties})`)).toMatchObject({
      record: { komi, notes: '' },
      warnings: [],
    });
  });

  it.each([
    ['0', 5.5, 0],
    ['0.50', 5.5, 0.5],
    ['50', 5.5, 0.5],
    ['-20.5', 5.5, -20.5],
    ['6', 6.5, 6],
    ['7', 6.5, 7],
    ['700', 6.5, 7],
    ['8', 7.5, 8],
  ])('changes KM[%s] to %d, and warns', (value, komi, originalKomi) => {
    expect(importText(`(;KM[${value}])`)).toMatchObject({
      record: { komi },
      warnings: [{ code: 'komiChanged', originalKomi, komi }],
    });
  });

  it.each(['eight points', '1e3', '6.5.5'])(
    'uses 6.5 for unreadable KM[%s], and warns',
    (value) => {
      expect(importText(`(;KM[${value}])`)).toMatchObject({
        record: { komi: 6.5 },
        warnings: [{ code: 'komiUnreadable', originalText: value }],
      });
    },
  );
});
