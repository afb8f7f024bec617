import { createHmac } from 'node:crypto';
import { DAY, shifted } from '../../adapters/clock';
import { accountRestricted, type Tx } from '../../db/command';

// Deleting a suspended account must not be a way to start again.

const BARRED_FOR = 365 * DAY;

export interface Identity {
  email?: string | null;
  facebook_id?: string | null;
}

async function hashesOf(tx: Tx, { email, facebook_id }: Identity): Promise<Buffer[]> {
  const { key } = await tx.db
    .selectFrom('server_keys')
    .select('key')
    .where('name', '=', 'barred_identities')
    .executeTakeFirstOrThrow();
  return [email, facebook_id].flatMap((name) =>
    name ? [createHmac('sha256', key).update(name).digest()] : [],
  );
}

export async function barIdentity(tx: Tx, identity: Identity): Promise<void> {
  const expires_at = shifted(tx.now, BARRED_FOR);
  const hashes = await hashesOf(tx, identity);
  await tx.db
    .insertInto('barred_identities')
    .values(hashes.map((identity_hash) => ({ identity_hash, expires_at })))
    .onConflict((conflict) => conflict.column('identity_hash').doUpdateSet({ expires_at }))
    .execute();
}

export async function refuseIfBarred(tx: Tx, identity: Identity): Promise<void> {
  const barred = await tx.db
    .selectFrom('barred_identities')
    .select('expires_at')
    .where('identity_hash', 'in', await hashesOf(tx, identity))
    .where('expires_at', '>', tx.now.toISOString())
    .executeTakeFirst();
  if (barred) throw accountRestricted();
}
