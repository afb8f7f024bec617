import {
  canAct,
  type HandOverState,
  type ItemRequest,
  type RequestAction,
} from '@hand-me-down/contract';
import { api } from '@/core';
import { confirm, type MenuAction } from '@/ui';
import { choose } from './choose';
import { useHandOverStep } from './use-hand-over-step';

interface Step extends Omit<MenuAction, 'onPress'> {
  /** Asked first, for a step that the other parent will be sorry to hear of. */
  question?: (other: string) => { title: string; message: string; cancelLabel?: string };
}

const steps: Record<RequestAction, Step> = {
  choose: { label: 'Choose this parent', icon: 'checkmark-circle-outline' },
  reopen: { label: 'Ask again', icon: 'refresh' },
  unreserve: {
    label: 'Un-reserve',
    icon: 'arrow-undo-outline',
    question: (other) => ({
      title: 'Cancel the reservation?',
      message: `${other} will be told. Their request stays open, and the item is available again.`,
      cancelLabel: 'Keep it',
    }),
  },
  decline: {
    label: 'Decline',
    icon: 'close-circle-outline',
    destructive: true,
    question: (other) => ({
      title: 'Decline this request?',
      message: `${other} will be told, and can’t ask for this item again.`,
    }),
  },
  withdraw: {
    label: 'Withdraw request',
    icon: 'close-circle-outline',
    destructive: true,
    question: (other) => ({
      title: 'Withdraw your request?',
      message: `${other} will be told. You can ask again while the item is available.`,
    }),
  },
};

export type RequestActions = Partial<Record<RequestAction, MenuAction & { busy: boolean }>>;

/** The steps that this parent may take now, each ready for a button or a menu. */
export function useRequestActions(
  request: ItemRequest,
  state: HandOverState,
  other: string,
): RequestActions {
  const { busy, run } = useHandOverStep();
  const params = { id: request.id };

  async function take(action: RequestAction): Promise<void> {
    const { label: confirmLabel, destructive, question } = steps[action];
    if (question && !(await confirm({ ...question(other), confirmLabel, destructive }))) return;
    run(() => (action === 'choose' ? choose(request, other) : api[`${action}Request`]({ params })));
  }

  const actions: RequestActions = {};
  for (const action of Object.keys(steps) as RequestAction[]) {
    if (!canAct(action, state)) continue;
    const { label, icon, destructive } = steps[action];
    actions[action] = { label, icon, destructive, busy, onPress: () => void take(action) };
  }
  return actions;
}
