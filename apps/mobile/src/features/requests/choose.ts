import { canAct, type ItemRequest } from '@hand-me-down/contract';
import { api } from '@/core';
import { showMenu } from '@/ui';

/** Undefined if the owner thinks better of choosing at all. */
function askAboutOthers(name: string, titles: string[]): Promise<boolean | undefined> {
  return new Promise((resolve) => {
    showMenu({
      title: 'Reserve more than one?',
      message: `${name} also asked for ${titles.join(', ')}.`,
      actions: [
        {
          label: titles.length === 1 ? 'Reserve both' : `Reserve all ${titles.length + 1}`,
          icon: 'checkmark-done-outline',
          onPress: () => resolve(true),
        },
        { label: 'Only this item', icon: 'checkmark-outline', onPress: () => resolve(false) },
      ],
      onDismiss: () => resolve(undefined),
    });
  });
}

/** Reserves the item, first offering to reserve whatever else this parent has asked for. */
export async function choose({ id, conversation_id }: ItemRequest, name: string): Promise<void> {
  const { linked } = await api.getHandOver({ params: { id: conversation_id } });
  const titles = linked
    .filter(({ request, item }) =>
      canAct('choose', { role: 'owner', request: request.status, item: item.status }),
    )
    .map(({ item }) => item.title);
  const with_linked = titles.length > 0 && (await askAboutOthers(name, titles));
  if (with_linked !== undefined) await api.chooseRequest({ params: { id }, body: { with_linked } });
}
