import { applyPlacementEdit } from '../../src/go/placement';
import { CAPTURE_SEQUENCE } from '../support/games';
import { parseMoves, parsePoint, parseStones } from '../support/notation';

function createEdit({ from, to, color = 'B' }) {
  return {
    removedPoint: from ? parsePoint(from) : null,
    addedStone: to ? { color, ...parsePoint(to) } : null,
  };
}

describe('applyPlacementEdit', () => {
  it.each([
    ['adds a stone to the setup', { to: 'A1' }, 'K10 A1', 'D4 Q16 Q4'],
    ['moves a setup stone', { from: 'K10', to: 'A1' }, 'A1', 'D4 Q16 Q4'],
    ['deletes a setup stone', { from: 'K10' }, '', 'D4 Q16 Q4'],
    ['changes the point of a played stone', { from: 'D4', to: 'C3' }, 'K10', 'C3 Q16 Q4'],
    ['turns a deleted earlier move into a pass', { from: 'Q16' }, 'K10', 'D4 pass Q4'],
    ['removes a deleted last move', { from: 'Q4' }, 'K10', 'D4 Q16'],
  ])('%s', (_name, edit, expectedSetup, expectedMoves) => {
    const sequence = { setup: parseStones('B', 'K10'), moves: parseMoves('D4 Q16 Q4') };

    expect(applyPlacementEdit(sequence, createEdit(edit)).sequence).toEqual({
      setup: parseStones('B', expectedSetup),
      moves: parseMoves(expectedMoves),
    });
  });

  it('does not capture a setup stone that loses its last liberty', () => {
    const setup = [...parseStones('W', 'A1'), ...parseStones('B', 'A2')];

    expect(
      applyPlacementEdit({ setup, moves: [] }, createEdit({ to: 'B1' })).sequence.setup,
    ).toHaveLength(3);
  });

  it.each([
    [
      { code: 'illegalMove', illegalMove: { moveNumber: 2, reason: 'occupied' } },
      CAPTURE_SEQUENCE,
      { to: 'D5' },
    ],
    [{ code: 'stonesDiffer' }, CAPTURE_SEQUENCE, { from: 'C5' }],
    [{ code: 'stonesDiffer' }, 'K10 A1 A2', { to: 'B1' }],
  ])('fails with %j after %s', (conflict, moveText, edit) => {
    const result = applyPlacementEdit({ setup: [], moves: parseMoves(moveText) }, createEdit(edit));

    expect(result.conflict).toEqual(conflict);
  });
});
