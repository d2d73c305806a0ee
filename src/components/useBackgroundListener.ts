import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` whenever the app leaves the foreground. */
export function useBackgroundListener(listener: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') listener();
    });
    return () => subscription.remove();
  }, [listener]);
}
