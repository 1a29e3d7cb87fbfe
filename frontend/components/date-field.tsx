// A date chosen from a calendar in a sheet.
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useI18n } from '@/src/i18n/i18n';
import { Calendar, type CalendarProps } from './calendar';
import { PickerField, type FieldProps } from './field';
import { Sheet } from './sheet';

export function DateField({ value, min, max, onChange, ...field }: FieldProps & CalendarProps): ReactElement {
  const { t, format } = useI18n();
  const [open, setOpen] = useState(false);
  const choose = (date: string): void => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerField
        {...field}
        icon={CalendarDays}
        value={value ? format.date(value) : undefined}
        placeholder={t('common.chooseDate')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={field.label} onClose={() => setOpen(false)}>
        <Calendar value={value} min={min} max={max} onChange={choose} />
      </Sheet>
    </>
  );
}
