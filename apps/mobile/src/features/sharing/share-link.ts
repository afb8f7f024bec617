import { serverAddress } from '@/platform/server-address';
import { share } from '@/platform/share';
import { confirm, toast } from '@/ui';

/** Shares one of the server's public pages. Where the device refuses, it shows the link. */
export async function shareLink({ text, path }: { text: string; path: string }): Promise<void> {
  const url = serverAddress + path;
  try {
    if ((await share({ text, url })) === 'copied') toast('Link copied', { icon: 'link' });
  } catch {
    await confirm({
      title: 'Copy this link',
      message: url,
      confirmLabel: 'Done',
      cancelLabel: null,
    });
  }
}

export function shareItem({ id, title }: { id: string; title: string }): void {
  void shareLink({ text: `${title}, free on Hand-Me-Down`, path: `/share/${id}` });
}
