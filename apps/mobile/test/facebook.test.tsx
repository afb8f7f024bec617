import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { api, useSession } from '@/core';
import type { Visit } from '../../server/test/facebook';
import { openBrowser } from '../../server/test/facebook-browser';
import { closeApp, openApp, press, see, type } from './app';
import { device } from './device';
import { signUp } from './parents';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const exchange = jest.spyOn(api, 'signInWithFacebook');
beforeEach(() => exchange.mockClear());

const inRouter = (link: string) => link.replace('handmedown:/', '');
const deliver = (link: string) => act(() => router.navigate(inRouter(link)));

/** Goes through the real server and the Facebook stand-in, and gives the link back to the app. */
async function continueWithFacebook(result: 'success' | 'dismiss', trouble: Partial<Visit> = {}) {
  const visit = JSON.stringify({
    id: String(process.hrtime.bigint()),
    name: 'Sam Lee',
    ...trouble,
  });
  const link = new Promise<string>((resolve) => {
    jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (startUrl) => {
      const browser = openBrowser(process.env.EXPO_PUBLIC_API_URL!);
      const dialog = (await browser.visit(startUrl)).next;
      const callback = (await browser.visit(`${dialog}&visit=${encodeURIComponent(visit)}`)).next;
      const url = await browser.toApp(callback);
      resolve(url);
      return { type: result, ...(result === 'success' && { url }) } as never;
    });
  });
  await press('Continue with Facebook');
  const [returnUrl] = (await link).split('?');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(expect.any(String), returnUrl);
  return link;
}

test('11. Facebook sign-in leads to Location setup, with the Facebook name', async () => {
  await openApp();
  await continueWithFacebook('success');
  await screen.findByDisplayValue('Sam Lee');
  await type('Display name', 'Sam');
  await type('Postcode district', 'LS6');
  await press('Continue');
  await screen.findByRole('tab', { name: 'Browse' });
  expect(useSession.getState().profile).toMatchObject({
    display_name: 'Sam',
    district_code: 'LS6',
  });
  expect([...device.keychain.keys()]).toEqual(['session-token']);
});

test.each(['success', 'dismiss'] as const)(
  'the link also reaches the router while the browser reports %s, and is used once',
  async (result) => {
    await openApp();
    await deliver(await continueWithFacebook(result));
    await screen.findByRole('button', { name: 'Continue' });
    expect(screen.queryByText('Signing you in…')).toBeNull();
    expect(exchange).toHaveBeenCalledTimes(1);
  },
);

test('it finishes after the system has ended the app', async () => {
  await openApp();
  const link = await continueWithFacebook('dismiss');
  await closeApp();
  await openApp({ path: inRouter(link) });
  await screen.findByDisplayValue('Sam Lee');
});

test('a link with another state signs nobody in, and spoils nothing', async () => {
  await openApp();
  const link = await continueWithFacebook('dismiss');
  await deliver(link.replace('state=', 'state=0'));
  await screen.findByRole('button', { name: 'Continue with Facebook' });
  expect(exchange).not.toHaveBeenCalled();
  await deliver(link);
  await screen.findByDisplayValue('Sam Lee');
});

test('throttling is explained on Welcome', async () => {
  await openApp();
  await continueWithFacebook('success', { fails: { at: 'me', with: 4 } });
  await see(/Facebook is busy/);
});

test('with Facebook and a hand-over, a parent can host a meet-up and put it in the calendar', async () => {
  await openApp();
  await continueWithFacebook('success');
  await type('Postcode district', 'LS6');
  await press('Continue');
  await press('Meet-ups', 'tab');
  const priya = await signUp('Priya');
  const params = { id: (await priya.listItem()).id };
  await priya.api.markGiven({
    params,
    body: { request_id: (await api.requestItem({ params })).id },
  });

  await press('Host a meet-up');
  await type('Title', 'Swap morning');
  await type('Public venue', 'Headingley Library');
  await press('Post meet-up');
  await press(/Add to calendar/);
  await waitFor(() =>
    expect(device.calendarForms).toMatchObject([
      { title: 'Swap morning', location: 'Headingley Library, LS6 Leeds' },
    ]),
  );
});
