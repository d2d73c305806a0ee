import * as fc from 'fast-check';
import { insertMovePair, removeMovePair, replaceMove, truncateMoves } from '../../src/go/moveEdits';
import { parseMoves } from '../support/notation';
import { getPropertyOptions } from '../support/propertyOptions';
import { buildLegalMoves, createTargetsArbitrary } from '../support/randomGame';

const MOVES = Object.freeze(parseMoves('A1 B2 C3 D4 resign'));
const PAIR = parseMoves('Q16 Q4');

describe('replaceMove', () => {
  it('changes only the move at moveNumber', () => {
    expect(replaceMove(MOVES, 3, PAIR[0])).toEqual(parseMoves('A1 B2 Q16 D4 resign'));
  });

  it.each([0, 5])('throws for moveNumber=%i', (moveNumber) => {
    expect(() => replaceMove(MOVES, moveNumber, PAIR[0])).toThrow('out of range 1..4');
  });
});

describe('insertMovePair', () => {
  it.each([
    [0, 'Q16 Q4 A1 B2 C3 D4 resign'],
    [2, 'A1 B2 Q16 Q4 C3 D4 resign'],
    [4, 'A1 B2 C3 D4 Q16 Q4 resign'],
  ])('inserts after moveNumber=%i', (moveNumber, expectedMoves) => {
    expect(insertMovePair(MOVES, moveNumber, PAIR)).toEqual(parseMoves(expectedMoves));
  });

  it('throws for an insertion after the resignation', () => {
    expect(() => insertMovePair(MOVES, 5, PAIR)).toThrow('moveNumber=5 is out of range 0..4');
  });
});

describe('removeMovePair', () => {
  it.each([
    [1, 'C3 D4 resign'],
    [2, 'A1 D4 resign'],
    [3, 'A1 B2 resign'],
  ])('removes moveNumber=%i and the next move', (moveNumber, expectedMoves) => {
    expect(removeMovePair(MOVES, moveNumber)).toEqual(parseMoves(expectedMoves));
  });

  it('throws for the last move, which has no next move', () => {
    expect(() => removeMovePair(MOVES, 4)).toThrow('moveNumber=4 is out of range 1..3');
  });
});

describe('truncateMoves', () => {
  it('removes every move after cursor, the resignation included', () => {
    expect(truncateMoves(MOVES, 2)).toEqual(parseMoves('A1 B2'));
  });
});

describe('an edit followed by its inverse', () => {
  const gameAndMoveNumberArbitrary = createTargetsArbitrary(9, 80)
    .map((targets) => Object.freeze(buildLegalMoves(targets)))
    .filter((moves) => moves.length >= 2)
    .chain((moves) => fc.tuple(fc.constant(moves), fc.integer({ min: 1, max: moves.length - 1 })));

  function replaceAndRestore(moves, moveNumber) {
    return replaceMove(replaceMove(moves, moveNumber, PAIR[0]), moveNumber, moves[moveNumber - 1]);
  }

  function insertAndRemove(moves, moveNumber) {
    return removeMovePair(insertMovePair(moves, moveNumber, PAIR), moveNumber + 1);
  }

  function removeAndInsert(moves, moveNumber) {
    const removedPair = moves.slice(moveNumber - 1, moveNumber + 1);
    return insertMovePair(removeMovePair(moves, moveNumber), moveNumber - 1, removedPair);
  }

  it.each([
    ['replaceMove', replaceAndRestore],
    ['insertMovePair', insertAndRemove],
    ['removeMovePair', removeAndInsert],
  ])('restores a random game after %s', (_editName, applyEditAndInverse) => {
    fc.assert(
      fc.property(gameAndMoveNumberArbitrary, ([moves, moveNumber]) => {
        expect(applyEditAndInverse(moves, moveNumber)).toEqual(moves);
      }),
      getPropertyOptions(100),
    );
  });
});
