import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONTS, useColors, type ColorToken } from './theme';

/** Text inside a row of controls scales less than running text, so that the row still fits. */
export const CONTROL_FONT_SCALE = 1.25;
export const BODY_FONT_SCALE = 2;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 24 },
  counter: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 18 },
  controlStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 16 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 15 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 15 },
});

interface AppTextProps extends TextProps {
  variant: keyof typeof TEXT_STYLES;
  color?: ColorToken;
  isTabular?: boolean;
}

export function AppText({
  variant,
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={BODY_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

/** One line of text inside a control. */
export function ControlText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={CONTROL_FONT_SCALE} {...props} />;
}

/** A muted span inside another text, from which it inherits the font scale limit. */
export function MutedSpan(props: AppTextProps): ReactElement {
  return <AppText color="textMuted" maxFontSizeMultiplier={null} {...props} />;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
