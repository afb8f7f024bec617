import { act, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { signOut } from '@/core';
import { openApp, press, see } from './app';
import { signUp } from './parents';
import { photos } from './photo-device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
const share = jest.mocked(shareAsync);

afterEach(() => {
  share.mockReset();
  photos.reset();
});

async function pressExport() {
  await openApp({ as: await signUp('Sam'), path: '/settings' });
  await press(/Export my data/);
}

test('the zip goes to the share sheet, and its copy goes at sign-out', async () => {
  let close = () => {};
  share.mockReturnValue(new Promise((resolve) => (close = resolve)));
  await pressExport();

  await waitFor(() => expect(share).toHaveBeenCalled());
  const [uri, options] = share.mock.calls[0]!;
  expect(options).toEqual({ mimeType: 'application/zip' });
  expect(String.fromCharCode(...photos.files.get(uri)!)).toMatch(/^PK[^]*profile\.json/);

  await act(async () => close());
  expect(photos.files.size).toBe(1);
  await act(signOut);
  expect(photos.files.size).toBe(0);
});

test('a share sheet that fails says so, and leaves no copy', async () => {
  share.mockRejectedValue(new Error('Another share is in progress'));
  await pressExport();
  await see('Something went wrong. Please try again.');
  expect(share).toHaveBeenCalledTimes(1);
  expect(photos.files.size).toBe(0);
});

test('a copy left by an app that was killed mid-share goes at the next start', async () => {
  share.mockReturnValue(new Promise(() => undefined));
  await pressExport();
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(photos.files.size).toBe(1);

  await openApp();
  await waitFor(() => expect(photos.files.size).toBe(0));
});
