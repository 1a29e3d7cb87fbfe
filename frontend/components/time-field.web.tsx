// A time of day typed or picked in the browser's own input.
import type { ReactElement } from 'react';
import { cx } from '@/src/utils/class-names';
import { boxClasses, Field } from './field';
import type { TimeFieldProps } from './time-field';

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  return (
    <Field {...field}>
      <input
        type="time"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value ?? ''}
        className={cx(
          boxClasses({ state: field.error ? 'invalid' : 'rest' }),
          'w-full min-w-0 text-ink outline-primary',
        )}
        onChange={(event) => onChange(event.target.value)}
      />
    </Field>
  );
}
