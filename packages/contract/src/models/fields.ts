import { explainUnknownDistrict, findDistrict } from '../rules/districts';
import { limits } from '../rules/limits';
import * as s from '../schema';

export const byId = s.object({ id: s.uuid() });

export const districtCode = s.parsed(
  'A UK postcode district such as LS6. Of a full postcode, only the district is kept.',
  (typed) => findDistrict(typed)?.code,
  explainUnknownDistrict,
);

export const displayName = s.text({ name: 'a name', max: limits.displayName });

export const newPassword = s.text({
  name: 'a password',
  min: limits.passwordMin,
  max: limits.passwordMax,
  verbatim: true,
});

export const currentPassword = s.text({
  name: 'your password',
  max: limits.passwordMax,
  verbatim: true,
});

export const pageQuery = {
  cursor: s.optional(s.text({ name: 'a cursor', max: 1000 })),
  limit: s.optional(s.integer(1, 100)),
};

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export interface Page<T> {
  items: T[];
  next_cursor: string | null;
}

export function pageOf<T>(
  item: s.Schema<T>,
): s.ObjectSchema<{ items: s.Schema<T[]>; next_cursor: s.Schema<string | null> }> {
  return s.object({ items: s.array(item), next_cursor: s.nullable(s.string()) });
}
