// A route's ferry crossings, each with its time and the fare that passengers pay outside the booking.
import type { Ferry } from '@carpool/domain/contracts/place-contract';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { useI18n } from '@/src/i18n/i18n';
import { Notice } from './notice';

export function FerryNotices({ ferries }: { ferries: readonly Ferry[] }): ReactElement[] {
  const { t, format } = useI18n();
  return ferries.map(({ name, fromKm, durationMin, perPersonCents }) => (
    <Notice
      key={fromKm}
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
