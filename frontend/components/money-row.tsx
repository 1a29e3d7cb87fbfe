// One line of a price breakdown.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/src/i18n/i18n';
import { Text } from './text';

interface MoneyRowProps {
  label: string;
  cents: number;
  /** A saving is green, with a minus sign before its (positive) amount. */
  variant?: 'line' | 'saving' | 'total';
}

export function MoneyRow({ label, cents, variant = 'line' }: MoneyRowProps): ReactElement {
  const { format } = useI18n();
  const amount = format.money(variant === 'saving' ? -cents : cents);
  const isTotal = variant === 'total';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${amount}`}
      className="flex-row items-center justify-between gap-4"
    >
      <Text variant={isTotal ? 'strong' : 'body'} tone={isTotal ? 'ink' : 'muted'} className="flex-1">
        {label}
      </Text>
      <Text variant={isTotal ? 'price' : 'body'} tone={variant === 'line' ? 'ink' : 'green'}>
        {amount}
      </Text>
    </View>
  );
}
