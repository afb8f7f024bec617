import * as s from '../schema';

export const notificationSettings = s.object({
  /** Someone asks for one of my items, or withdraws. */
  requests: s.boolean(),
  messages: s.boolean(),
  /** I am chosen or declined, or an item that I asked for goes. */
  outcomes: s.boolean(),
  /** Whether a parent who cannot be pushed to is emailed instead. */
  email: s.boolean(),
});
export type NotificationSettings = s.Infer<typeof notificationSettings>;

/** What a parent sees of their own account. */
export const profile = s.object({
  id: s.uuid(),
  display_name: s.string(),
  avatar_path: s.nullable(s.string()),
  district_code: s.nullable(s.string()),
  created_at: s.timestamp(),
  suspended: s.boolean(),
  email: s.nullable(s.string()),
  email_confirmed: s.boolean(),
  has_password: s.boolean(),
  notifications: notificationSettings,
});
export type Profile = s.Infer<typeof profile>;

export const signedIn = s.object({ token: s.string(), profile });
export type SignedIn = s.Infer<typeof signedIn>;

/** What other parents see. */
export const parent = s.object({
  id: s.nullable(s.uuid()),
  display_name: s.string(),
  avatar_path: s.nullable(s.string()),
});
export type Parent = s.Infer<typeof parent>;

export const deletedParent: Parent = { id: null, display_name: 'Deleted user', avatar_path: null };
