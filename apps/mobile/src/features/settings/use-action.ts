import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { failureMessage } from '@/core';
import { toastError } from '@/ui';

/** A change made with one tap, which has no form to show its failure in. */
export function useAction<Input = void>(
  run: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  return useMutation({
    mutationFn: run,
    onError: (failure) => toastError(failureMessage(failure)),
  });
}
