const path = require('node:path');

/** Tests of screens (.tsx) run as both phones. Tests of plain logic (.ts) run once. */
function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...others] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: [path.join(__dirname, 'test/set-up.ts')],
    // These are published only as ES modules.
    transformIgnorePatterns: [ignored.replace('(?!(', '(?!(ky|fast-check|pure-rand|'), ...others],
  };
}

module.exports = {
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
  globalSetup: './test/start-server.js',
  globalTeardown: './test/stop-server.js',
  testTimeout: 120_000,
};
