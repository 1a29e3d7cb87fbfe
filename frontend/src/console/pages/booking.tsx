// One booking, with its money.
import { getBookingRecordContract } from '@carpool/domain/contracts/console-record-contract';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { QueryState } from '@/components/query-state';
import { useI18n } from '@/src/i18n/i18n';
import { BookingMoney } from '../components/booking-money';
import { Column, Columns, Fact, Page } from '../components/layout';
import { TextLink } from '../components/link';
import { BookingPeople, nameBooking, StatusBadge } from '../components/rides';
import { useRecord } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';
import type { PageProps } from '../routes';

export function BookingPage({ route }: PageProps<'Booking'>): ReactElement {
  const [t, { format }] = [useTexts(), useI18n()];
  const { id } = route.params;
  return (
    <QueryState query={useRecord(getBookingRecordContract, { id })}>
      {(booking) => (
        <Page key={id} title={nameBooking(booking)}>
          <Columns>
            <Column>
              <Card title={t('booking.title')} action={<StatusBadge status={booking.status} />}>
                <BookingPeople booking={booking} />
                {(['pickup', 'dropoff'] as const).map((end) => (
                  <Fact key={end} label={t(`booking.${end}`)}>
                    {`${booking[end].label}\n${format.dateTime(booking[`${end}At`])}`}
                  </Fact>
                ))}
                <Fact label={t('booking.seats')}>{booking.seatNumbers.join(', ')}</Fact>
                <Fact label={t('trip.id')}>{id}</Fact>
                <TextLink page="Trip" id={booking.tripId} label={t('booking.seeTrip')} />
              </Card>
            </Column>
            <Column>
              <Card title={t('booking.money')}>
                <BookingMoney booking={booking} />
              </Card>
            </Column>
          </Columns>
        </Page>
      )}
    </QueryState>
  );
}
