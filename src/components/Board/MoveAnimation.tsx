import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { subtractStones, type BoardPosition } from '../../go/position';
import type { Stone } from '../../go/types';
import { ANIMATION_DURATION_MS, BOARD_COLORS } from '../theme';
import { FlatStones } from './FlatStones';
import { CELL_SIZE, getStoneFrame, STONE_RADIUS } from './geometry';
import { Layer } from './Layer';

const INITIAL_DISC_GROWTH = 0.4;
const CORNER_STONE: Stone = { color: 'B', x: 0, y: 0 };
const NO_STONES: readonly Stone[] = [];

interface MoveEffect {
  addedStone: Stone;
  capturedStones: readonly Stone[];
}

/** Returns null unless one play explains the difference between the two positions. */
function findMoveEffect(previous: BoardPosition, next: BoardPosition): MoveEffect | null {
  const [addedStone, ...otherAddedStones] = subtractStones(next, previous);
  if (addedStone === undefined || otherAddedStones.length > 0) return null;
  const capturedStones = subtractStones(previous, next);
  if (capturedStones.length === 0) return { addedStone, capturedStones: NO_STONES };
  const isCapture = capturedStones.every(({ color }) => color !== addedStone.color);
  return isCapture ? { addedStone, capturedStones } : null;
}

interface MoveAnimationProps {
  position: BoardPosition;
  /** Pixels per view unit. */
  scale: number;
}

/**
 * Settles the new stone and fades its captures, above a stone layer that is already up to date.
 * Shared values move one disc, so a move without captures renders nothing here.
 */
export function MoveAnimation({ position, scale }: MoveAnimationProps): ReactElement {
  const previousPosition = useRef(position);
  const [capturedStones, setCapturedStones] = useState(NO_STONES);
  const addedStone = useSharedValue(CORNER_STONE);
  const remainingFraction = useSharedValue(0);

  useEffect(() => {
    const effect = findMoveEffect(previousPosition.current, position);
    previousPosition.current = position;
    if (effect === null) return;
    setCapturedStones(effect.capturedStones);
    addedStone.set(effect.addedStone);
    remainingFraction.set(1);
    remainingFraction.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [position, addedStone, remainingFraction]);

  const discStyle = useAnimatedStyle(() => ({
    backgroundColor: BOARD_COLORS.stone[addedStone.get().color],
    opacity: remainingFraction.get(),
    transform: [
      { translateX: addedStone.get().x * CELL_SIZE * scale },
      { translateY: addedStone.get().y * CELL_SIZE * scale },
      { scale: 1 + INITIAL_DISC_GROWTH * remainingFraction.get() },
    ],
  }));

  return (
    <>
      {capturedStones.length > 0 && <FadingStones stones={capturedStones} />}
      <Animated.View style={[getStoneFrame(CORNER_STONE, scale), discStyle]} />
    </>
  );
}

function FadingStones({ stones }: { stones: readonly Stone[] }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(1);
    opacity.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [stones, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Layer>
        <FlatStones stones={stones} diameter={STONE_RADIUS * 2} />
      </Layer>
    </Animated.View>
  );
}
