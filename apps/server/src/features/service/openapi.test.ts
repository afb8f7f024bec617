import { readFileSync } from 'node:fs';
import { endpoints } from '@hand-me-down/contract';
import { expect, test } from 'vitest';
import { openApiDocument } from './openapi';

const document = JSON.parse(JSON.stringify(openApiDocument()));

test('the document describes every endpoint, with its input and answer', () => {
  const operations = Object.values(document.paths).flatMap((path) => Object.values(path as object));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );
  expect(document.paths['/items/{id}/requests'].post).toMatchObject({
    security: [{ session: [] }],
    parameters: [{ name: 'id', in: 'path', required: true }],
    requestBody: { required: false },
    responses: { 200: { content: { 'application/json': { schema: { type: 'object' } } } } },
  });
});

test('docs/openapi.json is current (run `npm run openapi`)', () => {
  const file = new URL('../../../../../docs/openapi.json', import.meta.url);
  expect(JSON.parse(readFileSync(file, 'utf8'))).toEqual(document);
});
