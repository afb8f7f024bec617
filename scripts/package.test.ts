import { expect, test } from 'vitest';
import server from '../apps/server/package.json';
import root from '../package.json';

test('the package installs the same versions of the unbundled libraries as the server is tested with', () => {
  expect(server.dependencies).toMatchObject(root.dependencies);
});
