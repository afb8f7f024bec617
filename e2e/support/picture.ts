import sharp from 'sharp';

/** A JPEG in the shape that `fileChooser.setFiles` takes. */
export async function picture({ width = 800, height = 600, colour = '#E8604C' } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: colour } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** Grain of a few pixels, which costs a JPEG about as many bytes as a busy photograph does. */
export async function busyPicture() {
  const noise = { type: 'gaussian', mean: 128, sigma: 25 } as const;
  const create = { width: 200, height: 150, channels: 3, background: '#888', noise } as const;
  const grain = await sharp({ create }).png().toBuffer();
  return { ...(await picture()), buffer: await sharp(grain).resize(800).jpeg().toBuffer() };
}
