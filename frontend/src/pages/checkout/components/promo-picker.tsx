// The booking's one promo: swap it, type a code, or use none.
import type { Quote } from '@carpool/domain/contracts/checkout-contract';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { RadioCard, RadioGroup } from '@/components/choice';
import { Icon } from '@/components/icon';
import { Input } from '@/components/input';
import { FailureNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { Checkout } from '@/src/hooks/use-checkout';
import { useI18n } from '@/src/i18n/i18n';
import { describePromo } from '@/src/i18n/promo-text';
import { describeError } from '@/src/utils/api-error';

interface PromoProps {
  quote: Quote;
  choose: Checkout['choosePromo'];
}

function PromoSheet({ quote, choose, onClose }: PromoProps & { onClose: () => void }): ReactElement {
  const i18n = useI18n();
  const { t, format } = i18n;
  const [typed, setTyped] = useState('');
  const pick = (code: string | null): void => choose.mutate(code, { onSuccess: onClose });
  const apply = (): void => void (typed.trim() && pick(typed));
  const failure = choose.error ? describeError(choose.error) : undefined;
  const isTyped = choose.variables === typed;
  const hasChoice = quote.promoCode !== null || quote.promos.some(({ reason }) => reason === null);
  return (
    <Sheet open title={t('booking.promo.title')} onClose={onClose}>
      <Input
        label={t('booking.promo.code')}
        icon={TicketPercent}
        value={typed}
        error={isTyped ? failure : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          choose.reset();
        }}
        onSubmitEditing={apply}
        trailing={
          <Button
            variant="ghost"
            size="small"
            className="-mr-3"
            label={t('booking.promo.apply')}
            busy={isTyped && choose.isPending}
            disabled={!typed.trim()}
            onPress={apply}
          />
        }
      />
      {!isTyped && <FailureNotice message={failure} />}
      {hasChoice && (
        <RadioGroup label={t('wallet.rewards.wallet')}>
          {quote.promos.map((promo) => {
            const { name, title } = describePromo(promo, i18n);
            const saving = t('booking.promo.saves', { amount: format.money(promo.discountCents) });
            return promo.reason === null ? (
              <RadioCard
                key={promo.code}
                label={name}
                hint={`${title} · ${saving}`}
                selected={promo.code === quote.promoCode}
                onPress={() => pick(promo.code)}
              />
            ) : null;
          })}
          <RadioCard label={t('booking.promo.none')} selected={quote.promoCode === null} onPress={() => pick(null)} />
        </RadioGroup>
      )}
      {quote.promos.map((promo) => {
        const { name, title } = describePromo(promo, i18n);
        return promo.reason === null ? null : (
          <View key={promo.code} className="rounded-2xl bg-grey-tint p-3">
            <Text variant="label" tone="grey">{`${name} · ${title}`}</Text>
            <Text variant="small" tone="grey">
              {promo.reason}
            </Text>
          </View>
        );
      })}
    </Sheet>
  );
}

export function PromoPicker({ quote, choose, disabled }: PromoProps & { disabled: boolean }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const [isOpen, setOpen] = useState(false);
  const promo = quote.promos.find(({ code }) => code === quote.promoCode);
  const name = promo ? describePromo(promo, i18n).name : quote.promoCode;
  const close = (): void => {
    setOpen(false);
    choose.reset();
  };
  return (
    <>
      <Tappable
        disabled={disabled}
        className="flex-row items-center gap-2.5 rounded-2xl bg-green-tint px-3.5 py-2"
        onPress={() => setOpen(true)}
      >
        <Icon icon={TicketPercent} tone="green" />
        <View className="flex-1">
          <Text variant="label" tone="green">
            {name ?? t('booking.promo.add')}
          </Text>
          {name !== null && (
            <Text variant="caption" tone="green" className="font-normal">
              {t('booking.promo.haveCode')}
            </Text>
          )}
        </View>
        {name !== null && (
          <Text variant="label" tone="green" className="underline">
            {t('booking.promo.change')}
          </Text>
        )}
      </Tappable>
      {isOpen && <PromoSheet quote={quote} choose={choose} onClose={close} />}
    </>
  );
}
