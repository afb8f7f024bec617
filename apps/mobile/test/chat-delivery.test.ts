import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { flakyPhone } from './flaky-phone';
import { signUp } from './parents';

const eventually = (check: () => unknown) => waitFor(check, { timeout: 20_000, interval: 10 });
const texts = (bubbles: { text: string }[]) => bubbles.map(({ text }) => text);

async function newChat() {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  const { conversation_id: id } = await sam.request((await priya.listItem()).id);
  return { priya, sam, id };
}

const step = fc.record({
  who: fc.constantFrom(0, 1),
  count: fc.integer({ min: 1, max: 5 }),
  action: fc.oneof(
    { arbitrary: fc.constant('type' as const), weight: 3 },
    { arbitrary: fc.constant('wait' as const), weight: 2 },
    {
      arbitrary: fc.constantFrom('lostRequests', 'lostAnswers', 'lostFrames', 'drop', 'restart'),
      weight: 5,
    },
  ),
});

test('whatever the network does, no message is lost, doubled or out of order', async () => {
  const steps = fc.array(step, { minLength: 15, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(steps, async (script) => {
    const { priya, sam, id } = await newChat();
    const phones = [flakyPhone(priya, id), flakyPhone(sam, id)] as const;
    try {
      for (const { who, action, count } of script) {
        const phone = phones[who];
        if (action === 'type') await phone.type();
        else if (action === 'wait') await new Promise((done) => setTimeout(done, count * 8));
        else if (action === 'drop') phone.app().dropSocket();
        else if (action === 'restart') phone.restart();
        else phone.faults[action] = count;

        // At every moment, each parent sees all that they typed, once and in order.
        for (const { bubbles, typed } of phones) {
          expect(texts(bubbles().filter(({ delivery }) => delivery))).toEqual(typed);
        }
      }

      // The network recovers, and the sockets reconnect after the last frame has been missed.
      for (const { faults } of phones) Object.assign(faults, { lostRequests: 0, lostAnswers: 0 });
      await eventually(() =>
        phones.forEach(({ app }) => expect(app().contents.pending).toEqual([])),
      );
      for (const { app } of phones) {
        app().socket.stop();
        app().socket.wake();
      }

      const { items } = await sam.api.listMessages({ params: { id } });
      const stored = items.filter(({ kind }) => kind === 'text');
      const from = (sender: string) => stored.filter((m) => m.sender_id === sender);
      expect(from(priya.id).map(({ body }) => body)).toEqual(phones[0].typed);
      expect(from(sam.id).map(({ body }) => body)).toEqual(phones[1].typed);
      for (const { bubbles } of phones) {
        await eventually(() => expect(texts(bubbles())).toEqual(stored.map(({ body }) => body)));
      }
    } finally {
      phones.forEach(({ app }) => app().kill());
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 25, endOnFailure: true });
});

test('a phone that missed more than two pages fetches all of them', async () => {
  const { priya, sam, id } = await newChat();
  const phone = flakyPhone(sam, id);
  await phone.type('Before');
  await eventually(() => expect(phone.bubbles()[0]?.delivery).toBe('sent'));
  phone.app().kill();

  const missed = Array.from({ length: 110 }, (_, n) => `Note ${n}`);
  for (const body of missed) await priya.say(id, body);
  phone.restart();
  await eventually(() => expect(texts(phone.bubbles())).toEqual(['Before', ...missed])).finally(
    phone.app().kill,
  );
});

test('a refused message does not hold up the next, and an unsaved one never shows', async () => {
  const { sam, id } = await newChat();
  const phone = flakyPhone(sam, id);
  phone.faults.diskFull = true;
  await expect(phone.type('Unsaved')).rejects.toThrow('disk full');
  phone.faults.diskFull = false;
  await phone.type('a'.repeat(2001));
  await phone.type('Next');
  await eventually(() =>
    expect(phone.bubbles()).toMatchObject([
      { text: 'Next', delivery: 'sent' },
      { delivery: 'refused' },
    ]),
  ).finally(phone.app().kill);
});
