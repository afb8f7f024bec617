import { Refusal } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { failureMessage } from '@/core';
import { confirm, toastError } from '@/ui';
import { refreshHandOver } from './queries';

type Step = () => Promise<unknown>;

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

/** Takes a step, explains any failure, and refreshes whatever the step may have changed. */
export function useHandOverStep(): { busy: boolean; run: (step: Step) => void } {
  const { isPending, mutate } = useMutation({
    mutationFn: (step: Step) => step(),
    // It stays busy until the screen shows the step as taken.
    onSuccess: refreshHandOver,
    onError(failure) {
      void explain(failure);
      void refreshHandOver();
    },
  });
  return { busy: isPending, run: mutate };
}
