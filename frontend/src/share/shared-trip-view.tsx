// A shared trip: its alerts, its map, its progress, and what to tell the police about the car.
import type { SafetyAlert } from '@carpool/domain/contracts/safety-contract';
import type { SharedTrip } from '@carpool/domain/contracts/tracking-contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useLiveClock } from '../hooks/use-live-clock';
import { describeAlertPlace, describeLiveView, type LiveWording, type SafetyWords } from '../i18n/live-wording';
import { ShareMap } from './share-map';

const CARD = 'flex flex-col gap-3 rounded-[20px] border border-line bg-card p-4';
const TONES: Record<LiveWording['tone'], string> = {
  green: 'bg-green-tint text-green',
  blue: 'bg-blue-tint text-blue',
  amber: 'bg-amber-tint text-amber',
  grey: 'bg-grey-tint text-grey',
};

interface TripProps {
  trip: SharedTrip;
  words: SafetyWords;
}

function AlertNotice({ alert, trip, words }: TripProps & { alert: SafetyAlert }): ReactElement {
  const { t } = words;
  const { kind, fineAt } = alert;
  const name = trip.travellerName;
  const detail = t(kind === 'sos' ? 'safety.page.sosHint' : `safety.alerts.${kind}.detail`);
  return (
    <section role="alert" className={clsx('break-words rounded-2xl p-4', fineAt ? 'bg-grey-tint' : 'bg-red-tint')}>
      <h2 className={clsx('font-bold', fineAt ? 'text-grey' : 'text-red')}>
        {kind === 'sos' ? t('safety.page.sos', { name }) : t(`safety.alerts.${kind}.title`)}
      </h2>
      <p className="text-sm">{`${describeAlertPlace(alert, words)} ${fineAt ? t('safety.page.fine', { name }) : detail}`}</p>
      {kind === 'sos' && !fineAt && (
        <a href="tel:911" className="mt-3 block rounded-full bg-red p-3 text-center font-semibold text-on-primary">
          {t('safety.sos.call')}
        </a>
      )}
    </section>
  );
}

function Progress({ trip, words, readAtMs }: TripProps & { readAtMs: number }): ReactElement {
  const { status, tone, detail, eta } = describeLiveView(trip, useLiveClock(trip, readAtMs), words);
  return (
    <section className={CARD}>
      <div className="flex flex-wrap items-start justify-between gap-2">
        {eta !== null && (
          <p className="text-sm text-muted">
            {words.t('safety.live.eta')} <strong className="block text-2xl text-ink">{eta}</strong>
          </p>
        )}
        <p role="status" className={clsx('rounded-full px-2.5 py-1 text-xs font-semibold', TONES[tone])}>
          {status}
        </p>
      </div>
      <p className="text-sm text-muted">{detail}</p>
      <ol className="flex flex-col gap-2 border-t border-line pt-3 font-semibold">
        {[trip.from, trip.to].map(({ placeId, label }, index) => (
          <li key={placeId} className="flex items-center gap-3">
            <span className={clsx('h-3 w-3 shrink-0 rounded-full', index === 0 ? 'bg-brand' : 'bg-destination')} />
            {label}
          </li>
        ))}
      </ol>
    </section>
  );
}

function Particulars({ trip: { driverName, vehicle, position }, words: { t } }: TripProps): ReactElement {
  const rows = [
    [t('safety.page.driver'), driverName],
    [t('safety.page.car'), `${vehicle.make} ${vehicle.model}, ${vehicle.colour}`],
    [t('safety.page.plate'), vehicle.plate],
    [t('safety.page.position'), position && `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`],
  ];
  return (
    <dl className={CARD}>
      {rows
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name} className="flex justify-between gap-4">
            <dt className="text-muted">{name}</dt>
            <dd className="min-w-0 break-words text-right font-semibold">{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function SharedTripView(props: TripProps & { readAtMs: number }): ReactElement {
  const { trip, words } = props;
  return (
    <>
      {trip.alerts.map((alert) => (
        <AlertNotice key={alert.id} alert={alert} {...props} />
      ))}
      <ShareMap view={trip} label={words.t('safety.live.map', { from: trip.from.city, to: trip.to.city })} />
      <Progress {...props} />
      <Particulars {...props} />
      <p className="px-4 text-center text-sm text-muted">{words.t('safety.page.footer')}</p>
    </>
  );
}
