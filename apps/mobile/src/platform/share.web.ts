import type { SharedLink } from './share';

export async function share({ text, url }: SharedLink): Promise<'offered' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  try {
    await navigator.share({ text, url });
  } catch (failure) {
    const dismissed = failure instanceof DOMException && failure.name === 'AbortError';
    if (!dismissed) throw failure;
  }
  return 'offered';
}
