import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { newFolder } from '../../test/storage';
import { startWorld } from '../../test/world';

const webDir = newFolder();
const bundle = '_expo/entry-0123456789abcdef0123456789abcdef.js';
mkdirSync(path.join(webDir, '_expo'));
writeFileSync(path.join(webDir, 'index.html'), '<title>The app</title>');
writeFileSync(path.join(webDir, bundle), '1');

const world = await startWorld({ WEB_DIR: webDir });
const sam = await world.parent();

async function call(method: string, url: string, body?: string, type = 'application/json') {
  const headers = { authorization: `Bearer ${sam.token}`, ...(type && { 'content-type': type }) };
  const response = await fetch(world.url + url, { method, headers, body });
  const text = await response.text();
  return { status: response.status, ...(text && JSON.parse(text).error) };
}

const cursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

describe('a clear refusal for', () => {
  test.each([
    ['malformed JSON', '{"display_name": ', /not valid JSON/],
    ['a NUL character', '{"display_name": "a\\u0000b"}', /control characters/],
    ['half an emoji', '{"display_name": "a\\ud83d"}', /control characters/],
    ['a name that shows nothing', '{"display_name": "\\u200b\\u3164"}', /Enter a name/],
    ['a list', '[]', /must be of type object/],
    ['the wrong type', '{"display_name": 7}', /Enter a name/],
    ['a field that is not the caller’s to set', '{"suspended": false}', /suspended is not allowed/],
    ['a prototype', '{"__proto__": {"a": 1}}', /not valid JSON/],
    ['an unknown district', '{"district_code": "ZZ99"}', /UK postcode district/],
  ])('%s', async (_, body, message) => {
    const refusal = await call('PATCH', '/me', body);
    expect(refusal).toMatchObject({ status: 400, message: expect.stringMatching(message) });
  });

  test.each([
    'nonsense',
    '%00',
    cursor(null),
    cursor({ at: 'yesterday', id: randomUUID() }),
    cursor({ at: '0000-01-01T00:00:00.000Z', id: randomUUID() }),
    cursor({ at: new Date(), id: `[${randomUUID()}]` }),
  ])('the cursor %s', async (value) => {
    for (const list of ['/items/search', '/me/items', '/me/likes', '/conversations']) {
      expect(await call('GET', `${list}?cursor=${value}`)).toMatchObject({
        status: 400,
        message: expect.stringContaining('cursor'),
      });
    }
  });

  test.each(['/items/7', '/items/%ff', '/items/search?query=a%00', '/items/search?limit=0'])(
    'the address %s',
    async (url) => {
      expect(await call('GET', url)).toMatchObject({ status: 400, code: 'invalid_input' });
    },
  );

  test('a body that is too large, or not JSON', async () => {
    const large = JSON.stringify({ display_name: 'x'.repeat(100_000) });
    expect(await call('PATCH', '/me', large)).toMatchObject({ status: 413, code: 'too_large' });
    expect(await call('PATCH', '/me', 'a=b', 'text/csv')).toMatchObject({ status: 415 });
  });
});

test('a call with nothing required takes no body, an empty one or {}', async () => {
  expect(await call('PATCH', '/me', undefined, '')).toEqual({ status: 200 });
  expect(await call('PATCH', '/me', '')).toEqual({ status: 200 });
  expect(await call('PATCH', '/me', '{}')).toEqual({ status: 200 });
});

describe('the web app', () => {
  test('answers at its own routes, and never in place of the API or a file', async () => {
    for (const route of ['/', '/item/7', '/chat/7?from=a.b']) {
      expect(await (await fetch(world.url + route)).text()).toContain('The app');
    }
    for (const missing of ['/items', '/auth/nothing', '/_expo/gone.js']) {
      expect(await call('GET', missing)).toMatchObject({ status: 404, code: 'not_found' });
    }
  });

  test('has only its content-named files cached for good', async () => {
    const caching = async (url: string) => (await fetch(url)).headers.get('cache-control');
    expect(await caching(`${world.url}/${bundle}`)).toContain('immutable');
    expect(await caching(`${world.url}/liked`)).toBe('no-cache');
    expect(await caching(`${world.url}/me`)).toBe('no-store');
  });
});
