import { expect, test } from 'vitest';
import { readSettings } from './settings';

const DATABASE_URL = 'postgres://app:hunter2@127.0.0.1/app';

test('with nothing set, it serves on loopback outside production', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    production: false,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PORT: '70000' }, 'PORT'],
  [{ HOST: 'not a host' }, 'HOST'],
  [{ DATABASE_URL: 'mysql://app:hunter2@127.0.0.1' }, 'DATABASE_URL'],
  [{ PUBLIC_URL: 'example.org' }, 'PUBLIC_URL'],
  [{ SMTP_URL: 'app:hunter2@127.0.0.1' }, 'SMTP_URL'],
  [{ NODE_ENV: 'production' }, 'DATABASE_URL'],
  [{ PUBLIC_URL: 'https://example.org' }, 'DATABASE_URL'],
  [{ NODE_ENV: 'production', DATABASE_URL, RATE_LIMITS: 'off' }, 'RATE_LIMITS'],
])('%j is refused, naming %s and no password', (env, name) => {
  expect(() => readSettings(env)).toThrow(`Wrong setting: ${name}`);
  expect(() => readSettings(env)).not.toThrow('hunter2');
});
