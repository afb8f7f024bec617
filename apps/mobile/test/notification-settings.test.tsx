import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, press } from './app';
import { device } from './device';
import { signUp } from './parents';

test('turning notifications on asks the phone', async () => {
  await openApp({ as: await signUp('Sam'), path: '/settings/notifications' });
  await press('Turn on');
  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  expect(device.permissionPrompts).toBe(1);
});

test('after a refusal, the way on is through the phone’s Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  device.allowsNotifications = false;
  await openApp({ as: await signUp('Sam'), path: '/settings/notifications' });
  await press('Turn on');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
