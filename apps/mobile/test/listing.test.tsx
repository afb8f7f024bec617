import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { signOut, unsentWork } from '@/core';
import { openApp, press, see, setConnected, type } from './app';
import { signUp, unique } from './parents';
import { photos } from './photo-device';

afterEach(photos.reset);

const seePhoto = () => screen.findByRole('button', { name: 'Remove photo 1' });

test.each([
  ['Add photo', 'libraryAccess', 'Photo access is off'],
  ['Take photo', 'cameraAccess', 'Camera access is off'],
] as const)('12. Photo permission denied: %s', async (label, access, explanation) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  photos[access] = 'denied';
  await openApp({ as: await signUp('Priya') });
  await press('Add item');
  await press(label);

  await see(explanation);
  await press('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(photos.launches).toEqual([]);

  photos[access] = 'granted';
  await press(label);
  await seePhoto();
});

test('a parent publishes an item, edits it and deletes it', async () => {
  const priya = await signUp('Priya');
  await openApp({ as: priya });
  await press('Add item');
  await type('Title', 'Pram');
  await press('Publish');
  await see('Add at least one photo');

  await press('Add photo');
  await seePhoto();
  expect(photos.launches).toMatchObject([{ selectionLimit: 4 }]);
  expect(photos.resizes).toEqual([
    { maxWidth: 1600, maxHeight: 1600, format: 'jpeg', compress: 0.8 },
  ]);
  photos.inLibrary = 'cache/cut-out.png';
  await press('Add photo');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  // Android's JPEG would have its transparent parts black.
  expect(photos.resizes[1]).toMatchObject({ format: Platform.OS === 'ios' ? 'jpeg' : 'webp' });
  await press('Publish');
  await see('Priya (you)');
  expect(photos.files.size).toBe(0);

  await press('Edit');
  await type('Description', 'Folds flat.');
  await press('Save changes');
  await see('Changes saved');
  expect((await priya.api.listMyItems()).items).toMatchObject([
    { title: 'Pram', description: 'Folds flat.', status: 'available', district_code: 'LS6' },
  ]);

  await press('Delete');
  await see('Delete this item?');
  await press('Delete');
  await see('Item deleted');
  expect((await priya.api.listMyItems()).items).toEqual([]);
});

test('the draft and the shot survive the system killing the app for the camera', async () => {
  photos.killsAppForCamera = true;
  await openApp({ as: await signUp('Priya') });
  await press('Add item');
  await type('Title', 'Moses basket');
  await press('Take photo');
  await waitFor(() => expect(photos.pending).not.toBeNull());

  await openApp();
  await seePhoto();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Moses basket');
});

test('an offline draft keeps its photo in documents until its parent signs out', async () => {
  const priya = await signUp('Priya');
  await openApp({ as: priya });
  await press('Add item');
  await setConnected(false);
  await press('Add photo');
  await seePhoto();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await press('Save draft');
  await see('Draft saved in My items');

  await openApp({ path: '/profile' });
  await see('Not published yet');
  expect([...photos.files.keys()]).toEqual([
    expect.stringContaining(`documents/photos/${priya.id}/`),
  ]);
  expect(unsentWork()).toEqual(['1 draft']);

  await signOut();
  expect(photos.files.size).toBe(0);
});

test('a parent searches, filters, likes, shares, and views the photos', async () => {
  const title = `Scooter ${unique()}`;
  const { id } = await (await signUp('Priya', 'TR1')).listItem({ title });
  await openApp({ as: await signUp('Sam', 'AB10') });
  await type('Search', title);
  await see('No items match – try a wider distance.');
  await press('Filters');
  await press('All UK', 'radio');
  await press('Apply');

  await press(`Like ${title}`);
  await press('Liked', 'tab');
  await press(new RegExp(title), 'link');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  expect(Object.values(share.mock.calls[0]![0]).join(' ')).toMatch(
    new RegExp(`^${title}, free on Hand-Me-Down http.+/share/${id}$`),
  );
  await press('View photo 1 full screen');
  expect(await screen.findByLabelText(`${title}, photo 1`)).toBeOnTheScreen();
});
