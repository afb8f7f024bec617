import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileToSave {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');

/** Also for start-up, since the system may kill the app while the share sheet is open. */
export function discardOutgoingFiles(): void {
  const folder = outgoing();
  if (folder.exists) folder.delete();
}

/** Hands a file to the share sheet, and keeps no copy once that has closed. */
export async function saveFile({ name, type, bytes }: FileToSave): Promise<void> {
  const folder = outgoing();
  const file = new File(folder, name);
  try {
    folder.create({ idempotent: true });
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType: type });
  } finally {
    discardOutgoingFiles();
  }
}
