import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, type ViewStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F7F3EA',
  surface: '#FFFDF9',
  surfaceMuted: '#ECE5D7',
  border: '#DED5C3',
  text: '#1F1B16',
  textMuted: '#6A6154',
  primary: '#24466B',
  onPrimary: '#FFFFFF',
  accent: '#B8351D',
  onAccent: '#FFFFFF',
  accentMuted: '#FBE9E2',
  scrim: '#1F1B1673',
};

type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#161412',
  surface: '#25221E',
  surfaceMuted: '#0D0C0B',
  border: '#3A352E',
  text: '#F2ECE0',
  textMuted: '#ABA191',
  primary: '#A5C4E8',
  onPrimary: '#10233A',
  accent: '#FF9278',
  onAccent: '#2E0D05',
  accentMuted: '#38201A',
  scrim: '#000000A6',
};

/** Colours drawn on the wood. They are the same in both themes. */
export const BOARD_COLORS = {
  wood: ['#EECB86', '#E4B96C', '#DAAB5B'],
  grain: '#A9712A',
  darkThemeTint: '#2A1600',
  grid: '#47310F',
  coordinate: '#54390F',
  shadow: '#3A2406',
  selection: LIGHT_COLORS.primary,
  correction: LIGHT_COLORS.accent,
  stone: { B: '#16171A', W: '#FFFFFF' },
  stoneShading: {
    B: { highlight: '#63676E', body: '#27292D', bodyOffset: 0.35, edge: '#08090A' },
    W: { highlight: '#FFFFFF', body: '#F3F0E9', bodyOffset: 0.55, edge: '#C9C3B6' },
  },
  stoneOutline: '#8C8477',
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  serif: 'SourceSerif4_600SemiBold',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, button: 14, card: 16, sheet: 24 } as const;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const ICON_SIZE = 20;
export const MAX_CONTENT_WIDTH = 560;
export const DISABLED_OPACITY = 0.38;
export const PRESSED_OPACITY = 0.7;
export const ANIMATION_DURATION_MS = 180;

/** Centres content at a readable width, inside the screen margin. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;

const DarkThemeContext = createContext(false);
const FontScaleContext = createContext(1);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <DarkThemeContext value={useColorScheme() === 'dark'}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </DarkThemeContext>
  );
}

export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useIsDarkTheme(): boolean {
  return useContext(DarkThemeContext);
}

export function useColors(): ThemeColors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}

/** Returns the bordered surface that cards, fields and tool bars share. */
export function getSurfaceStyle(colors: ThemeColors, borderRadius: number): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius,
  };
}
