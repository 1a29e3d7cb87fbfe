// The rarer things to do with a booking: see its trip, get help, report a no-show, cancel.
import type { BookingDetail } from '@carpool/domain/contracts/booking-contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Text } from '@/components/text';
import { useBookingActions } from '@/src/hooks/use-booking';
import { findOtherSide } from '@/src/i18n/booking-text';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { CancelSheet, nameCancellation } from './cancel-sheet';
import { ReasonSheet } from './reason-sheet';

export function BookingMenu({ booking }: { booking: BookingDetail }): ReactElement {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const { reportNoShow } = useBookingActions(booking);
  const [sheet, setSheet] = useState<'cancel' | 'no-show'>();
  const close = (): void => setSheet(undefined);
  const { actions, cancellation, role, tripId } = booking;
  const { name } = findOtherSide(booking);
  const isDispute = actions.includes('dispute');
  const isFree = role === 'passenger' && cancellation?.kind === 'full' && !cancellation.pickupMoved;
  return (
    <>
      <MenuGroup>
        {role === 'driver' && (
          <MenuRow
            icon={Route}
            label={t('booking.detail.wholeTrip')}
            onPress={() => navigation.popTo('DriverTrip', { id: tripId })}
          />
        )}
        {role === 'passenger' && booking.status === 'completed' && (
          <MenuRow
            icon={MapIcon}
            label={t('booking.track')}
            onPress={() => navigation.navigate('LiveTrip', { id: tripId })}
          />
        )}
        <MenuRow
          icon={LifeBuoy}
          tone="blue"
          label={t('booking.detail.support')}
          onPress={() => navigation.navigate('Support')}
        />
        {(isDispute || actions.includes('report_no_show')) && (
          <MenuRow
            icon={UserX}
            tone="orange"
            label={isDispute ? t('booking.noShow.dispute') : t('booking.noShow.action', { name })}
            onPress={() => setSheet('no-show')}
          />
        )}
        {cancellation && (
          <MenuRow
            icon={CircleX}
            tone="red"
            label={t(`booking.${nameCancellation(booking)}.action`)}
            hint={isFree ? t('booking.cancel.freeUntil', { time: format.dateTime(cancellation.freeUntil) }) : undefined}
            onPress={() => setSheet('cancel')}
          />
        )}
      </MenuGroup>
      <CancelSheet booking={booking} open={sheet === 'cancel'} onClose={close} />
      <ReasonSheet
        open={sheet === 'no-show'}
        onClose={close}
        title={isDispute ? t('booking.noShow.dispute') : t('booking.noShow.title', { name })}
        hint={t('booking.noShow.hint')}
        confirmLabel={t('booking.noShow.send')}
        doneMessage={t('booking.noShow.sent')}
        onConfirm={reportNoShow}
      >
        <Text tone="muted">{t(`booking.noShow.${role}`)}</Text>
      </ReasonSheet>
    </>
  );
}
