import { parseMoves } from '../support/notation';
import { importText } from './importText';

describe('importSgf grammar', () => {
  it('returns every field of a plain game without warnings', () => {
    const result = importText('(;FF[4]GM[1]SZ[19]KM[7.5]GN[Test]C[A note];B[pd];W[dp])');

    expect(result).toEqual({
      ok: true,
      warnings: [],
      record: {
        name: 'Test',
        notes: 'A note',
        komi: 7.5,
        status: 'in_progress',
        result: null,
        firstPlayer: 'B',
        setup: [],
        moves: [
          { kind: 'play', color: 'B', x: 15, y: 3 },
          { kind: 'play', color: 'W', x: 3, y: 15 },
        ],
      },
    });
  });

  it.each([
    ['text before the tree', 'Round 2 (see [1]) (; enjoy\n(;B[pd];W[dp])'],
    ['text after the tree', '(;B[pd];W[dp])\nSent by mail (no reply) [end]'],
    ['no semicolon after the parenthesis', '(\nSZ[19];B[pd];W[dp])'],
    ['an extra parenthesis at the end', '(;B[pd];W[dp]))'],
    ['an extra parenthesis between moves', '(;B[pd]);W[dp])'],
    ['a byte order mark', '\ufeff(;B[pd];W[dp])'],
    ['CRLF line ends', '(\r\n;SZ[19]\r\n;B[pd]\r\n;W[dp]\r\n)\r\n'],
    ['each move in its own parentheses', '(;SZ[19](;B[pd](;W[dp])))'],
    ['whitespace inside a point', '(;B[p\r\nd];W[ dp ])'],
    ['whitespace before a value', '(;B [pd];W\n[dp])'],
    ['a repeated property', '(;SZ[19]AP[one]AP[two]SZ[19];B[pd];W[dp])'],
    ['unknown properties', '(;EDITORGM[7];B[pd]BL[30]XY[a][b];W[dp]TB[aa])'],
    ['long identifiers', '(;GaMe[1]SiZe[19];Black[pd];White[dp])'],
    ['a lowercase identifier after a move', '(;B[pd]time[30];W[dp])'],
    ['markup characters inside a value', '(;C[(;B[aa\\])];B[pd];W[dp])'],
    ['a value that ends in an escaped backslash', '(;C[a\\\\];B[pd];W[dp])'],
    ['empty nodes', '(;;B[pd];;W[dp];)'],
    ['a board size with two dimensions', '(;SZ[19:19];B[pd];W[dp])'],
  ])('reads a file with %s', (_feature, text) => {
    expect(importText(text)).toMatchObject({
      record: { moves: parseMoves('Q16 D4') },
      warnings: [],
    });
  });

  it('reads 100,000 nested subtrees without a stack overflow', () => {
    const text = `${'(;N[]'.repeat(100_000)};B[pd]${')'.repeat(100_000)}`;

    expect(importText(text).record.moves).toEqual(parseMoves('Q16'));
  });

  it('follows the first child at each branch and counts the other variations', () => {
    const text = '(;B[pd](;W[dp](;B[pp])(;B[dd]))(;W[aa]C[Skipped]RE[B+R]))';

    expect(importText(text)).toMatchObject({
      record: { moves: parseMoves('Q16 D4 Q4'), notes: '', result: null },
      warnings: [{ code: 'variationsSkipped', variationCount: 2 }],
    });
  });

  it('imports the first game of a collection and counts the others', () => {
    expect(importText('(;B[pd])\n(;SZ[9];B[aa](;W[bb])(;W[cc]))\n(;B[bb])')).toMatchObject({
      record: { moves: parseMoves('Q16') },
      warnings: [{ code: 'gamesSkipped', gameCount: 2 }],
    });
  });

  it('keeps the moves after a comment with an unescaped bracket, and warns', () => {
    expect(importText('(;B[pd]C[Player A [3d]: hello (again) :)];W[dp])')).toMatchObject({
      record: { moves: parseMoves('Q16 D4') },
      warnings: [{ code: 'unreadableText' }],
    });
  });
});
