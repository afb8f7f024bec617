type Scheduled = Record<string, never>;

/** Every background job and what it is given. Payloads carry ids, never secrets. */
export interface JobPayloads {
  'announce-listing': { itemId: string; at: string; wantedId?: string };
  'expire-wanted-posts': Scheduled;
  'fulfil-wanted-posts': { itemId: string; recipientId: string };
  'refile-alerts': Scheduled;
  'mail-confirmation-code': { userId: string };
  'mail-reset-code': { userId: string };
  'mail-danger-report': { reportId: string };
  'mail-daily-digest': Scheduled;
  'mail-digests': Scheduled;
  'mail-pickup-reminder': { noticeId: string };
  push: { messageIds: string[]; noticeIds: string[] };
  'push-alert-digests': Scheduled;
  'check-push-receipts': Scheduled;
  'remove-expired': Scheduled;
  'refresh-search-words': Scheduled;
  'remove-photo-files': { paths: string[] };
  'sweep-facebook-attempts': Scheduled;
  'send-meetup-reminders': Scheduled;
  'send-pickup-reminders': Scheduled;
  'tidy-stale': Scheduled;
  'sweep-unattached-photos': Scheduled;
  'sync-recalls': Scheduled;
}

export type JobName = keyof JobPayloads;
