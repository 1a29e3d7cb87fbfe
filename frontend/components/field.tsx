// What every form control shares: a label above, an outlined box, and a hint or an error below.
import { cva } from 'class-variance-authority';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/src/utils/class-names';
import { Icon, type LucideIcon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export const boxClasses = cva('min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border bg-card px-3.5', {
  variants: {
    state: {
      rest: 'border-edge',
      focused: 'border-2 border-primary px-[13px]',
      invalid: 'border-2 border-red px-[13px]',
    },
  },
});

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="small" tone="red">
      {message}
    </Text>
  );
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={cx('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  icon: LucideIcon;
  value?: string;
  placeholder: string;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({ icon, value, placeholder, onPress, ...field }: PickerFieldProps): ReactElement {
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}, ${value ?? placeholder}`}
        className={cx(boxClasses({ state: field.error ? 'invalid' : 'rest' }))}
        onPress={onPress}
      >
        <Icon icon={icon} />
        <Text tone={value ? 'ink' : 'muted'} className="flex-1 py-2">
          {value ?? placeholder}
        </Text>
      </Tappable>
    </Field>
  );
}
