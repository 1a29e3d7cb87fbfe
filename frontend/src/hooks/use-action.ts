// A write to the server. Unless `onError` is given, a failure's reason appears as a toast.
import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { confirm, type Question } from '@/components/confirm-dialog';
import { showError } from '@/components/toast';

export type Action<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

export interface ConfirmedAction<Input = void> {
  start: (input: Input) => void;
  isPending: boolean;
}

export function useAction<Result, Input = void>(
  run: (input: Input) => Promise<Result>,
  options?: UseMutationOptions<Result, Error, Input>,
): Action<Input, Result> {
  return useMutation({ mutationFn: (input) => run(input), onError: showError, ...options });
}

/** An action that asks first. It is pending only once the answer is yes. */
export function useConfirmedAction<Input = void>(
  run: (input: Input) => Promise<unknown>,
  ask: (input: Input) => Question,
): ConfirmedAction<Input> {
  const { mutate, isPending } = useAction(run);
  return { start: (input) => void confirm(ask(input)).then((agreed) => agreed && mutate(input)), isPending };
}
