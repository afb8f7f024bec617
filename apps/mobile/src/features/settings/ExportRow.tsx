import { endpoints } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { api } from '@/core';
import { saveFile } from '@/platform/save-file';
import { ListRow, Spinner } from '@/ui';
import { useAction } from './use-action';

async function exportMyData(): Promise<void> {
  const answer = await api.exportMe();
  await saveFile({
    name: 'hand-me-down.zip',
    type: endpoints.exportMe.produces,
    bytes: new Uint8Array(await answer.arrayBuffer()),
  });
}

export function ExportRow(): ReactElement {
  const { mutate, isPending } = useAction(exportMyData);
  return (
    <ListRow
      title="Export my data"
      subtitle={isPending ? 'Gathering it up…' : 'Your details, chats and photos in a zip file'}
      icon="download-outline"
      trailing={isPending && <Spinner />}
      onPress={() => !isPending && mutate()}
    />
  );
}
