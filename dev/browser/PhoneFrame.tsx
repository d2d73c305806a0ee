import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const WINDOW_MARGIN = 16;
const NOTCH_MIN_HEIGHT = 800;
const NOTCH_INSETS = { top: 50, bottom: 34, left: 0, right: 0 };
const BUTTON_BAR_INSETS = { top: 24, bottom: 48, left: 0, right: 0 };

/** Supplies a phone's safe area, and in a landscape window also a phone's size. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const windowSize = useWindowDimensions();
  const isDesktop = windowSize.width > windowSize.height;
  const width = isDesktop ? PHONE_WIDTH : windowSize.width;
  const height = isDesktop
    ? Math.min(PHONE_HEIGHT, windowSize.height - WINDOW_MARGIN * 2)
    : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <View style={styles.window}>
      <View style={[styles.screen, { width, height }, isDesktop && styles.bezel]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={height >= NOTCH_MIN_HEIGHT ? NOTCH_INSETS : BUTTON_BAR_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#D8D4CC' },
  screen: { overflow: 'hidden' },
  bezel: { borderRadius: 40, boxShadow: '0 0 0 6px #1F1B16, 0 16px 48px #00000059' },
});
