import { districtsWithin, startingRadius } from '@hand-me-down/contract';
import { sql } from 'kysely';
import { only, statement } from '../../db/statement';
import type { Routes } from '../../http/handlers';
import { givenCount } from '../access';

const counts = statement(
  { user: 'uuid', nearby: 'text[]', now: 'timestamptz' },
  (db, { user, nearby, now }) =>
    db.selectNoFrom([
      givenCount(user).as('given_count'),
      sql<number>`(
        SELECT coalesce(sum(count), 0) FROM rehomed_counts
        WHERE month = (SELECT uk_month(${now})) AND rehomed_counts.district_code = ANY(${nearby}::text[])
      )`.as('rehomed_count'),
    ]),
);

export const impactRoutes: Routes<'impact'> = {
  async getImpact({ ctx, caller: { id, district_code: district } }) {
    const radius_miles = district ? startingRadius(district) : 0;
    const nearby = district ? districtsWithin(district, radius_miles) : [];
    const { given_count, rehomed_count } = only(
      await counts(ctx.db, { user: id, nearby, now: ctx.clock.now() }),
    );
    return { given_count, nearby: district ? { rehomed_count, radius_miles } : null };
  },
};
