// Where a booking stands, and whatever it needs from the person looking at it.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm-dialog';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useBookingActions } from '@/src/hooks/use-booking';
import { describeBookingStatus, explainBooking, findOtherSide } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import { STATUS_ICONS } from './status-icons';

function TookPlaceQuestion({ booking }: { booking: BookingDetail }): ReactElement {
  const { t } = useI18n();
  const { answerTookPlace } = useBookingActions(booking);
  const isSending = (answer: boolean): boolean => answerTookPlace.isPending && answerTookPlace.variables === answer;
  const deny = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('booking.noShow.title', { name: namePerson(booking.driver, { t }) }),
      message: t('booking.noShow.passenger'),
      confirmLabel: t('booking.noShow.send'),
      destructive: true,
    });
    if (agreed) answerTookPlace.mutate(false);
  };
  return (
    <Card title={t('booking.tookPlace.title')} className="border-2 border-primary">
      <Text tone="muted">{t('booking.tookPlace.message', { name: namePerson(booking.driver, { t }) })}</Text>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          className="flex-1"
          label={t('booking.tookPlace.no')}
          busy={isSending(false)}
          onPress={() => void deny()}
        />
        <Button
          className="flex-1"
          label={t('booking.tookPlace.yes')}
          busy={isSending(true)}
          onPress={() => answerTookPlace.mutate(true)}
        />
      </View>
    </Card>
  );
}

export function BookingNotices({ booking }: { booking: BookingDetail }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { label, tone } = describeBookingStatus(booking, i18n);
  const { name } = findOtherSide(booking);
  return (
    <>
      <Notice tone={tone} icon={STATUS_ICONS[booking.status]} title={label} message={explainBooking(booking, i18n)}>
        {booking.endingReason ? (
          <Text variant="small">{t('booking.reason.given', { reason: booking.endingReason })}</Text>
        ) : null}
      </Notice>
      {booking.actions.includes('confirm_ride') && <TookPlaceQuestion booking={booking} />}
      {booking.absent.map((side) => (
        <Notice
          key={side}
          tone="amber"
          message={t(side === booking.role ? 'booking.noShow.aboutYou' : 'booking.noShow.byYou', { name })}
        />
      ))}
    </>
  );
}
