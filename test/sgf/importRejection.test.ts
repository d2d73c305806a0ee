import { importText } from './importText';

describe('importSgf rejection', () => {
  it.each([
    ['an empty file', '', { code: 'notSgf' }],
    ['prose', 'Shopping list (Monday); rice [2 kg]', { code: 'notSgf' }],
    ['JSON', '{"moves": [[3, 3], [15, 15]]}', { code: 'notSgf' }],
    ['binary data that contains a tree', '\x01\0\0(X[a])', { code: 'notSgf' }],
    ['a file cut off inside a value', '(;B[pd];W[d', { code: 'truncatedFile' }],
    ['a file cut off between nodes', '(;B[pd];W[dp]', { code: 'truncatedFile' }],
    ['a file cut off inside a variation', '(;B[pd](;W[dp])(;W[dd]', { code: 'truncatedFile' }],
    ['a file without its start', ';B[pd](;W[dp])(;W[dd]))', { code: 'truncatedFile' }],
    ['another game', '(;GM[11]SZ[14];B[a1])', { code: 'unsupportedGame' }],
    ['a 13×13 game', '(;SZ[13];B[dd])', { code: 'unsupportedBoardSize', boardSize: '13' }],
    ['a size in a long identifier', '(;SiZe[9])', { code: 'unsupportedBoardSize', boardSize: '9' }],
    ['a rectangular board', '(;SZ[19:9])', { code: 'unsupportedBoardSize', boardSize: '19:9' }],
    ['a move off the board', '(;B[pd];W[ta])', { code: 'invalidMovePoint', moveNumber: 2 }],
    ['a move in board notation', '(;B[Q16])', { code: 'invalidMovePoint', moveNumber: 1 }],
    ['a setup stone off the board', '(;AB[tt])', { code: 'invalidSetupPoint' }],
    ['a rectangle off the board', '(;AW[aa:zz])', { code: 'invalidSetupPoint' }],
  ])('rejects %s', (_description, text, error) => {
    expect(importText(text)).toEqual({ ok: false, error });
  });

  it('accepts 1,000 moves and a resignation', () => {
    expect(importText(`(;RE[W+R]${';B[];W[]'.repeat(500)})`).record.moves).toHaveLength(1001);
  });

  it('rejects 1,001 moves', () => {
    expect(importText(`(${';B[];W[]'.repeat(500)};B[])`).error).toEqual({ code: 'tooManyMoves' });
  });

  it('accepts a file of exactly 1 MB', () => {
    expect(importText('(;B[pd])'.padEnd(1_048_576)).ok).toBe(true);
  });

  it('rejects a file one byte over 1 MB', () => {
    const { error } = importText('(;B[pd])'.padEnd(1_048_577));

    expect(error).toEqual({ code: 'fileTooLarge', byteCount: 1_048_577 });
  });
});
