import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'react-hot-toast';

import { refreshQueries } from '../api/queryClient';
import { describeError } from '../i18n/errorMessages';

/** A write without a form: its outcome is a toast, and the page's data is then fetched again. */
export function useAction<Result, Input = void>(
  sendWrite: (input: Input) => Promise<Result>,
  successMessage?: string,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => sendWrite(input),
    onSuccess: () => successMessage && toast.success(successMessage),
    onError: (error) => toast.error(describeError(error)),
    onSettled: refreshQueries,
  });
}
