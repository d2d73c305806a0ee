import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { importSgf } from '../../src/sgf/importSgf';
import { parseBoardDiagram, parseMoves } from './notation';

export const TEN_MOVES = parseMoves('D4 Q16 Q4 D16 C14 F17 R14 O17 K4 K16');

export const THOUSAND_PASSES = parseMoves('pass '.repeat(1000));

/** Black's last move captures the white stone on D5. */
export const CAPTURE_SEQUENCE = 'D4 D5 C5 pass E5 pass D6';

/** White's last move captures E4, which Black may not retake at once. */
export const KO_SEQUENCE = 'D5 E5 C4 F4 D3 E3 E4 D4';

export const SAMPLE_SGF = readFileSync(join(__dirname, '../../dev/samples/sample-game.sgf'));
export const SAMPLE_MOVES = importSgf(new Uint8Array(SAMPLE_SGF), 'sample-game.sgf').record.moves;

/**
 * Black surrounds 30 points and captures five stones with A18. White surrounds 28 points and
 * captures four with A2. The centre touches both colours.
 */
export const FINISHED_GAME = {
  setup: parseBoardDiagram(`
    OOOOOX..........XXX
    .XXXX..............
    XXXXXXXXXXXXXXXXXX.
    ..................X
    ...................
    ...................
    ...................
    ...................
    ...................
    ...................
    ...................
    ...................
    ...................
    ...................
    ...................
    ...................
    OOOOOOOOOOOOOOOOOOO
    .OOO..............O
    XXXXO..........OOOO
  `),
  moves: parseMoves('A18 A2'),
};
