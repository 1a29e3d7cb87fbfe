// The rarer things to do with a trip: edit it, publish it again, cancel it.
import type { DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { MenuGroup, MenuRow } from '@/components/menu';
import { useItinerary } from '@/src/hooks/use-booking';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { CancelTripSheet } from './cancel-trip-sheet';

export function TripMenu({ trip }: { trip: DrivenTrip }): ReactElement {
  const { t } = useI18n();
  const { navigate } = useAppNavigation();
  const { id, seriesId } = trip;
  const isEditable = useItinerary(id)?.editable;
  const [isCancelling, setCancelling] = useState(false);
  return (
    <>
      <MenuGroup>
        {isEditable && (
          <MenuRow icon={Pencil} label={t('booking.drive.edit')} onPress={() => navigate('EditTrip', { id })} />
        )}
        {trip.status === 'completed' && (
          <MenuRow icon={MapIcon} label={t('booking.track')} onPress={() => navigate('LiveTrip', { id })} />
        )}
        {seriesId !== null && (
          <MenuRow
            icon={Repeat}
            tone="blue"
            label={t('booking.drive.series')}
            onPress={() => navigate('Series', { id: seriesId })}
          />
        )}
        <MenuRow
          icon={ArrowLeftRight}
          tone="orange"
          label={t('booking.drive.return')}
          onPress={() => navigate('Republish', { id, way: 'return' })}
        />
        <MenuRow
          icon={CopyPlus}
          tone="purple"
          label={t('booking.drive.again')}
          onPress={() => navigate('Republish', { id, way: 'again' })}
        />
        {trip.actions.includes('cancel') && (
          <MenuRow
            icon={CircleX}
            tone="red"
            label={t('booking.cancelTrip.action')}
            onPress={() => setCancelling(true)}
          />
        )}
      </MenuGroup>
      <CancelTripSheet trip={trip} open={isCancelling} onClose={() => setCancelling(false)} />
    </>
  );
}
