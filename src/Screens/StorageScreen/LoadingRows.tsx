import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CONTENT_COLUMN,
  createThemedStyles,
  getSurfaceStyle,
  RADIUS,
  SPACING,
} from '../../components/theme';
import { THUMBNAIL_SIZE } from '../../components/Thumbnail';

const NAME_WIDTHS = ['60%', '45%', '70%'] as const;

/** Placeholders in the shape of the first rows. */
export function LoadingRows(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading records" style={styles.container}>
      <View style={[styles.line, styles.heading]} />
      <View style={styles.card}>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.thumbnail} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: CONTENT_COLUMN,
  heading: { marginTop: SPACING.lg, marginBottom: 10, marginLeft: SPACING.xs },
  card: getSurfaceStyle(colors, RADIUS.card),
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 11 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: SPACING.sm,
    backgroundColor: colors.border,
    opacity: 0.6,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '30%', height: 12, borderRadius: 6, backgroundColor: colors.border, opacity: 0.6 },
}));
