// A form checked by a contract's own schema, whose submit puts the server's reasons beside the fields.
import { describeIssue } from '@carpool/domain/utils/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useI18n } from '../i18n/i18n';
import { ApiError, describeError } from '../utils/api-error';

export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> & {
  submit: () => void;
  isSubmitting: boolean;
  /** Why the last submit failed, when that belongs to no field. */
  failure: string | undefined;
};

export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  save: (values: Output) => Promise<unknown> | void,
): SchemaForm<Input, Output> {
  const { language } = useI18n();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue)[language] }),
  });
  const { isSubmitting, errors } = form.formState;

  const showFailure = (error: unknown): void => {
    const faults = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, message] of faults) form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    if (faults.length === 0) form.setError('root', { message: describeError(error) });
  };

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      showFailure(error);
    }
  });

  return { ...form, submit: () => void (isSubmitting || submit()), isSubmitting, failure: errors.root?.message };
}
