import type * as Phone from './save-file';

/** Safari reads the file only after the parent has agreed to the download. */
const KEEP_MS = 60_000;

/** A download leaves nothing of ours on disk. */
export const discardOutgoingFiles: typeof Phone.discardOutgoingFiles = () => undefined;

export const saveFile: typeof Phone.saveFile = ({ name, type, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
  return Promise.resolve();
};
