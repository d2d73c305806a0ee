import { createPosition } from '../../src/go/position';
import { calculateScore, toggleMark } from '../../src/go/scoring';
import { parseBoardDiagram, parsePoint, parsePoints } from '../support/notation';

function parsePosition(diagram) {
  return createPosition(parseBoardDiagram(diagram));
}

function createMarks({ dead = '', excluded = '' } = {}) {
  return { deadStones: parsePoints(dead), excludedPoints: parsePoints(excluded) };
}

// In every diagram the rest of the board touches both colours, so it is neutral.

/** The column between the walls is neutral. */
const TWO_TERRITORIES = parsePosition(`
  ..X.O...O
  ..X.O...O
  XXXXOOOOO`);

/** A19 and B19 are dead white stones. */
const INVADED_TERRITORY = parsePosition(`
  OO.XO
  ...XO
  XXXXO`);

/** The inner groups share the liberties B19 and B18. */
const SEKI_WITHOUT_EYES = parsePosition(`
  X.OX
  X.OX
  XXOX
  OOXX
  .O..`);

/** The inner groups have the eyes A19 and E19, and share the liberty C19. */
const SEKI_WITH_EYES = parsePosition(`
  .X.O.OX
  XXXOOOX
  OOOXXXX`);

describe('calculateScore', () => {
  it('gives an empty board to White by komi', () => {
    const score = calculateScore(createPosition([]), createMarks(), 6.5);

    expect(score).toMatchObject({ territory: [], winner: 'W', margin: 6.5 });
  });

  it('gives the whole board to the only colour on it', () => {
    expect(calculateScore(parsePosition('X'), createMarks(), 6.5).blackTerritory).toBe(360);
  });

  it('counts the regions that touch one colour and no neutral point', () => {
    const { territory } = calculateScore(TWO_TERRITORIES, createMarks(), 6.5);

    const expectedTerritory = parseBoardDiagram(`
      XX...OOO
      XX...OOO`);
    expect(new Set(territory)).toEqual(new Set(expectedTerritory));
  });

  it.each([
    [5.5, { blackTotal: 14, whiteTotal: 13.5, winner: 'B', margin: 0.5 }],
    [7.5, { blackTotal: 14, whiteTotal: 15.5, winner: 'W', margin: 1.5 }],
    [6, { blackTotal: 14, whiteTotal: 14, winner: null, margin: 0 }],
  ])('adds territory, captures and komi=%d', (komi, expectedScore) => {
    const position = { ...TWO_TERRITORIES, capturesByBlack: 10, capturesByWhite: 2 };

    expect(calculateScore(position, createMarks(), komi)).toMatchObject(expectedScore);
  });

  it('counts no territory around unmarked opposing stones', () => {
    expect(calculateScore(INVADED_TERRITORY, createMarks(), 6.5).territory).toEqual([]);
  });

  it('counts a dead stone as a capture and its point as territory', () => {
    const score = calculateScore(INVADED_TERRITORY, createMarks({ dead: 'A19 B19' }), 6.5);

    expect(score).toMatchObject({ blackTerritory: 6, blackCaptures: 2, whiteCaptures: 0 });
  });

  it('counts no capture for a repeated or empty point in deadStones', () => {
    const marks = createMarks({ dead: 'A19 B19 B19 C19' });

    expect(calculateScore(INVADED_TERRITORY, marks, 6.5).blackCaptures).toBe(2);
  });

  it('counts no shared liberty of a seki without eyes', () => {
    expect(calculateScore(SEKI_WITHOUT_EYES, createMarks(), 6.5).territory).toEqual([]);
  });

  it.each([
    ['', { blackTerritory: 1, whiteTerritory: 1 }],
    ['A19', { blackTerritory: 0, whiteTerritory: 1 }],
    ['A19 E19', { blackTerritory: 0, whiteTerritory: 0 }],
    ['C19', { blackTerritory: 1, whiteTerritory: 1 }],
  ])('counts the eyes of a seki less the excluded points %j', (excluded, expectedScore) => {
    const score = calculateScore(SEKI_WITH_EYES, createMarks({ excluded }), 6.5);

    expect(score).toMatchObject(expectedScore);
  });
});

describe('toggleMark', () => {
  it.each([
    ['marks the whole group dead', {}, 'A19', { dead: 'A19 B19' }],
    ['marks a dead group alive', { dead: 'A19 B19' }, 'B19', {}],
    [
      'excludes one territory point',
      { dead: 'A19 B19' },
      'C18',
      { dead: 'A19 B19', excluded: 'C18' },
    ],
    [
      'counts an excluded point again',
      { dead: 'A19 B19', excluded: 'C18' },
      'C18',
      { dead: 'A19 B19' },
    ],
    ['clears an exclusion that is no longer in territory', { excluded: 'C18' }, 'C18', {}],
  ])('%s', (_behavior, marks, point, expectedMarks) => {
    const nextMarks = toggleMark(INVADED_TERRITORY, createMarks(marks), parsePoint(point));

    expect(nextMarks).toEqual(createMarks(expectedMarks));
  });

  it('does not extend a group along a diagonal', () => {
    const marks = toggleMark(parsePosition('O. .O'), createMarks(), parsePoint('A19'));

    expect(marks.deadStones).toEqual(parsePoints('A19'));
  });

  it('returns null for a neutral point', () => {
    expect(toggleMark(TWO_TERRITORIES, createMarks(), parsePoint('D19'))).toBeNull();
  });
});
