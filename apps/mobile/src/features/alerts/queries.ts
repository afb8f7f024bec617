import type { Alert, Page } from '@hand-me-down/contract';
import { api, failureMessage, queryKeys, refetch, usePagedList, type PagedList } from '@/core';
import { confirm, toast, toastError } from '@/ui';
import { nameOf } from './labels';

export const ALERTS_PATH = '/saved-searches';

export function useAlerts(): PagedList<Page<Alert>> {
  return usePagedList(queryKeys.alerts, (_cursor, signal) => api.listAlerts({ signal }));
}

/** Asks first, and shows its own failure. */
export async function deleteAlert({ id, search }: Alert): Promise<void> {
  const confirmed = await confirm({
    title: 'Delete this alert?',
    message: `We’ll stop looking out for it: ${nameOf(search)}.`,
    confirmLabel: 'Delete alert',
    destructive: true,
  });
  if (!confirmed) return;
  try {
    await api.deleteAlert({ params: { id } });
    await refetch(queryKeys.alerts);
    toast('Alert deleted');
  } catch (failure) {
    toastError(failureMessage(failure));
  }
}
