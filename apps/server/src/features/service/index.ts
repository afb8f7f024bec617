import { Refusal } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import { openApiDocument } from './openapi';

export { openApiDocument };

let openApiJson: string | undefined;

async function checkDatabase(ctx: Context): Promise<{ status: 'ok' }> {
  await sql`SELECT 1`.execute(ctx.db);
  return { status: 'ok' };
}

export const serviceRoutes: Routes<'service'> = {
  getHealth: ({ ctx }) => checkDatabase(ctx),
  getReadiness({ ctx }) {
    if (!ctx.bus.isConnected()) throw new Refusal('unavailable', 'Events aren’t arriving');
    return checkDatabase(ctx);
  },
  getOpenApi: () => Promise.resolve({ body: (openApiJson ??= JSON.stringify(openApiDocument())) }),
};
