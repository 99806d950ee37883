const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules, which Jest does not load untransformed.
const esmOnly = '@exodus|@noble|pbf|htmlparser2|entities|dom(handler|utils|elementtype|-serializer)';

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
    },
    {
      displayName: 'views',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/tests/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns,
    },
  ],
};
