import { hash } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { limits, Refusal } from '@hand-me-down/contract';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

export interface ProcessedPicture {
  /** Of the bytes as uploaded, to recognise a repeat. */
  digest: Buffer;
  full: Buffer;
  thumbnail: Buffer;
}

const FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_QUALITY = 70;

/** Decoding leaves a core and some of Node's four worker threads free for other calls. */
const decoding = pLimit(availableParallelism() > 2 ? 2 : 1);

/** Uploads wait for the decoder in memory, so only this much may wait. */
const MAX_WAITING_BYTES = 256 * 1024 * 1024;
let waitingBytes = 0;

// Every upload is different, so libvips' cache would only hold memory.
sharp.cache(false);

/** Keeps uploads away from every other parser in libvips, for the whole process. */
export function allowOnlyPhotoDecoders(): void {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((name) => `VipsForeignLoad${name}Buffer`),
  });
}

const unusable = (message: string): Refusal => new Refusal('unusable_picture', message);

/** Reads only the header, so a small file that claims to be vast costs no memory. */
async function checkHeader(bytes: Uint8Array): Promise<void> {
  const header =
    bytes.length > 0 &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => undefined));
  if (!header || !FORMATS.includes(header.format)) {
    throw unusable('That file isn’t a JPEG, PNG or WebP picture');
  }
  if (header.width * header.height > limits.photoPixels) {
    throw new Refusal(
      'too_large',
      `A photo can have at most ${limits.photoPixels / 1e6} megapixels`,
    );
  }
}

function within(image: Sharp, edge: number): Sharp {
  return image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

async function reencode(bytes: Uint8Array): Promise<ProcessedPicture> {
  const full = await within(sharp(bytes, { failOn: 'error', autoOrient: true }), limits.photoEdge)
    .flatten({ background: '#fff' })
    .jpeg({ quality: limits.photoQuality * 100 })
    .toBuffer()
    .catch(() => {
      throw unusable('That picture is damaged or incomplete');
    });
  const thumbnail = await within(sharp(full), limits.thumbnailEdge)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
  return { digest: hash('sha256', bytes, 'buffer'), full, thumbnail };
}

/** Upright, limited in size, and re-encoded without metadata, where phones leave a GPS position. */
export async function processPicture(bytes: Uint8Array): Promise<ProcessedPicture> {
  if (waitingBytes + bytes.length > MAX_WAITING_BYTES) {
    throw Refusal.retryLater(
      'unavailable',
      'We’re busy with other photos. Try again in a moment.',
      5,
    );
  }
  waitingBytes += bytes.length;
  try {
    await checkHeader(bytes);
    return await decoding(reencode, bytes);
  } finally {
    waitingBytes -= bytes.length;
  }
}
