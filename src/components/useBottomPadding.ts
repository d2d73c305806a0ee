import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from './theme';

/** Returns the padding that keeps content clear of the home bar, or of the edge without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}
