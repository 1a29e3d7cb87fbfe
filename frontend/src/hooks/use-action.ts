// A write to the server. Unless `onError` is given, a failure's reason appears as a toast.
import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { showError } from '@/components/toast';

export type Action<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

export function useAction<Result, Input = void>(
  run: (input: Input) => Promise<Result>,
  options?: UseMutationOptions<Result, Error, Input>,
): Action<Input, Result> {
  return useMutation({ mutationFn: (input) => run(input), onError: showError, ...options });
}
