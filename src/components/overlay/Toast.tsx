import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../AppText';
import { CircleAlertIcon, CircleCheckIcon } from '../icons';
import {
  BUTTON_HEIGHT,
  CONTENT_COLUMN,
  createThemedStyles,
  ICON_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import { useBottomPadding } from '../useBottomPadding';
import { useFade } from '../useFade';

const SUCCESS_DURATION_MS = 2200;
const ERROR_DURATION_MS = 4500;

interface ToastProps {
  /** A new object restarts the timeout, even with the same text. */
  message: { text: string; isError: boolean };
  onTimeout: () => void;
}

export function Toast({ message, onTimeout }: ToastProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const bottom = useBottomPadding();
  const fadeStyle = useFade(true);
  const Icon = message.isError ? CircleAlertIcon : CircleCheckIcon;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onTimeout, message.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <Animated.View style={[styles.container, { bottom }, fadeStyle]}>
      <View style={styles.toast}>
        <Icon size={ICON_SIZE} color={colors.background} />
        <AppText variant="labelStrong" color="background" style={styles.text}>
          {message.text}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px #00000040',
  },
  text: { flex: 1 },
}));
