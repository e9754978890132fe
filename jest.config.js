const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_TRANSFORM_KEY = '\\.[jt]sx?$';

/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'lucide-react-native',
  'arktype',
  'arkregex',
  '@ark',
  '@sentry',
  'fast-check',
  'pure-rand',
];

const TIME_ZONES = ['Asia/Taipei', 'America/Los_Angeles', 'Europe/London', 'Pacific/Kiritimati'];

/** Omits the preset's options that Jest accepts only at the root. */
function createPlatformProject({ watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/test/tooling/'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_TRANSFORM_KEY] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    // Keeps the timers of the navigator and of lists from firing outside act().
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

function createNodeProject(displayName, root) {
  return {
    displayName,
    roots: [root],
    testMatch: ['**/*.test.ts'],
    transform: { '\\.m?[jt]s$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject(iosPreset),
    createPlatformProject(androidPreset),
    ...TIME_ZONES.map((timeZone) => ({
      ...createNodeProject(timeZone, '<rootDir>/src/domain'),
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testEnvironmentOptions: { timeZone },
    })),
    createNodeProject('tooling', '<rootDir>/test/tooling'),
  ],
};
