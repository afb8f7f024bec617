import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { api, signOut, startSession } from '@/core';
import { useDrafts } from '@/features/drafts';
import { openApp, press, see, type } from './app';
import { device } from './device';
import { signUp } from './parents';
import { photos } from './photo-device';

afterEach(() => {
  jest.restoreAllMocks();
  photos.reset();
});

const pushTo = (link: string) => ({
  identifier: crypto.randomUUID(),
  content: { title: 'Red scooter', body: 'News', data: { link } },
  trigger: { type: 'push' },
});

/** Gives a press of Android's Back, which answers whether the app stayed open. */
function backButton() {
  const listeners: (() => unknown)[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.unshift(listener as () => unknown);
    return { remove: () => void listeners.splice(listeners.indexOf(listener as never), 1) };
  });
  return () => act(async () => listeners.some((listener) => listener()));
}

test('Back from the link that started the app leads to Browse, and only then out', async () => {
  const back = backButton();
  const { id } = await (await signUp('Priya')).listItem();
  await openApp({ as: await signUp('Sam'), path: `/item/${id}` });
  await see('Red scooter');
  expect(await back()).toBe(true);
  await screen.findByRole('tab', { name: 'Browse' });
  expect(await back()).toBe(false);
});

test('a session that replaces another shows nothing of it', async () => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  await sam.api.likeItem({ params: { id: (await priya.listItem()).id } });
  await openApp({ as: sam, path: '/liked' });
  await see('Red scooter');
  await act(() => startSession(priya));
  await see('Nothing liked yet');
});

test('a report’s words outlast closing its sheet, and a notification that covers it', async () => {
  const { id } = await (await signUp('Priya')).listItem();
  await openApp({ as: await signUp('Sam'), path: `/item/${id}` });
  await press('More options');
  await press(/Report this item/);
  await type(/^What happened/, 'The brake is broken');
  await press('Close');
  await press('More options');
  await press(/Report this item/);

  await act(() => device.tap(pushTo('/updates')));
  await see('No updates yet');
  expect(screen.queryByText('Send report', { includeHiddenElements: true })).toBeNull();
  await press('Back');
  await screen.findByDisplayValue('The brake is broken');
});

test('a notification that leads to a tab closes a question, and stacks nothing', async () => {
  await openApp({ as: await signUp('Sam') });
  await act(() => router.push('/settings'));
  await press(/Delete account/);
  await see('Delete your account?');
  await act(() => device.tap(pushTo('/profile')));
  await see('My items');
  expect(screen.queryByText('Delete your account?')).toBeNull();
  expect(router.canDismiss()).toBe(false);
});

test('reading a chat clears its pushes, and signing out clears the rest', async () => {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { conversation_id } = await sam.request((await priya.listItem()).id);
  const [path, other] = [`/chat/${conversation_id}`, pushTo('/updates')];
  device.notifications = [pushTo(path), other, pushTo(path)];
  await openApp({ as: priya, path });
  await waitFor(() => expect(device.notifications).toEqual([other]));
  await act(signOut);
  expect(device.notifications).toEqual([]);
});

test('a draft that is discarded while its photo goes up stays discarded', async () => {
  await openApp({ as: await signUp('Priya'), path: '/profile' });
  await press('Add item');
  await type('Title', 'Pram');
  await press('Add photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  let arrive = (_answer: { path: string }) => {};
  const upload = jest.spyOn(api, 'uploadItemPhoto');
  upload.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await press('Publish');
  await waitFor(() => expect(upload).toHaveBeenCalled());
  await press('Close');
  await press('Discard draft: Pram');
  await press('Discard');
  await see('Nothing listed yet');

  await act(async () => arrive({ path: 'items/late/1.jpg' }));
  expect(useDrafts.getState().drafts).toEqual([]);
});

test('a deleted item leaves its giver’s own card', async () => {
  const priya = await signUp('Priya');
  await priya.listItem();
  await openApp({ as: priya, path: `/parent/${priya.id}` });
  await press(/Red scooter/, 'link');
  await press('Delete');
  await see('Delete this item?');
  await press('Delete');
  await see('Item deleted');
  await waitFor(() => expect(screen.queryByText('Red scooter')).toBeNull());
});
