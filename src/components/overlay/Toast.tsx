import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ControlText } from '../AppText';
import { Icon } from '../Icon';
import { CircleAlertIcon, CircleCheckIcon } from '../icons';
import { CONTENT_COLUMN, createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { useBoardLayout } from '../useBoardLayout';
import { useFade } from '../useFade';

const SUCCESS_DURATION_MS = 2200;
const ERROR_DURATION_MS = 4500;

interface ToastProps {
  /** A new object restarts the timeout, even with the same text. */
  message: { text: string; isError: boolean };
  onTimeout: () => void;
}

/** Appears just below the header, where it covers neither a control nor the editor's board. */
export function Toast({ message, onTimeout }: ToastProps): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + MIN_TOUCH_SIZE;
  const { isHeaderCompact } = useBoardLayout();
  const fadeStyle = useFade(true);
  const icon = message.isError ? CircleAlertIcon : CircleCheckIcon;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onTimeout, message.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <Animated.View style={[styles.container, { top }, fadeStyle]}>
      <View style={[styles.toast, isHeaderCompact && styles.compactToast]}>
        <Icon icon={icon} color="background" />
        <ControlText variant="labelStrong" color="background" style={styles.text}>
          {message.text}
        </ControlText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    marginTop: 7,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  compactToast: { minHeight: 32, marginTop: 2 },
  text: { flex: 1 },
}));
