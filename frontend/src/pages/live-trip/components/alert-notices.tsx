// The traveller's own alerts, with the answer "I'm fine" on the newest one that is open.
import type { LiveTrip } from '@carpool/domain/contracts/tracking-contract';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useFineAnswer } from '@/src/hooks/use-live-trip';
import { useI18n } from '@/src/i18n/i18n';
import { describeAlertPlace } from '@/src/i18n/live-wording';

export function AlertNotices({ tripId, trip: { alerts } }: { tripId: string; trip: LiveTrip }): ReactElement[] {
  const i18n = useI18n();
  const { t } = i18n;
  const fine = useFineAnswer(tripId);
  const newestOpen = alerts.find(({ fineAt }) => fineAt === null);
  return alerts.map((alert) => {
    const { id, kind, fineAt } = alert;
    const detail = t(fineAt ? 'safety.alerts.answered' : `safety.alerts.${kind}.detail`);
    return (
      <Notice
        key={id}
        tone={fineAt ? 'grey' : 'red'}
        icon={fineAt ? ShieldCheck : ShieldAlert}
        title={t(`safety.alerts.${kind}.title`)}
        message={`${describeAlertPlace(alert, i18n)} ${detail}`}
      >
        {alert === newestOpen && (
          <Button
            label={t('safety.alerts.fine')}
            variant="outline"
            size="small"
            className="mt-1 self-start"
            busy={fine.isPending}
            onPress={() => fine.mutate()}
          />
        )}
      </Notice>
    );
  });
}
