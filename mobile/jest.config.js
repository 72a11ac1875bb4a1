const sharedOptions = {
  moduleNameMapper: {
    '\\.(css|m4a)$': '<rootDir>/test/assetModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  clearMocks: true,
};

/** Screens and phone services run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupProperties.ts', '<rootDir>/test/setupPlatform.ts'],
  };
}

module.exports = {
  // The first test of a file includes the cold Babel transform of every route.
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
      transform: {
        '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFilesAfterEnv: ['<rootDir>/test/setupProperties.ts'],
      // Global lookups are slow in Jest's sandbox, and simulated learners make millions of them.
      sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
