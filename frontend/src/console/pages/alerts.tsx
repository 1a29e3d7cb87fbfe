// Open safety alerts, each with its people, its trip and where they are now.
import {
  handleAlertContract,
  listAlertsContract,
  locateAlertContract,
  type QueuedAlert,
} from '@carpool/domain/contracts/console-queue-contract';
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { Ping } from '@carpool/domain/contracts/tracking-contract';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import type { MapMarker } from '@/components/map-pins';
import { QueryState } from '@/components/query-state';
import { RouteMap } from '@/components/route-map';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { AccountSummary } from '../components/account-summary';
import { Decisions } from '../components/decisions';
import { Column, Columns, Fact, Items, Page } from '../components/layout';
import { TripRow } from '../components/rides';
import { decide } from '../console-api';
import { useList, useRecord } from '../hooks/use-server';
import { useMoment, useTexts } from '../i18n/texts';

/** To about a metre, in the form that a dispatcher's map takes. */
const toCoordinates = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

function Whereabouts({ alert: { id, trip, lat, lng, at } }: { alert: QueuedAlert }): ReactElement {
  const [t, toMoment] = [useTexts(), useMoment()];
  const raised = lat === null || lng === null ? null : { lat, lng, at };
  const describe = (ping: Ping | null): string =>
    ping ? `${toCoordinates(ping)}\n${toMoment(ping.at)}` : t('alerts.unknown');
  const markers: MapMarker[] = [
    { ...trip.originPlace, id: 'origin', kind: 'origin' },
    { ...trip.destPlace, id: 'destination', kind: 'destination' },
    ...(raised ? [{ ...raised, id, kind: 'option' as const, letter: '!', label: t('alerts.raised') }] : []),
  ];
  return (
    <>
      <QueryState query={useRecord(locateAlertContract, { id })}>
        {({ polyline, car, phone }) => (
          <>
            <RouteMap label={t('alerts.map')} polyline={polyline} markers={markers} car={car} />
            <Fact label={t('alerts.car')}>{describe(car)}</Fact>
            {phone && <Fact label={t('alerts.phone')}>{describe(phone)}</Fact>}
          </>
        )}
      </QueryState>
      <Fact label={t('alerts.raised')}>{describe(raised)}</Fact>
    </>
  );
}

function AlertCard({ alert }: { alert: QueuedAlert }): ReactElement {
  const [t, app] = [useTexts(), useI18n()];
  const { id, kind, near, fineAt, user, trip } = alert;
  const handle = (values: { reason: string }, key: string): Promise<unknown> =>
    decide(handleAlertContract, { id, ...values }, key);
  return (
    <Card
      title={joinDetails([t(`alerts.kinds.${kind}`), near !== null && t('alerts.near', { place: near })])}
      action={fineAt !== null && <Badge tone="green" label={t('alerts.fine')} />}
      className={kind === 'sos' ? 'border-2 border-red' : undefined}
    >
      <Columns>
        <Column>
          <AccountSummary label={t('alerts.concerns')} account={user} />
          {trip.driver.id !== user.id && <AccountSummary label={app.t('common.roles.driver')} account={trip.driver} />}
          <TripRow trip={trip} />
          <Decisions options={[{ label: t('alerts.handle'), hint: t('alerts.handleHint'), run: handle }]} />
        </Column>
        <Column>
          <Whereabouts alert={alert} />
        </Column>
      </Columns>
    </Card>
  );
}

export function AlertsPage(): ReactElement {
  const t = useTexts();
  return (
    <Page title={t('menu.Alerts')} hint={t('alerts.hint')}>
      <Items list={useList(listAlertsContract, { limit: 10 })} empty={t('alerts.empty')}>
        {(alert) => <AlertCard alert={alert} />}
      </Items>
    </Page>
  );
}
