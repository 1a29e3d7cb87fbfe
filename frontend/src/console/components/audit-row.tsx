// One entry of the audit log: when, who, what, about whom, and why.
import type { AuditEntry } from '@carpool/domain/contracts/console-record-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { namePerson, useMoment, useTexts } from '../i18n/texts';
import { PersonLink, TextLink } from './link';

export function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const [t, { format }, toMoment] = [useTexts(), useI18n(), useMoment()];
  const { at, agent, action, user, tripId, bookingId, promoCode, amountCents, reason } = entry;
  const amount = amountCents !== null && format.money(amountCents);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-4">
      <Text variant="small" tone="muted" className="w-80 max-w-full">
        {joinDetails([toMoment(at), namePerson(agent, t)])}
      </Text>
      <View className="shrink grow basis-80">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="label">{joinDetails([t(`audit.actions.${action}`), amount, promoCode ?? false])}</Text>
          {user && <PersonLink person={user} />}
          {tripId !== null && <TextLink page="Trip" id={tripId} label={t('trip.title')} />}
          {bookingId !== null && <TextLink page="Booking" id={bookingId} label={t('booking.title')} />}
        </View>
        {reason !== null && <Text variant="small">{reason}</Text>}
      </View>
    </View>
  );
}
