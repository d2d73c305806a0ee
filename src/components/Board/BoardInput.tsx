import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { BoardPosition } from '../../go/position';
import type { Color, Point } from '../../go/types';
import { VIEW_SIZE } from './geometry';
import { PointPreview } from './PointPreview';
import { createTouchTracker, type TouchListeners, type TouchPreview } from './touchTracker';

/** The one gesture that covers the board. Its listeners must be referentially stable. */
const TouchSurface = memo(function TouchSurface({
  size,
  onPreviewChange,
  onPointPress,
}: TouchListeners & { size: number }): ReactElement {
  const tracker = useMemo(
    () => createTouchTracker(size, { onPreviewChange, onPointPress }),
    [size, onPreviewChange, onPointPress],
  );
  useEffect(() => tracker.cancelTouch, [tracker]);

  // Uses touch events, because on iOS a tap without movement does not activate a pan.
  const gesture = Gesture.Pan()
    .withTestId('board')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(tracker.handleTouchDown)
    .onTouchesMove(tracker.handleTouchMove)
    .onTouchesUp(tracker.handleTouchUp)
    .onTouchesCancelled(tracker.cancelTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

export interface BoardInputOptions {
  /** The colour of the preview stone, or null for a crosshair alone. */
  previewColor: Color | null;
  onPointPress: (point: Point) => void;
  /** Reports the point in the magnifier, and null when the magnifier closes. */
  onMagnifiedPointChange: (point: Point | null) => void;
}

interface BoardInputProps extends BoardInputOptions {
  size: number;
  position: BoardPosition;
}

export function BoardInput({
  size,
  position,
  previewColor,
  onPointPress,
  onMagnifiedPointChange,
}: BoardInputProps): ReactElement {
  const [preview, setPreview] = useState<TouchPreview | null>(null);
  const handlePreviewChange = useCallback(
    (nextPreview: TouchPreview | null) => {
      setPreview(nextPreview);
      onMagnifiedPointChange(nextPreview?.isMagnified ? nextPreview.point : null);
    },
    [onMagnifiedPointChange],
  );

  return (
    <>
      {preview && (
        <PointPreview
          {...preview}
          position={position}
          color={previewColor}
          scale={size / VIEW_SIZE}
        />
      )}
      <TouchSurface size={size} onPreviewChange={handlePreviewChange} onPointPress={onPointPress} />
    </>
  );
}
