// Drivers' earnings that wait for an agent.
import { listHeldEarningsContract } from '@carpool/domain/contracts/console-queue-contract';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { BookingMoney } from '../components/booking-money';
import { Column, Columns, Items, Page } from '../components/layout';
import { BookingPeople, BookingRow } from '../components/rides';
import { useList } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';

export function EarningsPage(): ReactElement {
  const t = useTexts();
  return (
    <Page title={t('menu.Earnings')} hint={t('earnings.hint')}>
      <Items list={useList(listHeldEarningsContract, {})} empty={t('earnings.empty')}>
        {(booking) => (
          <Card>
            <Columns>
              <Column>
                <BookingRow booking={booking} />
                <BookingPeople booking={booking} />
              </Column>
              <Column>
                <BookingMoney booking={booking} />
              </Column>
            </Columns>
          </Card>
        )}
      </Items>
    </Page>
  );
}
