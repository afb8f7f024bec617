import type { Item } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { blankDraft, useDrafts } from '@/features/drafts';
import { cachedItem } from '@/features/items';
import { offerNotifications } from '@/features/notifications';
import { cachedPost } from '@/features/wanted';
import { newId } from '@/platform/ids';
import { dismissToast, toast } from '@/ui';
import { answering } from './answering';
import { EditorScreen } from './EditorScreen';

const PUBLISHED = 'published';

function showPublished(item: Item): void {
  router.replace(`/item/${item.id}?published=1`);
  toast('Published for parents nearby', { id: PUBLISHED });
  offerNotifications();
}

export function GiveScreen(): ReactElement {
  const params = useLocalSearchParams<{ draft?: string; after?: string; for?: string }>();
  const { draft: linked, after = '', for: postId = '' } = params;
  const storedId = (id: string | undefined): string | undefined =>
    useDrafts.getState().drafts.find((draft) => draft.id === id && !draft.published)?.id;
  // A link to a draft that has gone starts afresh, because an item's id is never reused.
  const [start] = useState(() =>
    answering(cachedPost(postId), blankDraft(storedId(linked) ?? newId(), cachedItem(after))),
  );
  const stored = useDrafts(({ drafts }) => drafts.some(({ id }) => id === start.id));

  // After "Add another", it would lie over the photo buttons.
  useEffect(() => dismissToast(PUBLISHED), []);

  // With the draft in the address, a browser that reloads comes back to it.
  useEffect(() => {
    if (stored && linked !== start.id) router.setParams({ draft: start.id });
  }, [stored, linked, start]);

  return <EditorScreen start={start} onSaved={showPublished} />;
}
