import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileToSave {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');

/** For start-up and sign-out. */
export function discardOutgoingFiles(): void {
  const folder = outgoing();
  if (folder.exists) folder.delete();
}

/** Hands a file to the share sheet. It stays a while, since Android apps read it after that closes. */
export async function saveFile({ name, type, bytes }: FileToSave): Promise<void> {
  const folder = outgoing();
  const file = new File(folder, name);
  try {
    folder.create({ idempotent: true });
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType: type });
  } catch (failure) {
    discardOutgoingFiles();
    throw failure;
  }
}
