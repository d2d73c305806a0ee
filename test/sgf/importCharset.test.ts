import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { importSgf } from '../../src/sgf/importSgf';
import { parseMoves } from '../support/notation';
import { importByteString, importText } from './importText';

function importEncodedText(text, charset) {
  return importSgf(createMultibyteEncoder(charset.toLowerCase())(text), 'game.sgf');
}

// In Shift_JIS, 表 ends in the byte of `\`. In Big5, 因 and 也 end in the byte of `]`.
const LEGACY_NAMES = [
  ['Shift_JIS', 'これは囲碁の対局の表'],
  ['EUC-KR', '바둑 대회 결승 기보'],
  ['gb18030', '围棋比赛的第一局'],
  ['Big5', '因為這是一盤好棋也'],
];

describe('importSgf charset', () => {
  it.each(LEGACY_NAMES)('decodes %s that CA declares after the text', (charset, name) => {
    expect(importEncodedText(`(;GN[${name}]CA[${charset}];B[pd])`, charset)).toMatchObject({
      record: { name, moves: parseMoves('Q16') },
      warnings: [],
    });
  });

  it.each(LEGACY_NAMES)('guesses %s without CA, and warns', (charset, name) => {
    expect(importEncodedText(`(;GN[${name}];B[pd])`, charset)).toMatchObject({
      record: { name, moves: parseMoves('Q16') },
      warnings: [{ code: 'charsetGuessed', charset }],
    });
  });

  it('guesses Latin-1 without CA, and warns', () => {
    expect(
      importByteString('(;GN[Partie cr\xe9\xe9e \xe0 la f\xeate du club];B[pd])'),
    ).toMatchObject({
      record: { name: 'Partie créée à la fête du club', moves: parseMoves('Q16') },
      warnings: [{ code: 'charsetGuessed', charset: 'windows-1252' }],
    });
  });

  it.each([
    ['one letter', 'é'],
    ['two syllables', '바둑'],
    ['an emoji', 'Good game 🙂'],
    ['English with one curly quote', 'That’s the end of the opening and the start of the fight'],
    ['one letter after long ASCII text', `${'the game '.repeat(500)}é`],
  ])('reads UTF-8 without CA and without a warning: %s', (_description, notes) => {
    expect(importText(`(;C[${notes}])`)).toMatchObject({ record: { notes }, warnings: [] });
  });

  it('reads several long UTF-8 comments without CA', () => {
    const comment = '바둑'.repeat(400);

    expect(importText(`(;C[${comment}];B[pd]C[${comment}])`)).toMatchObject({
      record: { notes: `${comment}\n\nMove 1: ${comment}` },
      warnings: [],
    });
  });

  it.each(['', 'unknown', 'ISO-8859', 'UTF-16', 'ISO-2022-KR'])(
    'ignores the unusable label CA[%s]',
    (label) => {
      expect(importText(`(;CA[${label}]GN[바둑])`).record.name).toBe('바둑');
    },
  );

  it.each(['utf8', 'utf16le'])('prefers a %s byte order mark to CA', (encoding) => {
    const bytes = new Uint8Array(Buffer.from('\ufeff(;CA[GB2312]GN[围棋])', encoding));

    expect(importSgf(bytes, 'game.sgf')).toMatchObject({ record: { name: '围棋' }, warnings: [] });
  });

  it.each([
    ['invalid UTF-8', 'UTF-8', '\xb9\xd9\xb5\xcf'],
    ['a trail byte that reads as a backslash', 'UTF-8', '\x95\x5c'],
    ['a byte that joins the closing bracket', 'GB2312', '\xe5\xa5\xbd'],
  ])('imports every move after %s under the wrong CA[%s], and warns', (_cause, label, comment) => {
    expect(importByteString(`(;CA[${label}];B[pd]C[${comment}];W[dp];B[pp])`)).toMatchObject({
      record: { moves: parseMoves('Q16 D4 Q4') },
      warnings: [{ code: 'unreadableText' }],
    });
  });

  it('does not split a surrogate pair when it restores a closing bracket', () => {
    const { record } = importEncodedText('(;CA[gb18030]GN[🙂;B[pd])', 'gb18030');

    expect(record.name).toBe('🙂\ufffd');
  });
});
