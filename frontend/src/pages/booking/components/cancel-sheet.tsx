// Withdrawing a request, cancelling a booking or dropping a passenger, with the exact refund first.
import type { BookingDetail, Cancellation } from '@carpool/domain/contracts/booking-contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/card';
import { MoneyRow } from '@/components/money-row';
import { Notice } from '@/components/notice';
import { useBooking, useBookingActions } from '@/src/hooks/use-booking';
import { findOtherSide } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { ReasonSheet, type Opening } from './reason-sheet';

/** Which of the three a cancellation is, for its labels. */
export function nameCancellation({ role, status, ending }: BookingDetail): 'drop' | 'withdraw' | 'cancel' {
  if (role === 'driver') return 'drop';
  return status === 'requested' || ending === 'withdrawn' ? 'withdraw' : 'cancel';
}

function Refund({ booking, terms }: { booking: BookingDetail; terms: Cancellation }): ReactElement {
  const { t, format } = useI18n();
  const paidCents = booking.totalCents - booking.refundedCents;
  const time = format.dateTime(terms.freeUntil);
  if (booking.role === 'driver') {
    const message = t('booking.drop.refund', { name: booking.passenger.name, amount: format.money(terms.refundCents) });
    const title = terms.strike ? t('booking.drop.strike') : undefined;
    return <Notice tone="amber" icon={TriangleAlert} title={title} message={message} />;
  }
  if (terms.kind === 'release') {
    return <Notice message={t('booking.withdraw.release', { amount: format.money(booking.totalCents) })} />;
  }
  return (
    <>
      {terms.kind === 'late' ? (
        <Notice tone="amber" title={t('booking.cancel.freeEnded', { time })} message={t('booking.cancel.late')} />
      ) : (
        <Notice message={terms.pickupMoved ? t('booking.cancel.moved') : t('booking.terms.freeUntil', { time })} />
      )}
      <View className="gap-2">
        <MoneyRow label={t('booking.cancel.paid')} cents={paidCents} />
        {paidCents > terms.refundCents && (
          <MoneyRow label={t('booking.cancel.kept')} cents={terms.refundCents - paidCents} />
        )}
        <Divider />
        <MoneyRow label={t('booking.cancel.refund')} cents={terms.refundCents} variant="total" />
      </View>
    </>
  );
}

export function CancelSheet({ booking: listed, ...opening }: Opening & { booking: BookingDetail }): ReactElement {
  const { t } = useI18n();
  // The refund depends on the time, so it is read again whenever the sheet opens.
  const booking = useBooking(listed.id, opening.open).data ?? listed;
  const { cancel } = useBookingActions(booking);
  const kind = nameCancellation(booking);
  const { name } = findOtherSide(booking);
  const reasons = kind === 'drop' ? (['noAnswer', 'noRoom'] as const) : (['plans', 'otherRide', 'mistake'] as const);
  return (
    <ReasonSheet
      {...opening}
      title={t(`booking.${kind}.title`, { name })}
      hint={t('booking.reason.seenBy', { name })}
      suggestions={reasons.map((reason) => t(`booking.reason.${reason}`))}
      confirmLabel={t(`booking.${kind}.action`)}
      doneMessage={t(`booking.${kind}.done`)}
      onConfirm={cancel}
    >
      {booking.cancellation && <Refund booking={booking} terms={booking.cancellation} />}
    </ReasonSheet>
  );
}
