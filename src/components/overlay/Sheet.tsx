import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { XIcon } from '../icons';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
} from '../theme';
import { useBottomPadding } from '../useBottomPadding';
import { Overlay, useIsOverlayOpen, type OverlayProps } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetProps extends OverlayProps {
  /** Leaves vertical drags to the content, such as a picker wheel. The handle still drags. */
  isContentFixed?: boolean;
}

// Screen readers announce the library's own background and handle as adjustable controls.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetPanel({
  onClose,
  isContentFixed = false,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { width } = useSafeAreaFrame();
  const isOpen = useIsOverlayOpen();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose
      enableContentPanningGesture={!isContentFixed}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      onClose={isOpen ? onClose : undefined}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

interface SheetHeaderProps {
  title: string;
  description?: string;
  image?: ReactNode;
  /** Adds a close button, for a sheet whose own button may be far down. */
  onClose?: () => void;
}

export function SheetHeader({
  title,
  description,
  image,
  onClose,
}: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {image}
      <View style={styles.headerTexts}>
        <OverlayTitle title={title} />
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {onClose && (
        <Button
          label="Dismiss"
          variant="link"
          size="small"
          icon={XIcon}
          isLabelHidden
          onPress={onClose}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    margin: 10,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerTexts: { flex: 1 },
}));
