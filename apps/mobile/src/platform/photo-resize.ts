import { limits, type Picture } from '@hand-me-down/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

/** In a JPEG, Android turns transparent parts black. WebP keeps them for the server to whiten. */
function formatFor(uri: string): SaveFormat {
  const mayBeTransparent = /\.(png|webp|gif)$/i.test(uri);
  return Platform.OS === 'android' && mayBeTransparent ? SaveFormat.WEBP : SaveFormat.JPEG;
}

/** Upright and within the size limit, never enlarged. Re-encoding also drops its GPS tags. */
export async function resizePhoto(uri: string): Promise<Picture> {
  const bounds = { maxWidth: limits.photoEdge, maxHeight: limits.photoEdge };
  const format = formatFor(uri);
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: limits.photoQuality });
  image.release();
  context.release();

  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, type: `image/${format}` };
}
