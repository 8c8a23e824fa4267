import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@nodable',
  'react-error-boundary',
  'supercluster',
  'kdbush',
];

function createProject(platform, preset) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/test/acceptance', '<rootDir>/dev/fakes/app'],
    testMatch: ['**/*.test.tsx'],
    transform: preset.transform,
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
    setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/jest-setup.ts'],
  };
}

export default {
  testTimeout: 120_000,
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
};
