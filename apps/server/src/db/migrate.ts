import { categoryIds, categoryLabels, districts } from '@hand-me-down/contract';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { migrations } from './migrations';
import type { Db } from './tables';

function toMigration([name, statements]: [string, string]): [string, Migration] {
  return [
    name,
    {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    },
  ];
}

/** Districts and categories come from the same files that the app bundles. */
async function seed(db: Db): Promise<void> {
  await db
    .insertInto('districts')
    .values(districts.map(({ code, lat, lng, place }) => ({ code, lat, lng, place })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('categories')
    .values(categoryIds.map((id) => ({ id, label: categoryLabels[id] })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Brings the database up to date. Instances that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const all = Object.fromEntries(Object.entries(migrations).map(toMigration));
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(all) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Migrating the database failed', { cause: error });
  await seed(db);
}
