import { adjustResultForKomi, createResignationResult, formatResult } from '../../src/go/result';

describe('formatResult', () => {
  it.each([
    ['W+3.5', 'White wins by 3.5'],
    ['B+R', 'Black wins by resignation'],
    ['W+T', 'White wins on time'],
    ['B+F', 'Black wins by forfeit'],
    ['W+', 'White wins'],
    ['0', 'Draw'],
    ['Void', 'No result'],
  ])('formats %s as %j', (result, text) => {
    expect(formatResult(result)).toBe(text);
  });
});

describe('createResignationResult', () => {
  it('gives the win to the opponent of resignedColor', () => {
    expect(createResignationResult('B')).toBe('W+R');
  });
});

describe('adjustResultForKomi', () => {
  it.each([
    ['W+3.5', 1, 'W+4.5'],
    ['B+3.5', 1, 'B+2.5'],
    ['B+0.5', 1, 'W+0.5'],
    ['W+0.5', -2, 'B+1.5'],
  ])('recounts %s with komiDelta=%d as %s', (result, komiDelta, expectedResult) => {
    expect(adjustResultForKomi(result, komiDelta)).toBe(expectedResult);
  });

  it.each([null, 'W+R', 'B+2', 'B+', '0', 'Void'])('returns null for %s', (result) => {
    expect(adjustResultForKomi(result, 1)).toBeNull();
  });
});
