import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ControlText } from '../../components/AppText';
import { createThemedStyles, getSurfaceStyle, RADIUS, SPACING } from '../../components/theme';
import { useImportStore } from '../../store/StoreProvider';

export function ImportProgressCard(): ReactElement | null {
  const styles = useStyles();
  const progress = useImportStore((state) => state.progress);
  if (progress === null) return null;

  const { fileNumber, fileCount, fileName } = progress;
  const title = `Importing ${fileNumber} of ${fileCount}`;
  return (
    <View accessible role="progressbar" aria-label={title} style={styles.card}>
      <ControlText variant="labelStrong" isTabular>
        {title}
      </ControlText>
      <ControlText variant="caption" color="textMuted">
        {fileName}
      </ControlText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * fileNumber) / fileCount}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getSurfaceStyle(colors, RADIUS.card), padding: SPACING.md },
  track: { marginTop: SPACING.sm, borderRadius: 3, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
