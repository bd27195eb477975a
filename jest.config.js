export default {
  roots: ['<rootDir>/apps/server', '<rootDir>/packages'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts', '.tsx'],
  // Jest 29 misreads the patterns in this package's `exports`.
  moduleNameMapper: { '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js' },
  transform: { '\\.tsx?$': ['ts-jest', { useESM: true }] },
  globalSetup: '<rootDir>/apps/server/test/globalSetup.js',
  globalTeardown: '<rootDir>/apps/server/test/globalTeardown.js',
  // The default on two cores is one worker, which idles whenever it waits for PostgreSQL.
  maxWorkers: 3,
  testTimeout: 60_000,
  // A worker retains memory from each test file, and Jest kills one that takes over 500 ms to free it at exit.
  workerIdleMemoryLimit: '800MB',
};
