import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { closeApp, openApp, press, see, type } from './app';
import { signUp, unique } from './parents';

test('a parent who finds nothing sets an alert, asks for it, and is offered one', async () => {
  const title = `sledge ${unique()}`;
  const [priya, sam] = [await signUp('Priya', 'PL1'), await signUp('Sam', 'PL1')];
  await openApp({ as: sam });
  await type('Search', title);
  await press('Tell me when one is listed');
  await press('3–4 years', 'checkbox');
  await press('Grows with your child', 'switch');
  await press('Save alert');
  await see('Alert saved');

  await press('Ask parents nearby');
  expect(await screen.findByLabelText('What do you need?')).toHaveDisplayValue(title);
  await press('Post');
  await see(/we’ll tell you when one is listed within/);

  const [post] = (await sam.api.listMyWanted()).items;
  const item = await priya.listItem({ title });
  await priya.api.offerItem({ params: { id: post!.id, item_id: item.id } });
  await see('Offered to you');

  const [alert] = (await sam.api.listAlerts()).items;
  expect(alert).toMatchObject({ grows: true, search: { age_from: 36, age_to: 48 } });

  // On a phone that has not seen them, a link to one alert waits for the list.
  await closeApp();
  await AsyncStorage.clear();
  await openApp({ as: sam, path: `/saved-searches/${alert!.id}` });
  expect(await screen.findByRole('heading', { name: `“${title}”` })).toBeOnTheScreen();
});
