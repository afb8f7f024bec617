import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { onLiveEvent } from '@/core';
import * as bubble from '@/features/chat/Bubble';
import { closeApp, openApp, press, see, setConnected, type } from './app';
import { device } from './device';
import { signUp, unique } from './parents';

test('a new parent signs up, finds a scooter, asks for it and is given it', async () => {
  const priya = await signUp('Priya');
  const word = unique();
  const item = await priya.listItem({ title: `Scooter ${word}` });

  await openApp();
  await press('Email sign-up / sign-in');
  await type('Display name', 'Sam');
  await type('Email', `sam-${word}@example.com`);
  await type('Password', 'purple wellies in puddles');
  await press('Create account');
  await type('Postcode district', 'ls6 1aa');
  await press('Continue');

  await type(/^Search/, word);
  await see(/^<1 mi/);
  await press(new RegExp(item.title), 'link');
  await press('Request');
  await type(/^Message to Priya/, 'My son would love this');
  expect(device.permissionPrompts).toBe(0);
  await press('Send request');
  await see('You requested this item');
  await see('My son would love this');
  expect(device.permissionPrompts).toBe(1);

  const [request] = (await priya.api.listItemRequests({ params: { id: item.id } })).items;
  await priya.api.chooseRequest({ params: { id: request!.id } });
  await priya.say(request!.conversation_id, 'Is Saturday any good?');
  await see('Priya chose you');
  await see('Reserved for you');
  await see('Is Saturday any good?');
  await priya.api.markGiven({ params: { id: item.id } });
  await see('Given to you');
  expect(device.notifications).toEqual([]);
});

test('an owner chooses between two parents, chats and marks the item given', async () => {
  const [priya, sam, cleo] = await Promise.all([signUp('Priya'), signUp('Sam'), signUp('Cleo')]);
  const item = await priya.listItem();
  await cleo.request(item.id, 'Yes please');
  await sam.request(item.id, 'We’re round the corner');

  await openApp({ as: priya });
  await press('Profile', 'tab');
  await press(/Red scooter.*2 parents have asked/);
  await press(/2 parents have asked/);
  await see('Yes please');
  await press('Chat with Sam');
  await screen.findByLabelText('Message');
  await press('Choose this parent');
  await see('You chose Sam');
  await type('Message', 'It’s yours');
  await press('Send');
  await screen.findByLabelText('Sent');

  await press('Mark given');
  await see(/1 other parent will be told/);
  await press('Mark given');
  await see('Given to Sam');
  const [chat] = (await cleo.api.listConversations()).items;
  expect(chat?.request.status).toBe('declined');
});

describe('in a chat', () => {
  const savedChats = (userId: string) => AsyncStorage.getItem(`user:${userId}:queries-1`);

  /** Only a parent whose socket is ready can be notified. */
  async function openAppLive(options: Parameters<typeof openApp>[0]) {
    let ready = false;
    const stop = onLiveEvent(({ type }) => (ready ||= type === 'ready'));
    await openApp(options);
    await waitFor(() => expect(ready).toBe(true)).finally(stop);
  }

  async function newChat() {
    const [priya, sam] = await Promise.all([signUp('Priya'), signUp('Sam')]);
    const item = await priya.listItem();
    const { conversation_id: id } = await sam.request(item.id, 'Hello');
    return { priya, sam, item, id, path: `/chat/${id}` };
  }

  test('a message written offline outlasts a cold start, then sends', async () => {
    const { priya, sam, path } = await newChat();
    await openApp({ as: sam, path });
    await see('Hello');
    await setConnected(false);
    await type('Message', 'See you then');
    await press('Send');
    await screen.findByLabelText('Waiting to send');
    await waitFor(async () => expect(await savedChats(sam.id)).toContain('last_message'));

    await openApp({ path });
    await see('Hello');
    await see('Offline – messages will send when you’re back');
    await screen.findByLabelText('Waiting to send');
    await setConnected(true);
    await waitFor(() => expect(screen.queryByLabelText('Waiting to send')).toBeNull());
    const [chat] = (await priya.api.listConversations()).items;
    expect(chat?.last_message.body).toBe('See you then');
  });

  test('the item’s card makes way while the keyboard leaves little room', async () => {
    const { sam, path } = await newChat();
    await openApp({ as: sam, path });
    await see('Requested');
    const keyboard = { endCoordinates: { height: Dimensions.get('window').height - 320 } };
    await act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
    expect(screen.queryByText('Requested')).toBeNull();
    await act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
    await see('Requested');
  });

  test('typing draws no message again', async () => {
    const { sam, path } = await newChat();
    const drawn = jest.spyOn(bubble, 'Bubble');
    await openApp({ as: sam, path });
    await see('Hello');
    expect(drawn).toHaveBeenCalled();
    drawn.mockClear();
    for (const text of ['S', 'Sa', 'Sat']) await type('Message', text);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sat');
    expect(drawn).not.toHaveBeenCalled();
    await closeApp();
    drawn.mockRestore();
  });

  test('a notification is shown by the system, and opens its chat from a cold start', async () => {
    const { priya, sam, id } = await newChat();
    device.permissionPrompts = 1;
    await openAppLive({ as: sam, path: '/messages' });
    await priya.say(id, 'Still want it?');
    await waitFor(() => expect(device.badge).toBe(1));
    await waitFor(() => expect(device.notifications).toHaveLength(1));
    expect(device.notifications[0]).toMatchObject({
      content: { title: 'Red scooter', body: 'New message from Priya' },
      trigger: Platform.OS === 'android' ? { channelId: device.channels[0] } : null,
    });

    await closeApp();
    device.tap(device.notifications[0]!);
    await openApp();
    await see('You requested this item');
    await waitFor(() => expect(device.notifications).toEqual([]));
    await press('Back');
    await screen.findByRole('tab', { name: 'Messages' });
  });

  test('without permission, the badge and the app’s own banner still tell', async () => {
    const { priya, sam, id } = await newChat();
    device.allowsNotifications = false;
    await openAppLive({ as: sam });
    await priya.say(id, 'Still want it?');
    await screen.findByRole('tab', { name: 'Messages, 1 unread' });
    await press(/New message from Priya/);
    await see('Still want it?');
    expect(device.notifications).toEqual([]);
  });
});
