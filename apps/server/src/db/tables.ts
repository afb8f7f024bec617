import type {
  CategoryId,
  Condition,
  FacebookReturnTarget,
  ItemStatus,
  Meetup,
  MessageKind,
  NoticeKind,
  Pickup,
  RequestStatus,
  SearchFilters,
} from '@hand-me-down/contract';
import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';

/** Read as an ISO 8601 string, ready for the API. */
type Time = ColumnType<string, Date | string, Date | string>;
type OptionalTime = ColumnType<string | null, Date | string | null, Date | string | null>;

export interface Tables {
  districts: { code: string; lat: number; lng: number; place: string };
  categories: { id: CategoryId; label: string };
  profiles: {
    id: Generated<string>;
    display_name: string;
    avatar_path: string | null;
    district_code: string | null;
    suspended: Generated<boolean>;
    terms_version: string | null;
    notify_requests: Generated<boolean>;
    notify_messages: Generated<boolean>;
    notify_outcomes: Generated<boolean>;
    notify_email: Generated<boolean>;
    created_at: Time;
  };
  credentials: {
    user_id: string;
    email: string | null;
    email_confirmed_at: OptionalTime;
    password_hash: string | null;
    facebook_id: string | null;
    unsubscribe_token: Generated<string>;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    token_hash: Buffer;
    created_at: Time;
    expires_at: Time;
  };
  email_codes: {
    user_id: string;
    purpose: 'confirm' | 'reset';
    code_hash: Buffer;
    wrong_tries: Generated<number>;
    expires_at: Time;
  };
  facebook_attempts: {
    state_hash: Buffer;
    cookie_hash: Buffer;
    challenge: string;
    app_state: string;
    return_to: FacebookReturnTarget;
    called_back: Generated<boolean>;
    facebook_id: string | null;
    display_name: string | null;
    ticket_hash: Buffer | null;
    ticket_expires_at: OptionalTime;
    expires_at: Time;
  };
  facebook_deletions: { code_hash: Buffer; created_at: Time };
  push_tokens: { token: string; user_id: string; session_id: string; platform: string };
  push_tickets: { id: string; token: string; created_at: Time };
  digest_marks: { user_id: string; channel: 'push' | 'email'; until: Time };
  barred_identities: { identity_hash: Buffer; expires_at: Time };
  server_keys: { name: string; key: string };
  item_claims: { item_id: string; owner_id: string | null };
  photos: {
    path: string;
    owner_id: string | null;
    item_id: string | null;
    digest: Buffer;
    state: 'unattached' | 'attached' | 'removed';
    uploaded_at: Time;
  };
  upload_attempts: { path: string; started_at: Time };
  items: {
    id: string;
    owner_id: string | null;
    title: string;
    description: Generated<string>;
    category_id: Generated<CategoryId>;
    age_from: number | null;
    age_to: number | null;
    shoe_size: number | null;
    condition: Condition | null;
    can_drop_off: Generated<boolean>;
    history_confirmed: Generated<boolean>;
    photo_paths: string[];
    district_code: string | null;
    lat: number | null;
    lng: number | null;
    status: Generated<ItemStatus>;
    reserved_for: string | null;
    given_at: OptionalTime;
    confirmed_at: OptionalTime;
    confirmation_asked_at: OptionalTime;
    created_at: Time;
    updated_at: Time;
  };
  recalls: {
    url: string;
    title: string;
    brand: string | null;
    published_at: Time;
    swept: Generated<boolean>;
  };
  item_recalls: { item_id: string; recall_url: string };
  alerts: {
    id: string;
    user_id: string;
    wanted_id: string | null;
    filters: SearchFilters & { from_district: string };
    grows: boolean;
    bounds: object;
    vocabulary: string;
    created_at: Time;
  };
  alert_keys: {
    word: string;
    cell: number;
    shelf: string;
    youngest: number;
    oldest: number;
    alert_id: string;
  };
  wanted_posts: {
    id: string;
    author_id: string;
    title: string;
    description: string;
    category_id: CategoryId;
    age_from: number | null;
    age_to: number | null;
    shoe_size: number | null;
    district_code: string;
    radius_miles: number;
    status: 'open' | 'fulfilled' | 'expired';
    hidden: Generated<boolean>;
    created_at: Time;
    expires_at: Time;
  };
  wanted_offers: { wanted_id: string; item_id: string; created_at: Time };
  likes: { user_id: string; item_id: string; created_at: Time };
  requests: {
    id: Generated<string>;
    item_id: string;
    requester_id: string | null;
    status: Generated<RequestStatus>;
    note_seq: number | null;
    waiting_since: Time;
    created_at: Time;
  };
  conversations: {
    id: Generated<string>;
    request_id: string;
    owner_id: string | null;
    requester_id: string | null;
    last_seq: Generated<number>;
    last_message_at: Time;
  };
  inbox: {
    conversation_id: string;
    user_id: string;
    read_seq: Generated<number>;
    unread_count: Generated<number>;
    last_message_at: Time;
  };
  messages: {
    id: Generated<string>;
    conversation_id: string;
    seq: number;
    kind: MessageKind;
    sender_id: string | null;
    body: string;
    detail: string | null;
    photo_path: string | null;
    created_at: Time;
    read_at: OptionalTime;
  };
  pickups: {
    id: string;
    owner_id: string;
    requester_id: string;
    conversation_id: string;
    proposed_by: string;
    at: Time;
    method: Pickup['method'];
    status: Generated<Pickup['status']>;
    reminded: Generated<boolean>;
    followed_up: Generated<boolean>;
  };
  thanks: {
    id: Generated<string>;
    request_id: string;
    giver_id: string;
    author_id: string;
    text: string | null;
    hidden: Generated<boolean>;
    created_at: Time;
  };
  meetups: {
    id: string;
    host_id: string;
    title: string;
    venue: string;
    details: Generated<string>;
    district_code: string;
    starts_at: Time;
    status: Generated<Meetup['status']>;
    reminded: Generated<boolean>;
    created_at: Time;
  };
  meetup_guests: { meetup_id: string; user_id: string; created_at: Time };
  rehomed_counts: { month: string; district_code: string; count: number };
  reports: {
    id: string;
    reporter_id: string | null;
    subject_kind: string;
    subject_id: string;
    item_id: string | null;
    user_id: string | null;
    reason: string;
    snapshot: object;
    photo_paths: string[];
    created_at: Time;
    danger: boolean;
    mailed_at: OptionalTime;
    resolved_at: OptionalTime;
  };
  feedback: {
    id: string;
    user_id: string;
    text: string;
    appeal_kind: string | null;
    appeal_id: string | null;
    created_at: Time;
    mailed_at: OptionalTime;
    resolved_at: OptionalTime;
  };
  blocks: { blocker_id: string; blocked_id: string; created_at: Time };
  notices: {
    id: Generated<string>;
    user_id: string;
    kind: NoticeKind;
    title: string;
    body: string;
    link: string;
    item_id: string | null;
    about_user_id: string | null;
    occasion: string | null;
    mailed_at: OptionalTime;
    created_at: Time;
    read_at: OptionalTime;
  };
  search_words: {
    word: string;
    titled: number;
    described: number;
    aged: number;
    retired_at: OptionalTime;
  };
  moderation_follow_ups: {
    id: Generated<number>;
    action:
      | 'item_hidden'
      | 'item_restored'
      | 'meetup_hidden'
      | 'user_suspended'
      | 'user_reinstated'
      | 'notice_added';
    subject_id: string;
  };
}

/** The pool, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
