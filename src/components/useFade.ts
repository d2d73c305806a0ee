import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from './theme';

/** Returns a style that fades in on mount and then follows `isVisible`. */
export function useFade(isVisible: boolean): AnimatedStyle<ViewStyle> {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [isVisible, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
