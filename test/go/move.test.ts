import {
  areSameMoves,
  countMoves,
  findMoveNumberAt,
  formatMove,
  getColorToPlay,
  getDefaultFirstPlayer,
} from '../../src/go/move';
import { parseBoardDiagram, parseMoves, parsePoint } from '../support/notation';

describe('move lists', () => {
  it('countMoves counts plays and passes but not a resignation', () => {
    expect(countMoves(parseMoves('D4 pass resign'))).toBe(2);
  });

  it.each([
    ['', 'B'],
    ['X', 'B'],
    ['XX', 'W'],
    ['XXO', 'B'],
  ])('getDefaultFirstPlayer for setup %j is %s', (diagram, color) => {
    expect(getDefaultFirstPlayer(parseBoardDiagram(diagram))).toBe(color);
  });

  it('getColorToPlay is firstPlayer at cursor=0', () => {
    expect(getColorToPlay([], 0, 'W')).toBe('W');
  });

  it('getColorToPlay follows the last move after one colour moved twice', () => {
    expect(getColorToPlay([...parseMoves('D4'), ...parseMoves('Q16')], 2, 'B')).toBe('W');
  });

  it.each([
    ['Q16 pass', null],
    ['D4 pass Q16', 1],
    ['D4 pass D4', 3],
  ])('findMoveNumberAt returns the last play on D4 in %j', (moves, moveNumber) => {
    expect(findMoveNumberAt(parseMoves(moves), parsePoint('D4'))).toBe(moveNumber);
  });

  it.each([
    ['D4 pass', 'B', true],
    ['D4 pass', 'W', false],
    ['D5 pass', 'B', false],
    ['D4 resign', 'B', false],
    ['D4', 'B', false],
  ])('areSameMoves of "D4 pass" and %j with %s first is %s', (moves, firstPlayer, expected) => {
    expect(areSameMoves(parseMoves('D4 pass'), parseMoves(moves, firstPlayer))).toBe(expected);
  });

  it('formatMove names the colour and the point or action', () => {
    const descriptions = parseMoves('J10 pass resign').map(formatMove);

    expect(descriptions).toEqual(['Black J10', 'White passes', 'Black resigns']);
  });
});
