import type { NotificationSettings, Profile } from '@hand-me-down/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';

/** A `Profile`, from `profiles` joined to `credentials`. */
export const profileColumns = [
  'profiles.id',
  'profiles.display_name',
  'profiles.avatar_path',
  'profiles.district_code',
  'profiles.created_at',
  'profiles.suspended',
  'credentials.email',
  sql<boolean>`credentials.email_confirmed_at IS NOT NULL`.as('email_confirmed'),
  sql<boolean>`credentials.password_hash IS NOT NULL`.as('has_password'),
  sql<NotificationSettings>`json_build_object(
    'requests', notify_requests, 'messages', notify_messages, 'outcomes', notify_outcomes,
    'email', notify_email
  )`.as('notifications'),
] as const;

export function loadProfile(db: Db, userId: string): Promise<Profile> {
  return db
    .selectFrom('profiles')
    .innerJoin('credentials', 'credentials.user_id', 'profiles.id')
    .select(profileColumns)
    .where('profiles.id', '=', userId)
    .executeTakeFirstOrThrow();
}
