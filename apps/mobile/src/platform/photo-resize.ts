import { limits } from '@hand-me-down/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** An upright JPEG within the size limit, never enlarged. Re-encoding also drops its GPS tags. */
export async function resizePhoto(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const bounds = { maxWidth: limits.photoEdge, maxHeight: limits.photoEdge };
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: limits.photoQuality });
  image.release();
  context.release();

  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
