import { Refusal } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Routes } from '../../http/handlers';
import { openApiDocument } from './openapi';

export { openApiDocument };

let openApiJson: string | undefined;

export const serviceRoutes: Routes<'service'> = {
  async getHealth({ ctx }) {
    await sql`SELECT 1`.execute(ctx.db).catch(() => {
      throw new Refusal('unavailable', 'The database can’t be reached');
    });
    return { status: 'ok' };
  },
  getOpenApi: () => Promise.resolve({ body: (openApiJson ??= JSON.stringify(openApiDocument())) }),
};
