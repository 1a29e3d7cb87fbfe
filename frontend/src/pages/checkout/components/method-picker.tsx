// The choice between saved cards, the wallet and a new card.
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { CheckRow, RadioCard, RadioGroup } from '@/components/choice';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { WALLET, type PaymentMethod } from '@/src/hooks/use-payment-method';
import { useTerms } from '@/src/hooks/use-terms';
import { describeCard } from '@/src/i18n/card-text';
import { useI18n } from '@/src/i18n/i18n';
import { CardSheet } from '../../cards/components/card-sheet';

export function MethodPicker({ method, disabled }: { method: PaymentMethod; disabled: boolean }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const isSandbox = useTerms().data?.mode === 'sandbox';
  const [isAdding, setAdding] = useState(false);
  const [keep, setKeep] = useState(true);
  const optionOf = (id: string): { selected: boolean; disabled: boolean; onPress: () => void } => ({
    selected: method.chosenId === id,
    disabled,
    onPress: () => method.choose(id),
  });
  return (
    <View className="gap-2">
      <Text variant="strong" headingLevel={2} className="px-1 font-bold">
        {t('booking.checkout.payWith')}
      </Text>
      {method.isLoading ? (
        <Spinner />
      ) : (
        <RadioGroup label={t('booking.checkout.payWith')}>
          {method.cards.map((card) => {
            const { name, expiry } = describeCard(card, i18n);
            return (
              <RadioCard
                key={card.id}
                icon={CreditCard}
                tone="blue"
                label={name}
                hint={expiry}
                {...optionOf(card.id)}
              />
            );
          })}
          <RadioCard
            icon={Wallet}
            tone="purple"
            label={t('booking.checkout.wallet')}
            hint={isSandbox ? t('booking.checkout.testWallet') : undefined}
            {...optionOf(WALLET)}
          />
        </RadioGroup>
      )}
      <Button
        variant="dashed"
        icon={Plus}
        label={t('wallet.cards.add')}
        disabled={disabled}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <CardSheet
          submitLabel={t('wallet.cards.use')}
          onCard={(card) => method.addCard(card, keep)}
          onClose={() => setAdding(false)}
        >
          <CheckRow label={t('wallet.cards.keep')} value={keep} onChange={setKeep} />
        </CardSheet>
      )}
    </View>
  );
}
