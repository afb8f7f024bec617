import { districtsWithin, startingRadius } from '@hand-me-down/contract';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import { givenCount } from '../access';

async function rehomedNear(
  ctx: Context,
  district: string,
): Promise<{ rehomed_count: number; radius_miles: number }> {
  const radius_miles = startingRadius(district);
  const { rehomed_count } = await ctx.db
    .selectFrom('rehomed_counts')
    .select(sql<number>`coalesce(sum(count), 0)`.as('rehomed_count'))
    .where('month', '=', sql<string>`uk_month(${ctx.clock.now()})`)
    .where(sql<SqlBool>`district_code = ANY(${districtsWithin(district, radius_miles)})`)
    .executeTakeFirstOrThrow();
  return { rehomed_count, radius_miles };
}

export const impactRoutes: Routes<'impact'> = {
  async getImpact({ ctx, caller: { id, district_code } }) {
    const { given_count } = await ctx.db
      .selectFrom('profiles')
      .select(givenCount('profiles.id').as('given_count'))
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return { given_count, nearby: district_code ? await rehomedNear(ctx, district_code) : null };
  },
};
