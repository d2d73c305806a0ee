const iosPreset = require('jest-expo/ios/jest-preset');

const UNIT_TESTS = ['<rootDir>/test/**/*.test.ts'];
const SCREEN_TESTS = ['<rootDir>/test/**/*.test.tsx'];

// @exodus/bytes ships ES modules only, so it is transformed like the React Native packages.
const transformIgnorePatterns = iosPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@exodus/bytes|'),
);

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: SCREEN_TESTS,
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [
    { displayName: 'unit', testMatch: UNIT_TESTS, transformIgnorePatterns },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
