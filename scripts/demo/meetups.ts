import { randomUUID } from 'node:crypto';
import { fromUkClock, toUkClock, type Body, type Client } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Server } from '../../apps/server/src';
import { emailOf, type ParentName } from './parents';

interface Gathering extends Omit<Body<'hostMeetup'>, 'id' | 'starts_at'> {
  /** Someone whose story ends in a hand-over. */
  host: ParentName;
  inDays: number;
  time: string;
  going: ParentName[];
}

const gatherings: Gathering[] = [
  {
    host: 'Grace',
    title: 'Baby clothes swap',
    venue: 'Oakwood Library',
    details:
      'Bring a bag of what yours have outgrown and go home with the next size up. There’s room for pushchairs. Come even if you have nothing to bring.',
    inDays: 3,
    time: '10:30',
    going: ['Sam', 'Aisha', 'Hannah', 'Tom', 'Mei'],
  },
  {
    host: 'Sam',
    title: 'Scooters and a flask of tea',
    venue: 'Woodhouse Moor playground',
    details: 'For 3 to 6-year-olds, roughly. Look for the yellow picnic blanket.',
    inDays: 4,
    time: '14:00',
    going: ['Priya', 'Marta'],
  },
  {
    host: 'Priya',
    title: 'Picture book swap',
    venue: 'Headingley Library',
    details: 'Bring the ones that you know by heart, and take some that you don’t yet.',
    inDays: 8,
    time: '11:00',
    going: ['Hannah', 'Owen', 'Grace'],
  },
  {
    host: 'Grace',
    title: 'Pram walk round the lake',
    venue: 'Roundhay Park, by the café',
    inDays: 12,
    time: '09:45',
    going: [],
  },
];

export async function seedMeetups(
  db: Server['context']['db'],
  parent: (name: ParentName) => Client,
): Promise<void> {
  for (const { host, inDays, time, going, ...plan } of gatherings) {
    await sql`
      UPDATE credentials SET email_confirmed_at = now() WHERE email = ${emailOf(host)}
    `.execute(db);
    const { date } = toUkClock(new Date(Date.now() + inDays * 86_400_000));
    const { id } = await parent(host).hostMeetup({
      body: { ...plan, id: randomUUID(), starts_at: fromUkClock({ date, time }).toISOString() },
    });
    for (const guest of going) await parent(guest).joinMeetup({ params: { id } });
  }
}
