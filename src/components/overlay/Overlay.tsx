import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { DOUBLE_TAP_TIMEOUT_MS, DoubleTapGuard } from '../DoubleTapGuard';
import { FILL } from '../Row';
import { useColors } from '../theme';
import { useBackHandler } from '../useBackHandler';
import { useFade } from '../useFade';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});
const IsOpenContext = createContext(false);

/** Hosts overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={FILL}>
          {children}
        </View>
      </PortalProvider>
    </OpenCountContext>
  );
}

/** Returns false while the enclosing overlay plays its exit animation. */
export function useIsOverlayOpen(): boolean {
  return useContext(IsOpenContext);
}

export interface OverlayState {
  isOpen: boolean;
  /** Called for a press on the scrim and for the system's back or escape action. */
  onClose: () => void;
}

export interface OverlayProps extends OverlayState {
  children: ReactNode;
}

function OverlayLayer({ isOpen, onClose, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const scrimStyle = useFade(isOpen);
  const setOpenCount = useContext(OpenCountContext);
  useBackHandler(isOpen, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) return undefined;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable role="button" aria-label="Close" onPress={onClose} style={FILL} />
      </Animated.View>
      <IsOpenContext value={isOpen}>{children}</IsOpenContext>
      <DoubleTapGuard key={String(isOpen)} />
    </View>
  );
}

/** A modal layer over the whole app. While it closes, it displays the last children it had open. */
export function Overlay({ isOpen, onClose, children }: OverlayProps): ReactElement | null {
  const overlayId = useId();
  const [content, setContent] = useState<ReactNode>(null);
  if (isOpen && content !== children) setContent(children);

  // Each opening mounts new content, even while the previous content is still closing.
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [openingCount, setOpeningCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }

  const isClosing = !isOpen && content !== null;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setContent(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (content === null) return null;
  return (
    <Portal>
      <OverlayLayer key={`${overlayId}-${openingCount}`} isOpen={isOpen} onClose={onClose}>
        {content}
      </OverlayLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
});
