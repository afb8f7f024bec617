import { expect, test } from 'vitest';
import { byId } from '../../../test/parents';
import { startWorld } from '../../../test/world';

const world = await startWorld({
  PUBLIC_URL: 'http://example.org',
  CONTACT_EMAIL: 'hello@example.org',
});

const share = ({ id }: { id: string }) => fetch(`${world.url}/share/${id}`);

test('a shared item previews its title, photo and district, as text, and nothing of its giver', async () => {
  const priya = await world.parent('Priya');
  const item = await priya.list('"><script>Pram', { description: 'Ask for Priya' });
  const response = await share(item);
  const text = await response.text();

  expect(text).toContain('og:title" content="&#34;&#62;&#60;script&#62;Pram"');
  expect(text).toContain('og:description" content="Free in LS6 Leeds"');
  expect(text).toContain(`"http://example.org/media/${item.photo_paths[0]}"`);
  expect(text).toContain(`href="handmedown://item/${item.id}"`);
  expect(text).not.toMatch(new RegExp(`<script|Priya|${priya.id}`));
  expect(response.headers.get('x-robots-tag')).toBe('noindex');
  expect(response.headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('a deleted or hidden item, and a suspended parent’s, is not shared', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const items = [await priya.list(), await priya.list(), await sam.list()];
  await priya.api.deleteItem(byId(items[0]));
  await world.sql(`UPDATE items SET status = 'hidden' WHERE id = $1`, items[1].id);
  await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', sam.id);
  for (const item of items) {
    const response = await share(item);
    expect([response.status, await response.text()]).toEqual([
      404,
      expect.not.stringContaining(item.title),
    ]);
  }
});

test.each(['/terms', '/privacy', '/delete-account'])(
  '%s publishes the contact address',
  async (path) => {
    expect(await (await fetch(world.url + path)).text()).toContain('hello@example.org');
  },
);
