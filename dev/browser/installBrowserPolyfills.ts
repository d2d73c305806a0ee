import { BackHandler, TextInput } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** As on a phone: no text selection, focus ring, scroll bar or history swipe; text areas grow. */
const PHONE_STYLES = `
  body { user-select: none; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
  [role=slider] { touch-action: none; }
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

/** BottomSheetTextInput asks for the focused input, and for the node handle of each input. */
function installTextInputHandles(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode() {
        return this;
      },
    });
  }
}

/** Adds the parts of React Native that react-native-web lacks. */
export function installBrowserPolyfills(): void {
  installBackHandler();
  installTextInputHandles();
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }),
  );
}
