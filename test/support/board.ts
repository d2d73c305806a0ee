import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findNearestPoint, getLineOffset, VIEW_SIZE } from '../../src/components/Board/geometry';
import { MarkerLayer } from '../../src/components/Board/MarkerLayer';
import { StoneLayer } from '../../src/components/Board/StoneLayer';
import { formatPoint } from '../../src/go/point';
import { parsePoint, splitTokens } from './notation';

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

export function getTouchAt(coordinate) {
  const { x, y } = parsePoint(coordinate);
  return { x: getLineOffset(x), y: getLineOffset(y) };
}

/** Emits the event that the native gesture handler sends for one finger on the board. */
export async function emitTouch(eventName, touch, numberOfTouches = 1) {
  await act(async () =>
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('board').handlerTag,
      eventType: TOUCH_EVENT_TYPES[eventName],
      changedTouches: [touch],
      numberOfTouches,
    }),
  );
}

export async function tapPoints(coordinates) {
  for (const coordinate of splitTokens(coordinates)) {
    await emitTouch('down', getTouchAt(coordinate));
    await emitTouch('up', getTouchAt(coordinate), 0);
  }
}

export function isBoardReadOnly() {
  return within(getBoard()).UNSAFE_queryByType(GestureDetector) === null;
}

export function getBoard() {
  return screen.getByLabelText(/^Go board/);
}

/** Returns the drawn stones, as an object such as `{ D4: 'B' }`. */
export function readStones() {
  const shapes = getBoard().findByType(StoneLayer.type).findAllByType('RNSVGCircle');
  return Object.fromEntries(
    shapes.map(({ props: { cx, cy, fill } }) => [
      formatPoint(findNearestPoint({ x: cx, y: cy }, VIEW_SIZE)),
      fill.brushRef.at(-1),
    ]),
  );
}

/** Returns the markers, as an object such as `{ D4: 'dot', Q16: 'dashed 12' }`. */
export function readMarkers() {
  const { markers } = getBoard().findByType(MarkerLayer).props;
  return Object.fromEntries(
    markers.map((marker) => [
      formatPoint(marker),
      marker.kind === 'number' ? `${marker.variant} ${marker.number}` : marker.kind,
    ]),
  );
}

/** Returns the coordinates marked as territory, and whether the marks are faint. */
export function readTerritory() {
  const { stones, isFaint } = getBoard().findByType(MarkerLayer).props.territory;
  return { coordinates: stones.map(formatPoint), isFaint };
}
