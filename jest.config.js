export default {
  roots: ['<rootDir>/apps/server', '<rootDir>/packages'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts', '.tsx'],
  transform: { '\\.tsx?$': ['ts-jest', { useESM: true }] },
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
