import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parentAt, picture } from '../../test/parents';
import { startPostgres } from '../../test/postgres';
import { newFolder, onPostgres } from '../../test/storage';
import { refusal, startWorld } from '../../test/world';
import { readSettings, startServer } from '..';
import { backUp, restore } from './backup';

const world = await startWorld();
const { settings } = world.context;

async function everyRow(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  const tables = await client.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const rows: Record<string, unknown> = {};
  for (const { tablename } of tables.rows) {
    rows[tablename] = (await client.query(`SELECT t::text FROM ${tablename} AS t ORDER BY 1`)).rows;
  }
  await client.end();
  return rows;
}

describe.runIf(onPostgres)('a backup', () => {
  test('restores into an empty server with the same rows and photos, ready to use', async () => {
    const [priya, sam, reportId, draftId] = [
      await world.parent(),
      await world.parent(),
      randomUUID(),
      randomUUID(),
    ];
    const { avatar_path } = await priya.api.setAvatar({ picture: await picture('green') });
    const item = await priya.list('Red pushchair');
    const chat = await sam.request(item, 'Hello 🧸');
    await sam.api.sendReport({ body: { id: reportId, reason: 'Hm', item_id: item.id } });
    const unpublished = await priya.upload(draftId);
    await world.settle();

    const folder = newFolder();
    expect(await backUp(settings, folder)).toBe(5);
    const empty = await startPostgres();
    onTestFinished(empty.stop);
    const target = readSettings({
      DATABASE_URL: empty.url,
      DATA_DIR: newFolder(),
      PORT: '0',
      LOG_LEVEL: 'error',
    });
    await restore(target, folder);

    await world.sql(`UPDATE photos SET state = 'removed' WHERE path = $1`, unpublished);
    expect(await everyRow(empty.url)).toEqual(await everyRow(settings.DATABASE_URL!));
    for (const file of [
      avatar_path!,
      item.thumbnail_path!,
      ...item.photo_paths,
      `reports/${reportId}/1.jpg`,
    ]) {
      const [restored, original] = [target, settings].map(({ DATA_DIR }) =>
        readFileSync(path.join(DATA_DIR, 'media', file)),
      );
      expect(restored).toEqual(original);
    }
    await expect(restore(target, folder)).rejects.toThrow('not empty');

    const server = await startServer(target);
    onTestFinished(server.stop);
    const [her, him] = [parentAt(server.url, priya), parentAt(server.url, sam)];
    expect((await him.say(chat, 'Still there?')).seq).toBe(3);
    expect(await him.api.searchItems({ query: { query: 'buggy' } })).toMatchObject({
      items: [{ id: item.id }],
      limited: false,
    });
    const publishing = her.api.publishItem({
      body: { id: draftId, title: 'Cot', photo_paths: [unpublished] },
    });
    expect(await refusal(publishing)).toMatchObject({ code: 'photo_missing' });
    await her.list('Travel cot');

    const moderator = new pg.Client({
      connectionString: empty.url,
      options: '-c role=hand_me_down_moderator',
    });
    await moderator.connect();
    expect(
      (await moderator.query('SELECT FROM moderation.report_queue').finally(() => moderator.end()))
        .rowCount,
    ).toBe(1);
  });

  test('that cannot read a photo says so, and still saves the rest', async () => {
    const [lost] = (await (await world.parent()).list()).photo_paths;
    rmSync(path.join(settings.DATA_DIR, 'media', lost));
    const folder = newFolder();
    await expect(backUp(settings, folder)).rejects.toThrow(lost);
    expect(readFileSync(path.join(folder, 'database.dump')).length).toBeGreaterThan(0);
    await expect(restore(settings, newFolder())).rejects.toThrow('not a finished backup');
  });
});
