import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 250;

/**
 * Absorbs touches on its parent briefly after it mounts, so that the second tap of a double tap
 * does not press a control that the first tap revealed. Change its `key` to restart it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return <Pressable accessible={false} style={[StyleSheet.absoluteFill, styles.guard]} />;
}

// On Android, gesture handlers ignore a view without a background colour.
const styles = StyleSheet.create({ guard: { backgroundColor: '#00000001' } });
