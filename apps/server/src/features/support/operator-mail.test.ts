import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startWorld } from '../../../test/world';
import { mailDailyDigest, mailDangerReport } from './operator-mail';

const OPERATOR_EMAIL = 'safety@example.org';
const world = await startWorld({ OPERATOR_EMAIL });

test('danger is mailed at once and the rest daily, each once, without what was written', async () => {
  const [priya, sam, urgent] = [await world.parent(), await world.parent(), randomUUID()];
  const report = (id: string, reason: string) =>
    sam.api.sendReport({ body: { id, reason, user_id: priya.id } });
  await mailDailyDigest(world.context);
  await report(randomUUID(), 'Reselling free items');
  await sam.api.sendFeedback({ body: { id: randomUUID(), text: 'Hello' } });
  expect(await world.mailsTo(OPERATOR_EMAIL)).toEqual([]);

  await report(urgent, 'He threatened me at number 7');
  await world.settle();
  await mailDangerReport(world.context, urgent);
  await mailDailyDigest(world.context);
  await mailDailyDigest(world.context);

  const mails = await world.mailsTo(OPERATOR_EMAIL);
  expect(mails).toMatchObject([
    { subject: expect.stringMatching(/^Urgent/), text: expect.stringContaining(urgent) },
    { text: expect.stringMatching(/Reports: 1 new, 2 open.*appeals: 1 new, 1 open/s) },
  ]);
  expect(JSON.stringify(mails)).not.toContain('number 7');
});
