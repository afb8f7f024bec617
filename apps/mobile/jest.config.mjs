import { availableParallelism } from 'node:os';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

/** Tests of screens (.tsx) run as both phones. Tests of plain logic (.ts) run once. */
function project(platform, testMatch) {
  const [ignored, ...others] = { ios, android }[platform].transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
    // These are published only as ES modules.
    transformIgnorePatterns: [ignored.replace('(?!(', '(?!(ky|fast-check|pure-rand|'), ...others],
  };
}

export default {
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
  globalSetup: './test/start-server.mjs',
  globalTeardown: './test/stop-server.mjs',
  // Tests spend much of their time waiting, so no core is kept back.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
