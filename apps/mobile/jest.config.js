/** Packages that jest-expo does not transform, but that Jest resolves to ES modules. */
const ESM_PACKAGES = [
  '@lingui',
  '@messageformat',
  '@formatjs',
  '@shopify/flash-list',
  'lucide-react-native',
  'marked',
  'mobx',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,adapters,components,screens}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`${packagePattern}(?!${ESM_PACKAGES.join('|')})`, ...otherPatterns],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // With an empty cache, the first test of a file also compiles the screens that it opens.
  testTimeout: 180_000,
};
