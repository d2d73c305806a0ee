import { Circle, Text } from 'react-native-svg';

import { STONE_RADIUS } from '../../src/components/Board/geometry';
import { emitTouch, getTouchAt, tapPoints } from '../support/board';
import { pressButtons } from '../support/controls';
import { SAMPLE_MOVES } from '../support/games';
import { renderApp } from '../support/renderApp';

const renderCircle = jest.spyOn(Circle.prototype, 'render');
const renderCoordinate = jest.spyOn(Text.prototype, 'render');

function countStoneRenders() {
  return renderCircle.mock.contexts.filter(({ props }) => props.r === STONE_RADIUS).length;
}

beforeEach(async () => {
  await renderApp({ game: { moves: SAMPLE_MOVES.slice(0, 87) } });
  jest.clearAllMocks();
});

describe('the board with 87 stones', () => {
  it('renders one stone for a move', async () => {
    await tapPoints('T1');

    expect(countStoneRenders()).toBe(1);
  });

  it('does not render the grid for a move', async () => {
    await tapPoints('T1');

    expect(renderCoordinate).not.toHaveBeenCalled();
  });

  it('renders no stone for a step back', async () => {
    await pressButtons('Correct', 'Step back');

    expect(countStoneRenders()).toBe(0);
  });

  it('renders no stone for a drag across an empty corner', async () => {
    await emitTouch('down', getTouchAt('T19'));
    await emitTouch('move', getTouchAt('S19'));

    expect(countStoneRenders()).toBe(0);
  });
});
