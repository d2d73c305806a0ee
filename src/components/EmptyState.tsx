import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppLogo } from './AppLogo';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING } from './theme';

interface EmptyStateProps {
  /** Replaces the app's logo. */
  icon?: LucideIcon;
  title: string;
  description: string;
  /** The buttons. */
  children: ReactNode;
}

/** Fills a screen that has no content: says why, and what to do next. */
export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {icon ? (
        <View style={styles.badge}>
          <Icon icon={icon} color="primary" size={36} />
        </View>
      ) : (
        <AppLogo />
      )}
      <View accessible aria-label={`${title} ${description}`} style={styles.texts}>
        <AppText variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText variant="label" color="textMuted" style={styles.centered}>
          {description}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: 120,
  },
  badge: { padding: SPACING.xl, borderRadius: RADIUS.sheet, backgroundColor: colors.surfaceMuted },
  texts: { gap: 6, maxWidth: 320 },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.sm, minWidth: 216 },
}));
