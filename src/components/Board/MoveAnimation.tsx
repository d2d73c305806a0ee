import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { subtractStones, type BoardPosition } from '../../go/position';
import type { Stone } from '../../go/types';
import { StoneIcon } from '../StoneIcon';
import { ANIMATION_DURATION_MS } from '../theme';
import { FlatStones } from './FlatStones';
import { STONE_RADIUS } from './geometry';
import { Layer } from './Layer';
import { PointAnchor } from './PointAnchor';

const INITIAL_STONE_GROWTH = 0.3;

interface MoveEffect {
  addedStone: Stone;
  capturedStones: Stone[];
}

/** Returns null unless one play explains the difference between the two positions. */
function findMoveEffect(previous: BoardPosition, next: BoardPosition): MoveEffect | null {
  const [addedStone, ...otherAddedStones] = subtractStones(next, previous);
  if (addedStone === undefined || otherAddedStones.length > 0) return null;
  const capturedStones = subtractStones(previous, next);
  const isCapture = capturedStones.every(({ color }) => color !== addedStone.color);
  return isCapture ? { addedStone, capturedStones } : null;
}

function useMoveEffect(position: BoardPosition): MoveEffect | null {
  const [previousPosition, setPreviousPosition] = useState(position);
  const [effect, setEffect] = useState<MoveEffect | null>(null);
  if (previousPosition !== position) {
    setPreviousPosition(position);
    setEffect(findMoveEffect(previousPosition, position));
  }
  return effect;
}

interface MoveAnimationProps {
  position: BoardPosition;
  scale: number;
}

/** Settles the new stone and fades its captures, above a stone layer that is already up to date. */
export const MoveAnimation = memo(function MoveAnimation({
  position,
  scale,
}: MoveAnimationProps): ReactElement | null {
  const effect = useMoveEffect(position);
  const remaining = useSharedValue(0);
  useLayoutEffect(() => {
    if (effect === null) return;
    remaining.set(1);
    remaining.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [effect, remaining]);

  const capturedStyle = useAnimatedStyle(() => ({ opacity: remaining.get() }));
  const addedStyle = useAnimatedStyle(() => ({
    opacity: remaining.get() > 0 ? 1 : 0,
    transform: [{ scale: 1 + INITIAL_STONE_GROWTH * remaining.get() }],
  }));

  if (effect === null) return null;
  const { addedStone, capturedStones } = effect;
  return (
    <>
      {capturedStones.length > 0 && (
        <Animated.View style={[StyleSheet.absoluteFill, capturedStyle]}>
          <Layer>
            <FlatStones stones={capturedStones} diameter={STONE_RADIUS * 2} />
          </Layer>
        </Animated.View>
      )}
      <PointAnchor point={addedStone} scale={scale}>
        <Animated.View style={addedStyle}>
          <StoneIcon color={addedStone.color} size={STONE_RADIUS * 2 * scale} />
        </Animated.View>
      </PointAnchor>
    </>
  );
});
