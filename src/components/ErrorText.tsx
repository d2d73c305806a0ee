import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { CircleAlertIcon } from './icons';
import { SPACING, useColors } from './theme';

/** An error beside a field or a button. It is announced when it appears. */
export function ErrorText({ text }: { text: string }): ReactElement {
  const colors = useColors();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={styles.row}>
      <CircleAlertIcon size={16} color={colors.accent} />
      <AppText variant="caption" color="accent" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
