// What was paid, refunded and earned on a booking, and what an agent can do about it.
import {
  decideEarningContract,
  refundBookingContract,
  type BookingRecord,
} from '@carpool/domain/contracts/console-record-contract';
import type { ReactElement } from 'react';
import { useI18n } from '@/src/i18n/i18n';
import { decide } from '../console-api';
import { namePerson, useTexts } from '../i18n/texts';
import { Decisions, type Decision } from './decisions';
import { Fact } from './layout';

export function BookingMoney({ booking }: { booking: BookingRecord }): ReactElement {
  const [t, { format }] = [useTexts(), useI18n()];
  const { id, passenger, driver, refundableCents, earningState } = booking;
  const earning = format.money(booking.earningCents);
  const canKeep = earningState !== null && earningState !== 'due';

  const refund: Decision = {
    label: t('booking.refund'),
    hint: t('booking.refundHint', { amount: format.money(refundableCents), name: namePerson(passenger, t) }),
    amountCents: refundableCents,
    run: ({ reason, amountCents = 0 }, key) => decide(refundBookingContract, { id, reason, amountCents }, key),
  };
  const onEarning = (decision: 'hold' | 'release' | 'withhold'): Decision => ({
    label: t(`earnings.${decision}.label`),
    hint: t(`earnings.${decision}.hint`, { amount: earning, name: namePerson(driver, t) }),
    grave: decision === 'withhold',
    run: ({ reason }, key) => decide(decideEarningContract, { id, decision, reason }, key),
  });

  return (
    <>
      <Fact label={t('booking.total')}>{format.money(booking.totalCents)}</Fact>
      {booking.promoCode !== null && (
        <Fact label={t('booking.promo')}>{`${booking.promoCode} (${format.money(-booking.discountCents)})`}</Fact>
      )}
      <Fact label={t('booking.refunded')}>{format.money(booking.refundedCents)}</Fact>
      <Fact label={t('booking.earning')}>
        {earningState ? `${earning} (${t(`earnings.states.${earningState}`)})` : earning}
      </Fact>
      <Decisions
        options={[
          refundableCents > 0 && refund,
          canKeep && onEarning(earningState === 'held' ? 'release' : 'hold'),
          canKeep && onEarning('withhold'),
        ]}
      />
    </>
  );
}
