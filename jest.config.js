const path = require('node:path');

const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  '@badrap/valita',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

function createProject(platform, testMatch) {
  // The React Compiler is on, as in the bundle, so that the tests run the code that ships.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      [path.join(__dirname, 'app/')]: ['babel-jest', { caller }],
      '\\.mjs$': 'babel-jest',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

// Tests of the whole app run under both presets. Unit tests do not depend on the platform.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/test/unit/**/*.test.ts', '<rootDir>/test/app/**/*.test.tsx']),
    createProject('android', ['<rootDir>/test/app/**/*.test.tsx']),
  ],
};
