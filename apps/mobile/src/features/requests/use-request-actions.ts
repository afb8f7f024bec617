import { canAct, Refusal, type HandOverState, type RequestAction } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api, failureMessage } from '@/core';
import { confirm, toastError, type MenuAction } from '@/ui';
import { refreshHandOver } from './queries';

interface Step extends Omit<MenuAction, 'onPress'> {
  /** Asked first, for a step that the other parent will be sorry to hear of. */
  question?: (other: string) => { title: string; message: string };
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

async function explain(failure: unknown): Promise<void> {
  if (!(failure instanceof Refusal && failure.code === 'request_limit')) {
    toastError(failureMessage(failure));
    return;
  }
  const { message } = failure;
  if (await confirm({ title: 'Too many requests', message, confirmLabel: 'See open requests' })) {
    router.push('/open-requests');
  }
}

export type RequestActions = Partial<Record<RequestAction, MenuAction & { busy: boolean }>>;

/** The steps that this parent may take now, each ready for a button or a menu. */
export function useRequestActions(id: string, state: HandOverState, other: string): RequestActions {
  const step = useMutation({
    mutationFn: (action: RequestAction) => api[`${action}Request`]({ params: { id } }),
    onError: (failure) => void explain(failure),
    onSettled: refreshHandOver,
  });

  async function take(action: RequestAction): Promise<void> {
    const { label: confirmLabel, destructive, question } = steps[action];
    if (question && !(await confirm({ ...question(other), confirmLabel, destructive }))) return;
    step.mutate(action);
  }

  const actions: RequestActions = {};
  for (const action of Object.keys(steps) as RequestAction[]) {
    if (!canAct(action, state)) continue;
    const { label, icon, destructive } = steps[action];
    const busy = step.isPending && step.variables === action;
    actions[action] = { label, icon, destructive, busy, onPress: () => void take(action) };
  }
  return actions;
}
