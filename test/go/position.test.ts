import {
  buildFinalPosition,
  buildPositions,
  createPosition,
  getPositionAt,
  getStone,
  subtractStones,
} from '../../src/go/position';
import {
  formatBoardDiagram,
  parseBoardDiagram,
  parseMoves,
  parsePoint,
  parseStones,
} from '../support/notation';

/** Parses two diagrams of the top left corner that stand side by side, before and after a move. */
function parseDiagramPair(text) {
  const rows = text
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/));
  return {
    setup: parseBoardDiagram(rows.map(([before]) => before).join(' ')),
    expectedStones: parseBoardDiagram(rows.map(([, after]) => after).join(' ')),
  };
}

describe('a black play', () => {
  it.each([
    {
      behavior: 'captures a stone in the centre',
      point: 'B17',
      captures: [1, 0],
      diagrams: `
        .X.   .X.
        XOX   X.X
        ...   .X.`,
    },
    {
      behavior: 'captures a group on the edge',
      point: 'D19',
      captures: [2, 0],
      diagrams: `
        XOO.   X..X
        .XX.   .XX.`,
    },
    {
      behavior: 'captures two groups before its own liberties are counted',
      point: 'B19',
      captures: [2, 0],
      diagrams: `
        O.OX   .X.X
        XOX.   XOX.`,
    },
    {
      behavior: 'counts a group once when it touches it on two sides',
      point: 'A19',
      captures: [3, 0],
      diagrams: `
        .OX   X.X
        OOX   ..X
        XX.   XX.`,
    },
    {
      behavior: 'leaves a group whose last liberty is at its far end',
      point: 'A18',
      captures: [0, 0],
      diagrams: `
        OOO.   OOO.
        .XX.   XXX.`,
    },
    {
      behavior: 'removes its own group in a suicide, as captures by White',
      point: 'B19',
      captures: [0, 2],
      diagrams: `
        X.O   ..O
        OO.   OO.`,
    },
    {
      behavior: 'replaces the stone on an occupied point',
      point: 'A19',
      captures: [0, 0],
      diagrams: 'O   X',
    },
  ])('$behavior', ({ point, captures, diagrams }) => {
    const { setup, expectedStones } = parseDiagramPair(diagrams);

    const position = buildFinalPosition(setup, parseMoves(point));

    expect(formatBoardDiagram(position)).toEqual(
      formatBoardDiagram(createPosition(expectedStones)),
    );
    expect([position.capturesByBlack, position.capturesByWhite]).toEqual(captures);
  });

  it.each([
    ['A19', 'B19', 'A18'],
    ['T19', 'S19', 'T18'],
    ['A1', 'B1', 'A2'],
    ['T1', 'S1', 'T2'],
    ['A10', 'A11 A9', 'B10'],
    ['T10', 'T11 T9', 'S10'],
  ])('captures at %s, where the edge gives no liberty', (whitePoint, blackPoints, point) => {
    const setup = [...parseStones('W', whitePoint), ...parseStones('B', blackPoints)];

    const position = buildFinalPosition(setup, parseMoves(point));

    expect(getStone(position, parsePoint(whitePoint))).toBeNull();
  });
});

describe('buildPositions', () => {
  it('returns the setup position and the position after each move', () => {
    const positions = buildPositions(parseBoardDiagram('O'), parseMoves('B19 pass C19 resign'));

    const topRows = positions.flatMap((position) => formatBoardDiagram(position, 3, 1));
    expect(topRows).toEqual(['O..', 'OX.', 'OX.', 'OXX', 'OXX']);
  });

  it('keeps a setup stone without liberties', () => {
    const [position] = buildPositions(parseBoardDiagram('OX X.'), []);

    expect(formatBoardDiagram(position, 2, 2)).toEqual(['OX', 'X.']);
  });

  it('accumulates the captures of each colour', () => {
    const positions = buildPositions([], parseMoves('A2 A1 B1 T2 T1 S1 A18 A19 B19'));

    expect(positions.at(-1)).toMatchObject({ capturesByBlack: 2, capturesByWhite: 1 });
  });
});

describe('getPositionAt', () => {
  it('throws for a cursor after the last move', () => {
    const positions = buildPositions([], parseMoves('D4'));

    expect(() => getPositionAt(positions, 2)).toThrow('cursor=2 is out of range 0..1');
  });
});

describe('subtractStones', () => {
  it('returns the stones that are absent or of the other colour in otherPosition', () => {
    const position = createPosition(parseBoardDiagram('XXO.'));
    const otherPosition = createPosition(parseBoardDiagram('XO.X'));

    expect(subtractStones(position, otherPosition)).toEqual(parseBoardDiagram('.XO.'));
  });
});
