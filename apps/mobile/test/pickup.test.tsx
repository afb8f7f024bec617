import { fromUkClock } from '@hand-me-down/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addToCalendar, tomorrowMorning } from '@/features/calendar';
import { openApp, press, see } from './app';
import { device } from './device';
import { signUp } from './parents';
import { photos } from './photo-device';

async function newChat() {
  const [priya, sam] = [await signUp('Priya'), await signUp('Sam')];
  const { conversation_id: id } = await sam.request((await priya.listItem()).id);
  return { priya, sam, params: { id }, path: `/chat/${id}` };
}

const runsSystem = (version: string) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

afterEach(() => {
  jest.restoreAllMocks();
  photos.reset();
});

test('an agreed pickup opens the system’s event form, with no permission asked', async () => {
  runsSystem('18.2');
  const { priya, sam, params, path } = await newChat();
  await openApp({ as: sam, path });
  await press('Arrange a pickup');
  await press('16:00', 'radio');
  await press(/^Propose .*16:00/);
  await see('Collection · waiting for Priya');

  const { proposed } = await priya.api.getHandOver({ params });
  await priya.api.acceptPickup({ params, body: { id: proposed!.id } });
  await see('Reserved for you');
  await press('Add to calendar');
  await waitFor(() => expect(device.calendarForms).toHaveLength(1));
  expect(device.calendarForms[0]).toMatchObject({
    title: 'Collection: Red scooter from Priya',
    startDate: fromUkClock({ ...tomorrowMorning(), time: '16:00' }),
    timeZone: 'Europe/London',
  });
  expect(device.calendarPrompts).toBe(0);
});

test('only iOS 16 asks for the calendar, and a refusal is explained', async () => {
  await openApp({ as: await signUp('Sam'), path: '/messages' });
  runsSystem('16.7');
  device.allowsCalendar = false;
  void addToCalendar({ id: '1', title: 'Swap', start: new Date(), end: new Date(), notes: '' });
  if (Platform.OS === 'ios') await press('Not now');
  await waitFor(() => expect(device.calendarForms).toHaveLength(Platform.OS === 'ios' ? 0 : 1));
  expect(device.calendarPrompts).toBe(Platform.OS === 'ios' ? 1 : 0);
});

test('a chat photo leaves no copy on the sender’s disk or the reader’s', async () => {
  const { priya, sam, params, path } = await newChat();
  await openApp({ as: sam, path });
  await press('Add photo');
  await press(/Take photo/);
  await screen.findByLabelText('Sent');
  expect((await priya.api.getConversation({ params })).last_message.kind).toBe('photo');
  await waitFor(() => expect([...photos.files.keys()]).toEqual([]));

  await openApp({ as: priya, path });
  await waitFor(() => expect(JSON.stringify(screen.toJSON())).toContain('data:image/jpeg'));
  await press('Photo');
  expect(await screen.findByLabelText('Photo from the chat')).toHaveProp('cachePolicy', 'none');
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(disk)).not.toContain('data:image');
});
