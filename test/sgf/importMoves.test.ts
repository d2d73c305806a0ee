import { createPlay } from '../../src/go/move';
import { parseBoardDiagram, parseMoves, parsePoints, parseStones } from '../support/notation';
import { importText } from './importText';

describe('importSgf setup', () => {
  it.each([
    ['AB and AW', '(;AB[aa][ba]AW[ab])', 'XX O.'],
    ['a repeated identifier', '(;AB[aa]AB[ba])', 'XX'],
    ['stones in later nodes before move 1', '(;SZ[19];AB[aa];AW[ba];B[pd])', 'XO'],
    ['stones in the node of move 1', '(;B[pd]AW[aa])', 'O'],
    ['a rectangle', '(;AB[ba:cb])', '.XX .XX'],
    ['a rectangle with reversed corners', '(;AB[cb:ba])', '.XX .XX'],
    ['AE', '(;AB[aa:ca];AE[ba])', 'X.X'],
    ['a point listed twice', '(;AB[aa]AW[aa])', 'O'],
    ['an empty list', '(;AB[]AW[aa])', 'O'],
  ])('reads %s', (_feature, text, diagram) => {
    expect(importText(text).record.setup).toEqual(parseBoardDiagram(diagram));
  });

  it.each([
    [2, 'Q16 D4'],
    [3, 'D16 Q16 D4'],
    [4, 'D16 Q16 D4 Q4'],
    [5, 'D16 Q16 K10 D4 Q4'],
    [6, 'D16 Q16 D10 Q10 D4 Q4'],
    [7, 'D16 Q16 D10 K10 Q10 D4 Q4'],
    [8, 'D16 K16 Q16 D10 Q10 D4 K4 Q4'],
    [9, 'D16 K16 Q16 D10 K10 Q10 D4 K4 Q4'],
  ])('adds the missing stones of HA[%i] when White is first', (stoneCount, points) => {
    expect(importText(`(;HA[${stoneCount}];W[cc])`)).toMatchObject({
      record: { setup: parseStones('B', points) },
      warnings: [{ code: 'handicapAdded', stoneCount }],
    });
  });

  it.each([
    ['Black is first', '(;HA[2];B[pd];B[dp])', ''],
    ['the file has stones', '(;HA[2]AB[aa][ba];W[cc])', 'XX'],
    ['HA is 1', '(;HA[1];W[cc])', ''],
    ['HA is 10', '(;HA[10];W[cc])', ''],
    ['HA is not a number', '(;HA[even];W[cc])', ''],
  ])('adds no handicap stones when %s', (_condition, text, diagram) => {
    expect(importText(text).record.setup).toEqual(parseBoardDiagram(diagram));
  });

  it.each(['AB[aa]', 'AW[aa]', 'AE[pd]', 'B[dd]AB[aa]'])(
    'stops at a node with %s after move 1, and warns',
    (node) => {
      expect(importText(`(;B[pd];W[dp];${node};B[pp])`)).toMatchObject({
        record: { setup: [], moves: parseMoves('Q16 D4') },
        warnings: [{ code: 'setupAfterMove', moveNumber: 2 }],
      });
    },
  );
});

describe('importSgf moves', () => {
  it.each([
    ['(;SZ[19])', 'B'],
    ['(;PL[W])', 'W'],
    ['(;PL[1];PL[2])', 'W'],
    ['(;AB[dd][pp])', 'W'],
    ['(;AB[dd][pp]PL[b])', 'B'],
    ['(;W[pd])', 'W'],
    ['(;PL[B];W[pd])', 'W'],
  ])('reads the first player of %s as %s', (text, firstPlayer) => {
    expect(importText(text).record.firstPlayer).toBe(firstPlayer);
  });

  it.each(['', 'tt', ' '])('reads B[%s] as a pass', (value) => {
    expect(importText(`(;B[${value}])`).record.moves).toEqual(parseMoves('pass'));
  });

  it('keeps two moves of one colour in a row', () => {
    const expectedMoves = parsePoints('Q16 D4').map((point) => createPlay('B', point));

    expect(importText('(;B[pd];B[dp])').record.moves).toEqual(expectedMoves);
  });

  it('keeps a play after two passes', () => {
    expect(importText('(;B[];W[];B[pd])').record.moves).toEqual(parseMoves('pass pass Q16'));
  });

  it.each([
    ['occupied', '(;B[pd];W[pd];B[dp])', 'Q16 Q16 D4'],
    ['suicide', '(;AB[ba];B[ab];W[aa];B[dp])', 'A18 A19 D4'],
    ['ko', '(;AB[ca][bb]AW[ba][ab];B[aa];W[ba];B[dp])', 'A19 B19 D4'],
  ])('keeps a move that is illegal (%s), and warns', (reason, text, moves) => {
    expect(importText(text)).toMatchObject({
      record: { moves: parseMoves(moves) },
      warnings: [{ code: 'illegalMove', moveNumber: 2, reason, laterCount: 0 }],
    });
  });

  it('reports several illegal moves in one warning', () => {
    expect(importText('(;B[pd];W[pd];B[pd];W[pd])').warnings).toEqual([
      { code: 'illegalMove', moveNumber: 2, reason: 'occupied', laterCount: 2 },
    ]);
  });
});
