import { BackHandler, TextInput } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** A phone selects no text on a drag, and draws no focus ring inside a text field. */
const PHONE_STYLES = `
  body { user-select: none; }
  input, textarea { outline: none; }
  * { scrollbar-width: none; }
`;

/** Lets the Escape key stand in for Android's back button. */
function installBackHandler(): void {
  let listeners: BackListener[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners = [listener, ...listeners];
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    },
  });
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') listeners.some((listener) => listener());
  });
}

/** Adds the parts of React Native that react-native-web lacks. */
export function installBrowserPolyfills(): void {
  installBackHandler();
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }),
  );
}
