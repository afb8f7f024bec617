import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Context } from '../../context';
import type { RawAnswer } from '../../http/handlers';
import { allContent } from './content';

/** JSON for each kind of record, and the photos, which are read one at a time as the zip is sent. */
export async function exportAccount(ctx: Context, userId: string): Promise<RawAnswer> {
  const zip = new ZipFile();
  const body = zip.outputStream.pipe(new PassThrough());
  zip.on('error', (failure: Error) => body.destroy(failure));

  for (const kind of allContent) {
    const { records, photoPaths = [] } = await kind.export(ctx.db, userId);
    for (const [name, value] of Object.entries(records)) {
      zip.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), `${name}.json`);
    }
    for (const path of photoPaths) {
      zip.addReadStreamLazy(`photos/${path}`, { compress: false }, (provide) => {
        ctx.media.get(path).then(
          (bytes) => provide(null, Readable.from(bytes)),
          (failure: unknown) => zip.emit('error', failure),
        );
      });
    }
  }
  zip.end();
  return { headers: { 'content-disposition': 'attachment; filename="hand-me-down.zip"' }, body };
}
