import { screen } from '@testing-library/react-native';
import { openApp, press, see, setConnected, type } from './app';
import { device } from './device';
import { signUp } from './parents';

test('a link waits for sign-in, which an unreachable server only delays', async () => {
  const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
  const { conversation_id } = await sam.request((await priya.listItem()).id, 'Still going?');

  await openApp({ path: `/chat/${conversation_id}` });
  await press('Email sign-up / sign-in');
  await type('Email', ` ${priya.email.toUpperCase()} `);
  await press('Already have an account? Sign in');
  await see('Welcome back');
  await type('Password', priya.password);

  await setConnected(false);
  await press('Sign in');
  await see("Can't reach sign-in, retry");
  await setConnected(true);
  await press('Sign in');

  await see('Still going?');
  expect(device.keychain.size).toBe(1);
  expect(device.permissionPrompts).toBe(0);
});

test('a token that the keychain kept through an uninstall signs nobody in', async () => {
  device.keychain.set('session-token', (await signUp('Sam')).token);
  await openApp();
  await screen.findByRole('button', { name: 'Email sign-up / sign-in' });
  expect(device.keychain.size).toBe(0);
});
