// An amount typed as people write it: `20,50`, `20.5`, `$20.50`.
import { parseCents } from '@carpool/domain/utils/money';
import { useState, type ReactElement } from 'react';
import { useI18n } from '@/src/i18n/i18n';
import type { FieldProps } from './field';
import { Input } from './input';

interface MoneyInputProps extends FieldProps {
  /** NaN while the text is no amount. */
  cents: number;
  /** What an empty box stands for. */
  blankCents?: number;
  placeholder?: string;
  inputClassName?: string;
  onChange: (cents: number) => void;
}

export function MoneyInput({ cents, blankCents = NaN, error, onChange, ...input }: MoneyInputProps): ReactElement {
  const { t, format } = useI18n();
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  const read = (text: string): number => (text.trim() === '' ? blankCents : (parseCents(text) ?? NaN));
  // The typing stays as it is until the box is left or the amount is set from outside.
  const keepsTyping = typed !== undefined && Object.is(read(typed), cents) && (focused || Number.isNaN(cents));
  const text = keepsTyping ? typed : Number.isFinite(cents) ? format.money(cents) : '';
  const fault = Number.isNaN(cents) ? t('search.notAnAmount', { example: format.money(2050) }) : error;
  return (
    <Input
      {...input}
      inputMode="decimal"
      selectTextOnFocus
      maxLength={16}
      value={text}
      // "2" on the way to "25" is no mistake yet.
      error={focused ? undefined : fault}
      onFocus={() => {
        setTyped(text);
        setFocused(true);
      }}
      onBlur={() => setFocused(false)}
      onChangeText={(next) => {
        setTyped(next);
        onChange(read(next));
      }}
    />
  );
}
