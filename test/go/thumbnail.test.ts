import { decodeThumbnail, encodeThumbnail } from '../../src/go/thumbnail';
import { parseBoardDiagram, parseMoves } from '../support/notation';

describe('thumbnail', () => {
  it('encodes one digit for each point in row-major order', () => {
    const thumbnail = encodeThumbnail({ setup: parseBoardDiagram('.O'), moves: parseMoves('T1') });

    expect(thumbnail).toBe(`02${'0'.repeat(358)}1`);
  });

  it('decodes to the final position, without captured stones', () => {
    const thumbnail = encodeThumbnail({ setup: [], moves: parseMoves('B19 A19 A18 C19') });

    expect(decodeThumbnail(thumbnail)).toEqual(parseBoardDiagram('.XO X..'));
  });
});
