import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useAfterwards, type Arrangement } from '@/features/pickups';
import { handOverState, useRequestActions } from '@/features/requests';
import type { MenuAction } from '@/ui';

const SHORT_SCREEN = 700;

interface ChatActions {
  /** The step that moves the hand-over on, for the button beside the item. */
  next: (MenuAction & { busy?: boolean }) | undefined;
  /** The rest, for the menu. */
  others: MenuAction[];
}

/** What this parent can do about a chat's request. */
export function useChatActions(arrangement: Arrangement, onMarkGiven: () => void): ChatActions {
  const { conversation, agreed, isDue } = arrangement;
  const { item, other, request, role, read_only } = conversation;
  const steps = useRequestActions(request, handOverState(conversation), other.display_name);
  const { allCollected } = useAfterwards(arrangement);
  const { height, fontScale } = useWindowDimensions();

  const allAtOnce = agreed ? allCollected : undefined;
  const markGiven: MenuAction | undefined = steps.unreserve && {
    label: allAtOnce ? 'Mark only this given' : 'Mark given',
    icon: 'gift-outline',
    onPress: onMarkGiven,
  };
  const everyone: MenuAction = {
    label: 'See everyone who asked',
    icon: 'people-outline',
    onPress: () => router.push(`/item/${item.id}/requests`),
  };

  // Giving makes way for "Was it collected?" and, on a small phone, for the pinned time.
  const isCrowded = isDue || (agreed !== null && height / fontScale < SHORT_SCREEN);
  const giving = isCrowded ? undefined : (allAtOnce ?? markGiven);
  const next = read_only ? undefined : (steps.choose ?? steps.reopen ?? giving);
  const others = [
    allCollected,
    markGiven,
    role === 'owner' && isViewable(item) ? everyone : undefined,
    steps.unreserve,
    steps.decline,
    steps.withdraw,
  ].filter((action): action is MenuAction => action !== undefined && action !== next);
  return { next, others };
}

export function isViewable({ status }: Arrangement['conversation']['item']): boolean {
  return status !== 'deleted' && status !== 'hidden';
}
