import { randomUUID } from 'node:crypto';
import type { Body, Client } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Server } from '../../apps/server/src';
import type { ParentName } from './parents';

interface Wish extends Omit<Body<'postWanted'>, 'id'> {
  author: ParentName;
  hoursAgo: number;
  /** The title of a listing that its owner offers. */
  offered?: string;
}

const wishes: Wish[] = [
  {
    author: 'Hannah',
    title: 'Travel cot',
    description: 'For weekends at Grandma’s. I can collect any evening.',
    hoursAgo: 3,
  },
  { author: 'Sam', title: 'Balance bike', age: { from: 24, to: 48 }, hoursAgo: 20 },
  {
    author: 'Priya',
    title: 'Picture books',
    description: 'We know all of ours by heart. Well-loved is fine.',
    hoursAgo: 30,
    offered: '12 picture books',
  },
  {
    author: 'Tom',
    title: 'Football boots, size 13',
    description: 'He has decided that he is a goalkeeper.',
    hoursAgo: 50,
  },
  { author: 'Aisha', title: 'Snowsuit 12-18 months', hoursAgo: 8 },
  { author: 'Grace', title: 'Moses basket', description: 'Due in six weeks!', hoursAgo: 100 },
  { author: 'Mei', title: 'Night light', hoursAgo: 70 },
];

const alerts: [ParentName, Omit<Body<'saveAlert'>, 'id'>][] = [
  ['Priya', { query: 'wellies', shoe_size: 9, radius_miles: 5 }],
  ['Priya', { category_id: 'clothing', age_from: 60, age_to: 72, grows: true, radius_miles: 10 }],
  ['Sam', { query: 'lego', radius_miles: 10 }],
];

export async function seedWanted(
  db: Server['context']['db'],
  parent: (name: ParentName) => Client,
  listing: (title: string) => { id: string; owner: Client },
): Promise<void> {
  for (const { author, hoursAgo, offered, ...wish } of wishes) {
    const { id } = await parent(author).postWanted({ body: { ...wish, id: randomUUID() } });
    const earlier = sql`${hoursAgo} * interval '1 hour'`;
    await sql`
      UPDATE wanted_posts SET created_at = created_at - ${earlier}, expires_at = expires_at - ${earlier}
      WHERE id = ${id}
    `.execute(db);
    const item = offered ? listing(offered) : undefined;
    await item?.owner.offerItem({ params: { id, item_id: item.id } });
  }
  for (const [name, search] of alerts) {
    await parent(name).saveAlert({ body: { ...search, id: randomUUID() } });
  }
}
