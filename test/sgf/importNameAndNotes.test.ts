import { importText } from './importText';

describe('importSgf name', () => {
  it.each([
    ['GN[ Final ]', 'game.sgf', 'Final'],
    ['GN[Round\r\n3]', 'game.sgf', 'Round 3'],
    ['GN[a\0b]', 'game.sgf', 'ab'],
    ['B[pd];GN[Later]', 'game.sgf', 'Later'],
    ['SZ[19]', 'club.2026.01.SGF', 'club.2026.01'],
    ['GN[]', '바둑.sgf', '바둑'],
    ['GN[ ]', 'round 1.2', 'round 1.2'],
    ['GN[]', '.sgf', 'Imported game'],
  ])('names %j in file %j as %j', (properties, fileName, name) => {
    expect(importText(`(;${properties})`, fileName).record.name).toBe(name);
  });

  it.each([
    ['GN', `(;GN[${'a'.repeat(61)}])`, 'game.sgf'],
    ['file name', '(;GN[])', `${'a'.repeat(61)}.sgf`],
  ])('truncates a long %s to 60 characters, and warns', (_source, text, fileName) => {
    expect(importText(text, fileName)).toMatchObject({
      record: { name: 'a'.repeat(60) },
      warnings: [{ code: 'nameTruncated' }],
    });
  });

  it('does not truncate the name inside a surrogate pair', () => {
    expect(importText(`(;GN[${'a'.repeat(59)}🙂])`).record.name).toBe('a'.repeat(59));
  });
});

describe('importSgf notes', () => {
  it('lists game info, then comments, then added notes', () => {
    const text = `(;C[Teaching game]DT[2026-05-01]EV[Club night]RO[2]PC[Room 1]HA[2]KM[0.5]
      PW[Player B]WR[2d]PB[Player A]BR[1k];W[cc];C[Too slow]B[qq])`;

    expect(importText(text).record.notes.split('\n')).toEqual([
      'Black: Player A (1k)',
      'White: Player B (2d)',
      'Event: Club night',
      'Round: 2',
      'Date: 2026-05-01',
      'Place: Room 1',
      '',
      'Teaching game',
      '',
      'Move 2: Too slow',
      '',
      'The 2 handicap stones were missing and were put on the standard points.',
      'Komi 0.5 was changed to 5.5.',
    ]);
  });

  it.each([
    ['escaped characters', '(;C[a\\]b\\\\c\\:d])', 'a]b\\c:d'],
    ['a soft line break', '(;C[one \\\r\nline])', 'one line'],
    ['CRLF and CR line ends', '(;C[a\r\n\r\nb\rc])', 'a\n\nb\nc'],
    ['NUL', '(;C[a\0b])', 'ab'],
    ['CoPyright', '(;CoPyright[Reserved]Comment[Kept])', 'Kept'],
    ['a game comment', '(;GC[Summary]C[Root])', 'Summary\nRoot'],
    ['a blank comment', '(;B[pd]C[ \n];W[dp]C[Good\n])', 'Move 2: Good'],
    ['a comment after the last move', '(;B[pd];C[The end])', 'Move 1: The end'],
    ['game info after the root', '(;SZ[19];B[pd];PB[Player A]W[dp])', 'Black: Player A'],
    ['TE and RD as event and date', '(TE[League]RD[2026])', 'Event: League\nDate: 2026'],
    ['TE as the tesuji mark', '(;B[pd]TE[1])', ''],
    ['unreadable komi', '(;KM[eight])', 'Komi “eight” could not be read and was set to 6.5.'],
  ])('builds the notes of a file with %s', (_feature, text, notes) => {
    expect(importText(text).record.notes).toBe(notes);
  });

  it('truncates notes to 5,000 characters, and warns', () => {
    expect(importText(`(;C[${'a'.repeat(5001)}])`)).toMatchObject({
      record: { notes: 'a'.repeat(5000) },
      warnings: [{ code: 'notesTruncated' }],
    });
  });

  it('truncates the comments and keeps the added note', () => {
    const { notes } = importText(`(;KM[0];B[pd]C[${'a'.repeat(6000)}])`).record;

    expect(notes).toBe(`Move 1: ${'a'.repeat(4964)}\n\nKomi 0 was changed to 5.5.`);
  });

  it('does not truncate the notes inside a surrogate pair', () => {
    expect(importText(`(;C[${'a'.repeat(4999)}🙂])`).record.notes).toBe('a'.repeat(4999));
  });
});
