import { createExportFileName } from '../../src/sgf/exportFileName';

describe('createExportFileName', () => {
  it.each([
    ['Club game', 'Club game.sgf'],
    ['é 바둑 囲碁 🙂', 'é 바둑 囲碁 🙂.sgf'],
    ["100% [A]_'B'", "100% [A]_'B'.sgf"],
    ['a/b\\c:d*e?f"g<h>i|j', 'a_b_c_d_e_f_g_h_i_j.sgf'],
    ['a\nb\0c\u202ed', 'a_b_c_d.sgf'],
    ['../game', '_game.sgf'],
    [' .hidden. ', 'hidden.sgf'],
    ['NUL', 'NUL_.sgf'],
    ['Congress', 'Congress.sgf'],
    ['...', 'Game.sgf'],
    ['', 'Game.sgf'],
  ])('converts %j to %j', (recordName, fileName) => {
    expect(createExportFileName(recordName)).toBe(fileName);
  });

  it('fits a long name of three-byte characters in 255 bytes', () => {
    expect(Buffer.byteLength(createExportFileName('碁'.repeat(300)))).toBeLessThanOrEqual(255);
  });

  it('does not truncate inside a surrogate pair', () => {
    expect(createExportFileName(`a${'🙂'.repeat(100)}`)).toBe(`a${'🙂'.repeat(39)}.sgf`);
  });
});
