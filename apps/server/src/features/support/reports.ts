import { Refusal, reportsDanger, type Body, type ReportSubject } from '@hand-me-down/contract';
import { range } from 'd3-array';
import { DAY, shifted } from '../../adapters/clock';
import type { Caller, Context } from '../../context';
import { command } from '../../db/command';
import { conversationContent } from '../conversations';
import { itemContent } from '../items';
import { meetupContent } from '../meetups';
import { thanksContent } from '../parents';
import { expectFiles } from '../photos';
import { profileContent } from '../profile';
import type { UserContent } from '../user-content';
import { wantedContent } from '../wanted';

type Reportable = UserContent & Required<Pick<UserContent, 'snapshot'>>;

const reportable: Record<ReportSubject['kind'], Reportable> = {
  item: itemContent,
  user: profileContent,
  thanks: thanksContent,
  wanted: wantedContent,
  meetup: meetupContent,
  conversation: conversationContent,
};

function subjectOf({ subject, item_id, user_id }: Body<'sendReport'>): ReportSubject {
  if (subject) return subject;
  if (item_id) return { kind: 'item', id: item_id };
  if (user_id) return { kind: 'user', id: user_id };
  throw Refusal.ofField('invalid_input', 'subject', 'Say what you are reporting');
}

export async function sendReport(
  ctx: Context,
  caller: Caller,
  form: Body<'sendReport'>,
): Promise<void> {
  const subject = subjectOf(form);
  const danger = reportsDanger(form.reason);
  // Copies, which `/media` never serves, outlive the listing and its owner's account.
  const copyPath = (index: number): string => `reports/${form.id}/${index + 1}.jpg`;
  const { snapshot: takeSnapshot, snapshotPhotos } = reportable[subject.kind];
  if (snapshotPhotos) await expectFiles(ctx, range(snapshotPhotos).map(copyPath));

  await command(ctx, caller, async (tx) => {
    // Before the snapshot, since what was reported may have gone out of sight by the time of a retry.
    const earlier = await tx.db
      .selectFrom('reports')
      .select('id')
      .where('id', '=', form.id)
      .where('reporter_id', '=', caller.id)
      .executeTakeFirst();
    if (earlier) return;

    const snapshot = await takeSnapshot(tx, caller.id, subject.id);
    const copies = snapshot.photoPaths.map((from, index) => ({ from, to: copyPath(index) }));
    await tx.db
      .insertInto('reports')
      .values({
        id: form.id,
        reporter_id: caller.id,
        subject_kind: subject.kind,
        subject_id: subject.id,
        item_id: snapshot.itemId,
        user_id: snapshot.userId,
        reason: form.reason,
        danger,
        snapshot: snapshot.content,
        photo_paths: copies.map(({ to }) => to),
        created_at: tx.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('id_taken', 'Another report already has that id'));
    for (const { from, to } of copies) await tx.media.put(to, await tx.media.get(from));
    if (danger) await tx.enqueue('mail-danger-report', { reportId: form.id });
  });
}

const KEPT_AFTER_RESOLVING = 365 * DAY;

export async function removeExpiredReports(ctx: Context): Promise<void> {
  const expired = await ctx.db
    .selectFrom('reports')
    .select(['id', 'photo_paths'])
    .where('resolved_at', '<', shifted(ctx.clock.now(), -KEPT_AFTER_RESOLVING).toISOString())
    .execute();
  for (const { id, photo_paths } of expired) {
    await Promise.all(photo_paths.map(ctx.media.remove));
    await ctx.db.deleteFrom('reports').where('id', '=', id).execute();
  }
}
