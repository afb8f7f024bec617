import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fromUkClock, toUkClock, ukTimeLabel } from '@hand-me-down/contract';
import type { Page } from '@playwright/test';
import { checkState, expect, expectAccessible, test, type Parent } from './support';
import { button, openTab } from './support/listing';
import type { TestServer } from './support/server';

const hoursAhead = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
const row = (page: Page, name: string) => page.getByRole('button', { name });
const onTop = (page: Page, text: string | RegExp) => page.getByText(text).last();

async function handOver(giver: Parent, recipient: Parent) {
  const params = { id: (await giver.listItem()).id };
  const request = await recipient.api.requestItem({ params });
  return giver.api.markGiven({ params, body: { request_id: request.id } });
}

/** Priya may host, and has posted a swap morning. */
async function stage(signUp: (name: string) => Promise<Parent>, server: TestServer, hours = 48) {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  await handOver(priya, sam);
  await server.sql('UPDATE credentials SET email_confirmed_at = now()');
  const plan = { title: 'Swap morning', venue: 'Headingley Library', starts_at: hoursAhead(hours) };
  const meetup = await priya.api.hostMeetup({ body: { id: randomUUID(), ...plan } });
  return { priya, sam, meetup, plan, params: { id: meetup.id } };
}

test('the app says what hosting needs, then posts a meet-up in UK time', async ({
  signUp,
  server,
}) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  const { page } = await priya.open();
  await openTab(page, 'Meet-ups');
  await expect(page.getByText('No meet-ups nearby yet')).toBeVisible();
  await checkState(page, 'meetups-empty');
  await button(page, 'Host a meet-up').click();
  await expect(row(page, 'Complete one hand-over')).toBeVisible();
  await checkState(page, 'host-needs');

  await handOver(sam, priya);
  await row(page, 'Confirm your email').click();
  const { subject } = await server.mailTo(priya.email, /\d{6}/);
  await page.getByRole('textbox', { name: /code/i }).fill(/\d{6}/.exec(subject!)![0]);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Public places only')).toBeVisible();

  await page.getByLabel('Title').fill('Shitty swap');
  await button(page, 'Post meet-up').click();
  await expect(page.getByText('Enter a public place')).toBeVisible();
  await checkState(page, 'host-invalid');
  await page.getByLabel('Public venue').fill('Headingley Library');
  await button(page, 'Post meet-up').click();
  await expect(page.getByText(/please leave out/)).toBeVisible();
  await page.getByLabel('Title').fill('Swap morning');
  await page.getByLabel('Details').fill('Ring me on 07700 900123');
  await expect(page.getByText(/looks like a phone number/)).toBeVisible();
  await row(page, 'Day and time').click();
  await page.getByRole('radio', { name: '14:00' }).click();
  await checkState(page, 'host-time-sheet');
  await page.getByRole('button', { name: /^Use / }).click();
  await checkState(page, 'host-contact-warning');

  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('Swap morning');
  await button(page, 'Post meet-up').click();
  await expect(page.getByText('You’re hosting')).toBeVisible();
  const [posted] = (await sam.api.listMeetups()).items;
  expect(toUkClock(posted.starts_at).time).toBe('14:00');
  await page.goto('/meetup/new');
  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('a parent finds one, goes, and adds it to a calendar; only the host sees who', async ({
  signUp,
  server,
}) => {
  const { priya, sam, meetup, plan, params } = await stage(signUp, server);
  for (const other of [
    { title: 'Park play date', starts_at: hoursAhead(24) },
    { title: 'London swap', district_code: 'SW1A' },
  ]) {
    await priya.api.hostMeetup({ body: { ...plan, id: randomUUID(), ...other } });
  }
  await (await signUp('Chloe')).api.joinMeetup({ params });

  const { page } = await sam.open();
  await openTab(page, 'Meet-ups');
  await expect(row(page, 'Headingley Library')).toHaveText([/Park play date/, /Swap morning/]);
  await checkState(page, 'meetups-list');
  await row(page, 'Swap morning').click();
  await button(page, 'I’m going').click();
  await expect(page.getByText('Priya sees who is going')).toBeVisible();
  await checkState(page, 'meetup-join-confirmation');
  await button(page, 'Count me in').click();
  await expect(onTop(page, '2 parents going')).toBeVisible();
  await expect(page.getByText('Chloe')).toHaveCount(0);
  await checkState(page, 'meetup-going');

  const download = page.waitForEvent('download');
  await row(page, 'Add to calendar').click();
  const calendar = await readFile(await (await download).path(), 'utf8');
  expect(calendar).toContain(`DTSTART:${meetup.starts_at.replace(/[-:]|\.\d+/g, '')}`);
  expect(calendar).toContain('LOCATION:Headingley Library\\, LS6 Leeds');

  const host = (await priya.open(`/meetup/${meetup.id}`)).page;
  for (const name of ['Chloe', 'Sam']) await expect(row(host, name)).toBeVisible();
  await checkState(host, 'meetup-hosting');
  await host.goto('/meetup/new');
  await expect(host.getByText('You can host 3 meet-ups at a time')).toBeVisible();
  await checkState(host, 'host-diary-full');

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(row(page, 'Headingley Library')).toHaveText([/You’re going/]);
  await row(page, 'Swap morning').click();
  await button(page, 'Not going').click();
  await expect(button(page, 'I’m going')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing in your diary')).toBeVisible();
  await checkState(page, 'meetups-mine-empty');
});

test('those going are reminded once, and hear of a change and a cancellation', async ({
  signUp,
  server,
}) => {
  const { priya, sam, meetup, params } = await stage(signUp, server);
  await sam.api.joinMeetup({ params });
  const { page } = await sam.open(`/meetup/${meetup.id}`);
  const host = (await priya.open(`/meetup/${meetup.id}`)).page;
  await server.sql(`UPDATE meetups SET starts_at = now() + interval '1 hour'`);
  await server.runJob('send-meetup-reminders');
  await server.runJob('send-meetup-reminders');

  await button(host, 'Edit').click();
  await host.getByLabel('Public venue').fill('Woodhouse Moor');
  await checkState(host, 'meetup-edit');
  await row(host, 'Day and time').click();
  await host.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(3).click();
  await host.getByRole('radio', { name: /^11:/ }).click();
  await host.getByRole('radio', { name: ':30', exact: true }).click();
  await host.getByRole('button', { name: /^Use / }).click();
  await button(host, 'Save and tell those going').click();
  await expect(page.getByText('Woodhouse Moor', { exact: true })).toBeVisible();
  const { date } = toUkClock((await sam.api.getMeetup({ params })).starts_at);
  const when = ukTimeLabel(fromUkClock({ date, time: '11:30' }));

  await button(host, 'Cancel meet-up').click();
  await checkState(host, 'meetup-cancel-confirmation');
  await button(host, 'Yes, cancel it').click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(button(page, 'Not going')).toHaveCount(0);
  await checkState(page, 'meetup-cancelled');

  await page.goto('/updates');
  await expect(page.getByText(/^Reminder: .* at Headingley Library/)).toHaveCount(1);
  await expect(page.getByText(`Changed: now ${when} at Woodhouse Moor`)).toBeVisible();
  await expect(page.getByText(`${when} in LS6 Leeds is not going ahead`)).toBeVisible();
  await expectAccessible(page);
});

test('reported and hidden, it is off for those going, and its host can appeal', async ({
  signUp,
  server,
}) => {
  const { priya, sam, meetup, params } = await stage(signUp, server);
  await sam.api.joinMeetup({ params });
  const { page } = await sam.open(`/meetup/${meetup.id}`);
  await button(page, 'More options').click();
  await button(page, 'Report this meet-up').click();
  await page.getByRole('radio', { name: 'Not a public place' }).click();
  await button(page, 'Send report').click();
  await button(page, 'Not now').click();

  await server.sql(`SELECT moderation.hide(subject_kind, subject_id, reason) FROM reports`);
  await expect(page.getByText('This meet-up has been cancelled or taken down.')).toBeVisible();
  await checkState(page, 'meetup-gone');
  await page.goto('/updates');
  await expect(page.getByText('Meet-up cancelled')).toBeVisible();

  const host = (await priya.open(`/meetup/${meetup.id}`)).page;
  await expect(host.getByText('Hidden by a moderator')).toBeVisible();
  await checkState(host, 'meetup-hidden');
  await row(host, 'Appeal about').click();
  await host.getByLabel('Why should it be shown?').fill('It is a library');
  await checkState(host, 'meetup-appeal');
  await button(host, 'Send appeal').click();
  await expect(host.getByText('Appeal sent')).toBeVisible();
  expect(await server.sql('SELECT appeal_kind FROM feedback')).toEqual([{ appeal_kind: 'meetup' }]);
});

test('blocking the host takes the meet-up and the attendance away', async ({ signUp, server }) => {
  const { priya, sam, params } = await stage(signUp, server);
  await sam.api.joinMeetup({ params });
  const { page } = await sam.open();
  await openTab(page, 'Meet-ups');
  await row(page, 'Swap morning').click();
  await button(page, 'More options').click();
  await button(page, 'Block Priya').click();
  await expect(page.getByText('Block Priya?')).toBeVisible();
  await button(page, 'Block Priya').last().click();
  await expect(page.getByText('No meet-ups nearby yet')).toBeVisible();
  expect(await priya.api.getMeetup({ params })).toMatchObject({ going_count: 0 });
});

test('Profile counts what was passed on, even once its listing is deleted', async ({ signUp }) => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  const { page } = await priya.open('/profile');
  await expect(page.getByText('0 things you’ve passed on')).toBeVisible();
  await openTab(page, 'Browse');

  const given = await handOver(priya, sam);
  await handOver(sam, priya);
  await priya.api.deleteItem({ params: { id: given.id } });
  await openTab(page, 'Profile');
  await expect(page.getByText('1 thing you’ve passed on')).toBeVisible();
  await expect(page.getByText('2 things rehomed within 10 miles this month')).toBeVisible();
  await expectAccessible(page);
});
