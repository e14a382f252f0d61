const ESM_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'immer',
  'kysely',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`];

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const scriptTransform = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,app,features,native,ui}/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': scriptTransform },
    transformIgnorePatterns,
    moduleNameMapper: {
      // Metro also loads these two from their sources, where the worklets are still marked.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-phone.ts'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{db,domain,store,tools}/**/*.test.ts'],
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-node.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
