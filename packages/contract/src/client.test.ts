import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from './client';
import { Refusal, Unreachable } from './errors';

/** Answers each call with the next listener, and then with the last. */
async function serving(timeoutMs: number, ...answers: RequestListener[]) {
  let calls = 0;
  const server = createServer((request, response) =>
    answers[Math.min(calls++, answers.length - 1)](request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  let attempts = 0;
  const api = createClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    fetch: (...args) => (attempts++, fetch(...args)),
    timeoutMs,
    backoffMs: 1,
  });
  return { api, attempts: () => attempts };
}

const PATIENT = 4000;
const hang: RequestListener = () => undefined;
const drop: RequestListener = (request) => request.socket.destroy();
const answer =
  (status: number, body: string, type = 'application/json'): RequestListener =>
  (_, response) =>
    response.writeHead(status, { 'content-type': type }).end(body);
const feedback = { body: { id: crypto.randomUUID(), text: 'Hello' } };

test('a timeout is retried twice, and then counts as unreachable', async () => {
  const { api, attempts } = await serving(20, hang);
  await expect(api.sendFeedback(feedback)).rejects.toBeInstanceOf(Unreachable);
  expect(attempts()).toBe(3);
});

test('a write gets through a dropped connection and a proxy’s error', async () => {
  const { api, attempts } = await serving(PATIENT, drop, answer(502, ''), answer(204, ''));
  await api.sendFeedback(feedback);
  expect(attempts()).toBe(3);
});

test('sign-up is never retried', async () => {
  const { api, attempts } = await serving(PATIENT, drop);
  const body = { display_name: 'Sam', email: 'sam@example.com', password: 'green teapot' };
  await expect(api.signUp({ body })).rejects.toBeInstanceOf(Unreachable);
  expect(attempts()).toBe(1);
});

test('a refusal arrives as the server made it, and is not retried', async () => {
  const refusal = Refusal.ofField('too_large', 'text', 'That is too much to send');
  const { api, attempts } = await serving(PATIENT, answer(413, JSON.stringify(refusal.toBody())));
  await expect(api.sendFeedback(feedback)).rejects.toEqual(refusal);
  expect(attempts()).toBe(1);
});

test('a Wi-Fi sign-in page is not mistaken for success', async () => {
  const { api } = await serving(PATIENT, answer(200, '<h1>Café Wi-Fi</h1>', 'text/html'));
  await expect(api.getMe()).rejects.toBeInstanceOf(Unreachable);
  await expect(api.sendFeedback(feedback)).rejects.toBeInstanceOf(Unreachable);
});

test('an answer that stalls half-way counts as unreachable', async () => {
  const { api } = await serving(100, (_, response) => response.writeHead(200).write('{'));
  await expect(api.getMe()).rejects.toBeInstanceOf(Unreachable);
});
