// A form's main button, under the reason its last submit failed.
import type { ReactElement } from 'react';
import { Button } from './button';
import { FailureNotice } from './notice';

interface SubmitButtonProps {
  label: string;
  form: { submit: () => void; isSubmitting: boolean; failure?: string };
}

export function SubmitButton({ label, form }: SubmitButtonProps): ReactElement {
  return (
    <>
      <FailureNotice message={form.failure} />
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
