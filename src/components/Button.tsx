import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from './AppText';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import {
  BUTTON_HEIGHT,
  ICON_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
  useColors,
  type ColorToken,
} from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZES = { regular: ICON_SIZE, small: 18, unlabelled: 24 };

interface ButtonColors {
  content: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
}

const VARIANT_COLORS = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'text', background: 'surface', border: 'border' },
  accent: { content: 'onAccent', background: 'accent' },
  accentTinted: { content: 'accent', background: 'accentMuted', border: 'accent' },
  accentSecondary: { content: 'accent', background: 'surface', border: 'border' },
  link: { content: 'primary' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'pressedStyle'> {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  iconSize?: number;
  isLabelHidden?: boolean;
  /** Replaces the label text. */
  children?: ReactNode;
}

export function Button({
  variant = 'secondary',
  size = 'regular',
  icon,
  isLabelHidden = false,
  iconSize = ICON_SIZES[isLabelHidden ? 'unlabelled' : size],
  children,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, background, border }: ButtonColors = VARIANT_COLORS[variant];
  const labelText = !isLabelHidden && (
    <ControlText
      variant={size === 'regular' ? 'bodyStrong' : 'controlStrong'}
      color={content}
      adjustsFontSizeToFit
      style={styles.label}
    >
      {touchableProps.label}
    </ControlText>
  );

  return (
    <Touchable
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={content} size={iconSize} />}
      {children ?? labelText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  regular: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.sm,
    gap: SPACING.sm,
  },
  small: { borderRadius: RADIUS.control, paddingHorizontal: 14, gap: 6 },
  unfilled: { paddingHorizontal: 0, gap: SPACING.xs },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: 0.98 }] },
});
