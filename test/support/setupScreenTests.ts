jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// Hermes has no Buffer. With one, @exodus/bytes would use Expo's TextDecoder, which reads only UTF-8.
const { Buffer } = globalThis;
delete globalThis.Buffer;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = Buffer;

// The stack navigator reads InteractionManager, whose first access prints a deprecation warning.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
jest.requireActual('@react-navigation/stack');
warnSpy.mockRestore();

// The test renderer has no native views, and the bottom sheet needs a handle for its scroll view.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date(2027, 0, 8, 15, 30));
});
