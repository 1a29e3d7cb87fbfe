// A labelled text input, alone or bound to a form.
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColours } from '@/src/hooks/use-colours';
import { cx } from '@/src/utils/class-names';
import { boxClasses, Field, type FieldProps } from './field';
import { Icon, type LucideIcon } from './icon';

interface InputProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  /** Stands at the end of the box: a unit, a button. */
  trailing?: ReactNode;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  trailing,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <View className={cx(boxClasses({ state: error ? 'invalid' : focused ? 'focused' : 'rest' }))}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colours.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={cx(
            'min-h-12 min-w-0 flex-1 text-[1rem] text-ink web:outline-none',
            props.multiline && 'min-h-24 py-3',
            inputClassName,
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FormInputProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormInputProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
