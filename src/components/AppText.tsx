import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONTS, useColors, useFontScale, type ColorToken } from './theme';

/** Text inside a row of controls scales less than running text, so that the row still fits. */
export const CONTROL_FONT_SCALE = 1.25;
export const BODY_FONT_SCALE = 2;

const TEXT_STYLES = {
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
};

interface AppTextProps extends TextProps {
  variant: keyof typeof TEXT_STYLES;
  color?: ColorToken;
  isTabular?: boolean;
  maxFontScale?: number;
}

/** Applies the system's font scale itself, because Android's own limit leaves out the line height. */
export function AppText({
  variant,
  color = 'text',
  isTabular = false,
  maxFontScale = BODY_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const fontScale = Math.min(useFontScale(), maxFontScale);
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];
  const variantStyle = {
    color: colors[color],
    fontFamily,
    fontSize: fontSize * fontScale,
    // iOS would shrink the font to its minimum in an attempt to fit a fixed line height.
    lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight * fontScale,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, variantStyle, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

/** One line of text inside a control. */
export function ControlText(props: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} maxFontScale={CONTROL_FONT_SCALE} {...props} />;
}

/** Wrapping text that shares a fixed height with controls. */
export function PanelText(props: AppTextProps): ReactElement {
  return <AppText maxFontScale={CONTROL_FONT_SCALE} {...props} />;
}

/** A muted span of regular weight, at the size of the text that contains it. */
export function MutedSpan({ children }: { children: ReactNode }): ReactElement {
  return <Text style={[styles.span, { color: useColors().textMuted }]}>{children}</Text>;
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  span: { fontFamily: FONTS.regular },
  tabular: { fontVariant: ['tabular-nums'] },
});
