import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { useFade } from '../useFade';
import { Overlay, useIsOverlayOpen } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface DialogCardProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Displayed between the message and the buttons. */
  children?: ReactNode;
}

function DialogCard({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: DialogCardProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useFade(useIsOverlayOpen());
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.card, fadeStyle]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <OverlayTitle title={title} />
          <AppText variant="label" color="textMuted">
            {message}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <Button label={cancelLabel} onPress={onCancel} style={styles.button} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'accent' : 'primary'}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

interface ConfirmDialogProps extends DialogCardProps {
  isOpen: boolean;
  /** Called for the scrim and the back button. Defaults to `onCancel`. */
  onDismiss?: () => void;
}

export function ConfirmDialog({
  isOpen,
  onDismiss,
  ...cardProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={onDismiss ?? cardProps.onCancel}>
      <DialogCard {...cardProps} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: '0 12px 32px #00000040',
  },
  content: { padding: 20, gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: SPACING.md },
}));
