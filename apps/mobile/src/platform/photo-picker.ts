import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const options: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function urisOf(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map(({ uri }) => uri) ?? [];
}

/** Read afresh each time, so a change made in Settings counts at once. */
export async function mayUse(source: PhotoSource): Promise<boolean> {
  if (source === 'camera') return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  // The system's picker needs no permission, so none is asked for. An outright refusal still stands.
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
  return status !== ImagePicker.PermissionStatus.DENIED;
}

/** The chosen pictures' addresses. A browser ignores `limit`. */
export async function launchPicker(source: PhotoSource, limit: number): Promise<string[]> {
  if (source === 'camera') return urisOf(await ImagePicker.launchCameraAsync(options));
  return urisOf(
    await ImagePicker.launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: limit > 1,
      orderedSelection: true,
      selectionLimit: limit,
    }),
  );
}

/** What the picker returned after Android had killed the app to make room for it. */
export async function interruptedPick(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}
