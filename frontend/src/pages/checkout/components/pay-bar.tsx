// The bottom bar of Checkout: what went wrong, if anything, and the one thing to do next.
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FailureNotice, Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { Checkout } from '@/src/hooks/use-checkout';
import { useCountdown } from '@/src/hooks/use-countdown';
import { useI18n } from '@/src/i18n/i18n';
import { describeError, hasCode } from '@/src/utils/api-error';

function Outcome({ checkout, hasRunOut }: { checkout: Checkout; hasRunOut: boolean }): ReactElement | null {
  const { t } = useI18n();
  const { failure, isUnsettled, wasOffline } = checkout;
  const warn = (title: string, message: string): ReactElement => (
    <View role="alert">
      <Notice tone="amber" title={title} message={message} />
    </View>
  );
  if (isUnsettled) return warn(t('booking.checkout.unsettledTitle'), t('booking.checkout.unsettled'));
  if (wasOffline) {
    return <Notice tone="red" icon={WifiOff} title={t('common.offline')} message={t('booking.checkout.notSent')} />;
  }
  if (hasRunOut) return warn(t('booking.checkout.ranOutTitle'), t('booking.checkout.ranOut'));
  if (!failure) return null;
  const reason = describeError(failure);
  if (hasCode(failure, 'price_changed')) return warn(t('booking.checkout.priceChanged'), reason);
  if (hasCode(failure, 'promo_invalid')) return warn(reason, t('booking.checkout.promoLost'));
  if (!hasCode(failure, 'payment_declined')) return <FailureNotice message={reason} />;
  return (
    <Notice tone="red" title={t('booking.checkout.declined', { reason })} message={t('booking.checkout.tryAnother')} />
  );
}

export function PayBar({ checkout, totalCents }: { checkout: Checkout; totalCents: number }): ReactElement {
  const { t, format } = useI18n();
  const { hold, isHolding, isPaying, isUnsettled, failure, quote, method } = checkout;
  const isHeld = useCountdown(hold?.expiresAt) > 0;
  const needsHold = !isHeld && !isHolding && !isPaying && !isUnsettled;
  const hasRunOut = needsHold && (hold !== undefined || hasCode(failure, 'hold_expired'));
  // After a failure, the total on the button must be the one that the server now asks for.
  const isRepricing = failure !== null && quote.isFetching;
  return (
    <>
      {!isPaying && <Outcome checkout={checkout} hasRunOut={hasRunOut} />}
      {needsHold ? (
        <Button label={t(hasRunOut ? 'booking.checkout.holdAgain' : 'common.retry')} onPress={checkout.holdAgain} />
      ) : (
        <Button
          icon={Lock}
          label={isUnsettled ? t('common.retry') : t('booking.checkout.pay', { amount: format.money(totalCents) })}
          busy={isPaying || isHolding || isRepricing || method.isLoading}
          onPress={checkout.pay}
        />
      )}
      {!failure && !needsHold && !checkout.wasOffline && (
        <Text variant="caption" tone="muted" className="text-center">
          {t('booking.checkout.chargedLater')}
        </Text>
      )}
    </>
  );
}
