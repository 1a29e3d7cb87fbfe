// One trip, with its driver and its bookings.
import {
  getTripRecordContract,
  listTripRecordBookingsContract,
} from '@carpool/domain/contracts/console-record-contract';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { QueryState } from '@/components/query-state';
import { useI18n } from '@/src/i18n/i18n';
import { AccountSummary } from '../components/account-summary';
import { Column, Columns, Fact, ListCard, Page } from '../components/layout';
import { BookingRow, describeCar, nameTrip, StatusBadge } from '../components/rides';
import { useList, useRecord } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';
import type { PageProps } from '../routes';

export function TripPage({ route }: PageProps<'Trip'>): ReactElement {
  const [t, app] = [useTexts(), useI18n()];
  const { id } = route.params;
  const bookings = useList(listTripRecordBookingsContract, { id });
  return (
    <QueryState query={useRecord(getTripRecordContract, { id })}>
      {(trip) => (
        <Page title={nameTrip(trip)}>
          <Columns>
            <Column>
              <Card title={t('trip.title')} action={<StatusBadge status={trip.status} />}>
                <AccountSummary label={app.t('common.roles.driver')} account={trip.driver} />
                <Fact label={t('trip.departs')}>{app.format.dateTime(trip.departAt)}</Fact>
                <Fact label={t('trip.arrives')}>{app.format.dateTime(trip.arriveAt)}</Fact>
                <Fact label={t('trip.vehicle')}>{describeCar(trip)}</Fact>
                <Fact label={t('trip.id')}>{id}</Fact>
              </Card>
            </Column>
            <Column>
              <ListCard title={t('user.bookings')} list={bookings}>
                {(booking) => <BookingRow booking={booking} />}
              </ListCard>
            </Column>
          </Columns>
        </Page>
      )}
    </QueryState>
  );
}
