import sharp from 'sharp';

/** A JPEG in the shape that `fileChooser.setFiles` takes. */
export async function picture({ width = 800, height = 600, colour = '#E8604C' } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: colour } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}
