import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayProvider } from './components/overlay/Overlay';
import { Toast } from './components/overlay/Toast';
import { FONTS, ThemeProvider } from './components/theme';
import { Navigator } from './Screens/Navigator';
import type { Services } from './services/Services';
import { StoreProvider, useEditorStore, useServices, useToastStore } from './store/StoreProvider';

const FONT_ASSETS = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.serif]: SourceSerif4_600SemiBold,
};

function ToastHost(): ReactElement | null {
  const { message, hideToast } = useToastStore((state) => state);
  return message && <Toast message={message} onTimeout={hideToast} />;
}

/** Keeps the splash screen until the fonts and the draft have loaded or failed to. */
function AppContent(): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadDraft = useEditorStore((state) => state.loadDraft);
  const isDraftLoading = useEditorStore((state) => state.loadStatus === 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && !isDraftLoading;

  useEffect(() => {
    void loadDraft();
  }, [loadDraft]);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <ErrorBoundary>
      <OverlayProvider>
        <Navigator />
      </OverlayProvider>
      <ToastHost />
    </ErrorBoundary>
  );
}

/** The entry point renders this inside a safe-area provider. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <StoreProvider services={services}>
          <StatusBar style="auto" />
          <AppContent />
        </StoreProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
