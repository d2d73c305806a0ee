import { findIllegalMoves, findNewIllegalMove } from '../../src/go/validation';
import { parseBoardDiagram, parseMoves } from '../support/notation';

/** Black takes the ko at C18, and White retakes at B18. */
const KO_SETUP = parseBoardDiagram(`
  .XO.
  XO.O
  .XO.`);

describe('findIllegalMoves', () => {
  it('reports a play on an occupied point', () => {
    expect(findIllegalMoves([], parseMoves('D4 D4'))).toEqual([
      { moveNumber: 2, reason: 'occupied' },
    ]);
  });

  it.each([
    ['one stone', '.O O.'],
    ['a group', '.XO OO.'],
  ])('reports the suicide of %s', (_description, diagram) => {
    const illegalMoves = findIllegalMoves(parseBoardDiagram(diagram), parseMoves('A19'));

    expect(illegalMoves).toEqual([{ moveNumber: 1, reason: 'suicide' }]);
  });

  it('reports an immediate ko retake', () => {
    const illegalMoves = findIllegalMoves(KO_SETUP, parseMoves('C18 B18'));

    expect(illegalMoves).toEqual([{ moveNumber: 2, reason: 'ko' }]);
  });

  it.each([
    ['an exchange elsewhere', 'C18 Q4 Q16 B18'],
    ['two passes', 'C18 pass pass B18'],
  ])('allows a ko retake after %s', (_description, moves) => {
    expect(findIllegalMoves(KO_SETUP, parseMoves(moves))).toEqual([]);
  });

  it('allows the capturer to fill the ko with a second move in a row', () => {
    expect(findIllegalMoves(KO_SETUP, [...parseMoves('C18'), ...parseMoves('B18')])).toEqual([]);
  });

  it('allows a snapback, which recaptures more than one stone', () => {
    const setup = parseBoardDiagram(`
      O.XO
      XXXO
      OOO.`);

    expect(findIllegalMoves(setup, parseMoves('B19 A19'))).toEqual([]);
  });

  it('allows the recapture of a stone that captured two', () => {
    const setup = parseBoardDiagram(`
      OO.O
      XXO.`);

    expect(findIllegalMoves(setup, parseMoves('C19 B19'))).toEqual([]);
  });

  it('continues after an illegal move', () => {
    const illegalMoves = findIllegalMoves([], parseMoves('D4 D4 Q16 Q16'));

    expect(illegalMoves.map(({ moveNumber }) => moveNumber)).toEqual([2, 4]);
  });
});

describe('findNewIllegalMove', () => {
  function createSequence(moves, diagram = '') {
    return { setup: parseBoardDiagram(diagram), moves: parseMoves(moves) };
  }

  it.each([
    ['a legal edit', 'D4 Q16', 'D4 Q4'],
    ['an illegal move that the original has', 'D4 D4 Q16', 'D4 D4 Q4'],
    ['an original illegal move at another move number', 'D4 D4', 'Q16 Q4 D4 D4'],
  ])('returns null for %s', (_description, original, edited) => {
    expect(findNewIllegalMove(createSequence(original), createSequence(edited))).toBeNull();
  });

  it.each([
    ['a later move that the edit makes illegal', 'D4 Q16 Q4 C3', 'C3 Q16 Q4 C3'],
    ['an illegal move on another point than the original one', 'D4 D4', 'D4 Q4 Q16 Q16'],
    ['a repetition of an original illegal move', 'D4 D4', 'D4 D4 pass D4'],
  ])('returns %s', (_description, original, edited) => {
    const illegalMove = findNewIllegalMove(createSequence(original), createSequence(edited));

    expect(illegalMove).toEqual({ moveNumber: 4, reason: 'occupied' });
  });

  it('returns a move that a setup change makes illegal', () => {
    const illegalMove = findNewIllegalMove(createSequence('A19'), createSequence('A19', '.O O.'));

    expect(illegalMove).toEqual({ moveNumber: 1, reason: 'suicide' });
  });
});
