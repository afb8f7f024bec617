import { screen } from '@testing-library/react-native';
import { openApp, press, see } from './app';
import { signUp } from './parents';
import { photos } from './photo-device';

afterEach(photos.reset);

test('a profile photo can be chosen after a change of mind and a refused camera', async () => {
  const sam = await signUp('Sam');
  photos.cameraAccess = 'denied';
  await openApp({ as: sam, path: '/settings' });

  await press('Add a photo');
  await press('Close');
  await press('Add a photo');
  await press(/Take photo/);
  await see('Camera access is off');
  await press('Not now');
  expect(photos.launches).toEqual([]);

  await press('Add a photo');
  await press(/Choose from library/);
  await screen.findByRole('button', { name: 'Change photo' });
  expect(photos.launches).toMatchObject([{ allowsMultipleSelection: false, selectionLimit: 1 }]);
  expect((await sam.api.getMe()).avatar_path).toEqual(expect.any(String));
});
