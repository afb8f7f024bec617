import { limits, type Picture } from '@hand-me-down/contract';

/** Only Safari reads HEIC, and the decoder is 3 MB, so it is fetched when a file needs it. */
async function decode(blob: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(blob);
  } catch (failure) {
    if ((await blob.slice(4, 8).text()) !== 'ftyp') throw failure;
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob, type: 'bitmap' });
  }
}

/** Drawn here because the manipulator's web build turns a picture's transparent parts black. */
export async function resizePhoto(uri: string): Promise<Picture> {
  const picture = await decode(await (await fetch(uri)).blob());
  URL.revokeObjectURL(uri);
  const scale = Math.min(1, limits.photoEdge / Math.max(picture.width, picture.height));
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: limits.photoQuality });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), type: jpeg.type };
}
