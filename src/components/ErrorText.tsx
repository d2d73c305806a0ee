import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { CircleAlertIcon } from './icons';
import { SPACING } from './theme';

/** An error beside a field or a button. It is announced when it appears. */
export function ErrorText({ text }: { text: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={styles.row}>
      <Icon icon={CircleAlertIcon} color="accent" size={16} />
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
