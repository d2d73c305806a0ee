import type { GestureTouchEvent } from 'react-native-gesture-handler';

import { isSamePoint } from '../../go/point';
import type { Point } from '../../go/types';
import { findNearestPoint } from './geometry';

/** A touch that ends before this delay, without moving, shows no magnifier. */
const MAGNIFIER_DELAY_MS = 200;

export interface TouchPreview {
  readonly point: Point;
  readonly isMagnified: boolean;
}

export interface TouchListeners {
  onPreviewChange: (preview: TouchPreview | null) => void;
  onPointPress: (point: Point) => void;
}

interface TouchTracker {
  handleTouchDown: (event: GestureTouchEvent) => void;
  handleTouchMove: (event: GestureTouchEvent) => void;
  handleTouchUp: (event: GestureTouchEvent) => void;
  cancelTouch: () => void;
}

/** Turns one finger's touch events into previews and a press. A second finger cancels the touch. */
export function createTouchTracker(
  boardSize: number,
  { onPreviewChange, onPointPress }: TouchListeners,
): TouchTracker {
  let isTracking = false;
  let previewPoint: Point | null = null;
  let magnifierTimer: ReturnType<typeof setTimeout> | undefined;

  function getEventPoint({ changedTouches: [touch] }: GestureTouchEvent): Point | null {
    return touch === undefined ? null : findNearestPoint(touch, boardSize);
  }

  function showPreview(point: Point | null, isMagnified: boolean): void {
    clearTimeout(magnifierTimer);
    previewPoint = point;
    onPreviewChange(point && { point, isMagnified });
  }

  function cancelTouch(): void {
    isTracking = false;
    showPreview(null, false);
  }

  function handleTouchDown(event: GestureTouchEvent): void {
    if (event.numberOfTouches > 1) {
      cancelTouch();
      return;
    }
    isTracking = true;
    showPreview(getEventPoint(event), false);
    magnifierTimer = setTimeout(() => showPreview(previewPoint, true), MAGNIFIER_DELAY_MS);
  }

  function handleTouchMove(event: GestureTouchEvent): void {
    const point = getEventPoint(event);
    const isUnchanged = point !== null && previewPoint !== null && isSamePoint(point, previewPoint);
    if (isTracking && !isUnchanged) showPreview(point, true);
  }

  function handleTouchUp(event: GestureTouchEvent): void {
    const point = isTracking ? getEventPoint(event) : null;
    cancelTouch();
    if (point !== null) onPointPress(point);
  }

  return { handleTouchDown, handleTouchMove, handleTouchUp, cancelTouch };
}
