// A form page that goes back once it is saved, and asks first if it is left with unsaved typing.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDiscardGuard } from './use-discard-guard';
import type { SchemaForm } from './use-schema-form';

export function useLeaveOnSave<Input extends FieldValues, Output>(form: SchemaForm<Input, Output>): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = form.formState;
  useDiscardGuard(isDirty && !isSubmitSuccessful);
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);
}
