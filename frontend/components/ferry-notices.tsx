// A route's ferry crossings, each with its time and the fare that passengers pay outside the booking.
import type { Ride } from '@carpool/domain/contracts/search-contract';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { useI18n } from '@/src/i18n/i18n';
import { Notice } from './notice';

export function FerryNotices({ ferries }: Pick<Ride, 'ferries'>): ReactElement[] {
  const { t, format } = useI18n();
  return ferries.map(({ name, durationMin, perPersonCents }, index) => (
    <Notice
      key={index}
      tone="blue"
      icon={Ship}
      title={name}
      message={t(perPersonCents > 0 ? 'search.ferry.withFare' : 'search.ferry.noFare', {
        duration: format.duration(durationMin),
        fare: format.money(perPersonCents),
      })}
    />
  ));
}
