const iosPreset = require('jest-expo/ios/jest-preset');

const UNIT_TESTS = ['<rootDir>/test/**/*.test.ts'];
const SCREEN_TESTS = ['<rootDir>/test/**/*.test.tsx'];

// @exodus/bytes ships only ES modules, and the bottom sheet's worklets need the Babel plugin.
const transformIgnorePatterns = iosPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@exodus/bytes|@gorhom|'),
);

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: SCREEN_TESTS,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
    moduleNameMapper: {
      // Like Metro, load these from source: their CommonJS builds lose their worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  maxWorkers: '100%',
  // The first test of a worker also transforms the lazily loaded React Native modules.
  testTimeout: 60_000,
  projects: [
    { displayName: 'unit', testMatch: UNIT_TESTS, transformIgnorePatterns },
    { ...createScreenProject('ios'), testPathIgnorePatterns: ['\\.android\\.test\\.'] },
    createScreenProject('android'),
  ],
};
