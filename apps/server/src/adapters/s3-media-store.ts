import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { Settings } from '../settings';
import type { MediaStore } from './media-store';

/** Well inside the time that a transaction may sit idle, since an upload waits in one. */
const TIMEOUT_MS = 15_000;

/** Any S3-compatible bucket. It stays private: every picture is served through `/media`. */
export function s3MediaStore(settings: Settings): MediaStore {
  const {
    S3_BUCKET: Bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID = '',
    S3_SECRET_ACCESS_KEY = '',
  } = settings;
  const client = new S3Client({
    endpoint,
    region: settings.S3_REGION,
    forcePathStyle: endpoint !== undefined,
    // Given outright, so that the SDK never goes looking for others.
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    // Many S3-compatible stores refuse the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const inTime = (): { abortSignal: AbortSignal } => ({
    abortSignal: AbortSignal.timeout(TIMEOUT_MS),
  });

  return {
    async put(Key, Body) {
      await client.send(
        new PutObjectCommand({ Bucket, Key, Body, ContentType: 'image/jpeg' }),
        inTime(),
      );
    },
    async get(Key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }), inTime());
      if (!Body) throw new Error(`${Key} has no content`);
      return Buffer.from(await Body.transformToByteArray());
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }), inTime());
    },
  };
}
