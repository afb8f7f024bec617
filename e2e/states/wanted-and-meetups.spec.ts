import { randomUUID } from 'node:crypto';
import { limits } from '@hand-me-down/contract';
import { checkState, expect, test } from '../support';
import { button, field, press, shown } from '../support/controls';
import { breakCalls, fault } from '../support/faults';
import { openTab } from '../support/listing';
import { longText } from '../support/long-text';

const { name, title, description, venue } = longText;

test('wanted posts', async ({ signUp }) => {
  const [asker, sam] = await Promise.all([signUp(name), signUp('Sam')]);
  for (let n = 1; n <= limits.wantedPosts; n++) {
    await sam.api.postWanted({ body: { id: randomUUID(), title: `Jigsaw ${n}` } });
  }
  const age = { from: 18, to: 84 };
  await asker.api.postWanted({ body: { id: randomUUID(), title, description, age } });
  await sam.listItem({ title });

  const { page, network } = await sam.open(`/want/${randomUUID()}`);
  await expect(shown(page, 'This post has been closed')).toBeVisible();
  await checkState(page, 'want-gone');
  await page.goto('/want/mine');
  await expect(shown(page, 'Jigsaw 1')).toBeVisible();
  await checkState(page, 'my-wanted-list');
  await press(page, 'Ask for something');
  await checkState(page, 'ask-empty');
  // An error that is out of sight is scrolled to.
  await page.setViewportSize({ width: 195, height: 422 });
  await field(page, 'Details (optional)').fill(description);
  await shown(page, /^Parents around/).scrollIntoViewIfNeeded();
  await press(page, 'Post');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await field(page, 'What do you need?').fill(title);
  await press(page, 'Post');
  await expect(button(page, 'My posts')).toBeVisible();
  await checkState(page, 'ask-long-limit');
  await press(page, 'Close');
  await press(page, 'Back');

  await openTab(page, 'Wanted');
  await press(page, /change distance/);
  await checkState(page, 'filters-sheet-distance');
  await press(page, 'Close');
  await page.getByRole('searchbox').fill('pram');
  await expect(shown(page, 'Nobody has asked for that')).toBeVisible();
  await checkState(page, 'wanted-no-match');
  await page.getByRole('searchbox').fill('woden');
  await expect(shown(page, 'Showing results for')).toBeVisible();
  await checkState(page, 'wanted-corrected');
  await press(page, 'Clear search');
  await expect(shown(page, 'Showing results for')).toBeHidden();
  await press(page, /^Super/);
  await checkState(page, 'want-long');
  await press(page, 'I have one');
  await expect(shown(page, 'Already listed it?')).toBeVisible();
  await checkState(page, 'want-offer-sheet-long');
  await breakCalls(page, '**/offers/*');
  await press(page, /^Super/);
  await press(page, `Offer to ${name}`);
  await expect(shown(page, fault.message)).toBeVisible();
  await checkState(page, 'want-offer-failed-long');
  await press(page, 'Close');

  await network.cut();
  await expect(shown(page, 'Offline – this may have changed')).toBeVisible();
  await checkState(page, 'want-offline-saved');
  await press(page, 'Back');
  await checkState(page, 'wanted-long-offline');
  await press(page, 'Ask for something');
  await checkState(page, 'ask-offline');
});

test('meet-ups', async ({ signUp, server }) => {
  const [host, sam] = await Promise.all([signUp(name), signUp('Sam')]);
  const [long, over, own] = [randomUUID(), randomUUID(), randomUUID()];
  for (const row of [
    [long, host.id, title, 1],
    [over, sam.id, 'Play date', -1],
    [own, sam.id, 'Swap morning', 2],
  ]) {
    await server.sql(
      `INSERT INTO meetups (id, host_id, title, starts_at, venue, details, district_code)
       VALUES ($1, $2, $3, now() + $4 * interval '1 day', $5, $6, 'LS6')`,
      [...row, venue, description],
    );
  }
  await host.api.joinMeetup({ params: { id: own } });

  const { page, network } = await sam.open(`/meetup/${over}`);
  await expect(shown(page, /^Over$/)).toBeVisible();
  await checkState(page, 'meetup-over');
  await press(page, 'Back');
  await openTab(page, 'Meet-ups');
  await breakCalls(page, '**/going*');
  await press(page, /^Swap morning/);
  await shown(page, 'The names didn’t load').scrollIntoViewIfNeeded();
  await checkState(page, 'meetup-guests-error');
  await press(page, 'Back');
  await press(page, /^Super/);
  await checkState(page, 'meetup-long');

  await network.cut();
  await expect(shown(page, 'Offline – this may have changed')).toBeVisible();
  await checkState(page, 'meetup-offline-saved');
  await press(page, 'Back');
  await checkState(page, 'meetups-long-offline');
  await press(page, /^Swap morning/);
  await press(page, 'Edit');
  await field(page, 'Title').fill(title);
  await press(page, 'Close');
  await press(page, 'Edit');
  await expect(shown(page, 'We kept what you typed')).toBeVisible();
  await checkState(page, 'meetup-edit-long-resumed-offline');
  await press(page, 'Start again');
  await expect(shown(page, 'What you typed will be lost.')).toBeVisible();
  await checkState(page, 'meetup-start-again');
  await press(page, 'Discard it');
  await expect(field(page, 'Title')).toHaveValue(/^Swap morning/);
});
