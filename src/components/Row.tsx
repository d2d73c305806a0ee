import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

/** Gives a control an equal share of its row. */
export const FILL = { flex: 1 } as const;

/** A row of controls with the standard gap. */
export function Row({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
