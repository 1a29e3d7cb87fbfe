// The driver's balance, and the stages that money goes through.
import type { Earnings } from '@carpool/domain/contracts/earnings-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';

const STAGES = ['upcoming', 'due', 'paid'] as const;

export function BalanceCard({ earnings }: { earnings: Earnings }): ReactElement {
  const { t, format } = useI18n();
  const drawFigure = (name: 'balance' | (typeof STAGES)[number]): ReactElement => {
    const [label, amount] = [t(`wallet.earnings.${name}`), format.money(earnings[`${name}Cents`])];
    return (
      <View key={name} accessible role="group" aria-label={`${label}, ${amount}`} className="grow">
        <Text variant="small" tone="on-hero-muted">
          {label}
        </Text>
        <Text variant={name === 'balance' ? 'display' : 'strong'} tone="on-hero">
          {amount}
        </Text>
      </View>
    );
  };
  return (
    <View className="gap-3 rounded-3xl bg-hero p-5">
      {drawFigure('balance')}
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 rounded-2xl bg-black/20 p-3">{STAGES.map(drawFigure)}</View>
      <Text variant="small" tone="on-hero-muted">
        {t('wallet.earnings.rule')}
        {earnings.bookedCents > 0 && ` ${t('wallet.earnings.booked', { amount: format.money(earnings.bookedCents) })}`}
      </Text>
    </View>
  );
}
