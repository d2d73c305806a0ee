import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRightIcon, type LucideIcon } from './icons';
import { createThemedStyles, getSurfaceStyle, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

/** A card of `ListCardRow` rows with separators. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((item, index) => (
        <View key={index} style={index > 0 && styles.separator}>
          {item}
        </View>
      ))}
    </View>
  );
}

interface ListCardRowProps {
  icon: LucideIcon;
  tone: 'accent' | 'primary';
  title: string;
  description: string;
  onPress?: () => void;
}

export function ListCardRow({
  icon,
  tone,
  title,
  description,
  onPress,
}: ListCardRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <View style={[styles.badge, tone === 'accent' && styles.accentBadge]}>
        <Icon icon={icon} color={tone} />
      </View>
      <View style={styles.texts}>
        <AppText variant="labelStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible style={styles.item}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.item}
      pressedStyle={styles.pressedItem}
    >
      {content}
      <Icon icon={ChevronRightIcon} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getSurfaceStyle(colors, RADIUS.card), overflow: 'hidden' },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  pressedItem: { backgroundColor: colors.surfaceMuted },
  badge: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
  accentBadge: { backgroundColor: colors.accentMuted },
  texts: { flex: 1, gap: 2 },
}));
