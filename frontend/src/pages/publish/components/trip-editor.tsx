// The form of a trip or a series. It asks for the route first, and shows the rest once there is one.
import type { UseQueryResult } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FailureNotice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { VerifyFirst } from '@/components/verify-first';
import { useDiscardGuard } from '@/src/hooks/use-discard-guard';
import { useMe } from '@/src/hooks/use-me';
import type { SaveDraft } from '@/src/hooks/use-publishing';
import { useTripForm, type TripForm } from '@/src/hooks/use-trip-form';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import type { TripFormValues } from '@/src/utils/trip-form';
import { AddVehicleButton, OfferCard } from './offer-card';
import { CostCard } from './cost-card';
import { PreferencesCard } from './preferences-card';
import { RouteCard } from './route-card';
import { WhenCard, type Purpose } from './when-card';

function SubmitBar({ form, purpose }: { form: TripForm; purpose: Purpose }): ReactElement {
  const { t } = useI18n();
  const isVerified = useMe().idStatus === 'verified';
  const publishLabel = t(form.draft.repeat ? 'publish.submitSeries' : 'publish.submit');
  return (
    <>
      <VerifyFirst />
      <FailureNotice message={form.failure} />
      {isVerified && form.vehicles.data?.vehicles.length === 0 ? (
        <AddVehicleButton />
      ) : (
        <Button
          label={purpose === 'publish' ? publishLabel : t('common.save')}
          disabled={!isVerified || !form.route || !form.vehicle}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      )}
    </>
  );
}

interface TripEditorProps {
  purpose: Purpose;
  title: string;
  initial: TripFormValues;
  /** Stands under the route until it has both ends. */
  introduction?: ReactNode;
  onSave: SaveDraft;
  /** What it edits is being removed, so leaving asks no question. */
  isEnding?: boolean;
  /** Goes first. */
  children?: ReactNode;
}

export function TripEditor({
  purpose,
  title,
  initial,
  introduction,
  onSave,
  isEnding,
  children,
}: TripEditorProps): ReactElement {
  const { t, format } = useI18n();
  const form = useTripForm(initial, onSave);
  const { draft, route, costSettings } = form;
  // The tab, which starts with no route, keeps its draft when it is left.
  useDiscardGuard(initial.originId !== '' && form.isDirty && !form.isSubmitting && !isEnding);
  // Publish can be tapped before these fields have been scrolled to.
  const summary = joinDetails([
    draft.repeat ? t('booking.drive.weekly') : format.date(draft.date),
    draft.time && format.time(draft.time),
    draft.seatPriceCents > 0 && `${draft.seatsTotal} × ${format.money(draft.seatPriceCents)}`,
  ]);
  return (
    <Screen
      title={title}
      subtitle={route && summary}
      footer={form.hasEnds && <SubmitBar form={form} purpose={purpose} />}
    >
      {children}
      <RouteCard form={form} />
      {!form.hasEnds && introduction}
      {route && (
        <>
          <WhenCard form={form} purpose={purpose} />
          <OfferCard form={form} route={route} />
          {costSettings && <CostCard form={form} route={route} settings={costSettings} />}
          <PreferencesCard form={form} />
        </>
      )}
    </Screen>
  );
}

interface ClosedEditorProps {
  title: string;
  query: UseQueryResult<object>;
  reason?: string;
  hint?: string;
}

/** Stands in for the form while what it edits is loading, or can't be changed. */
export function ClosedEditor({ title, query, reason, hint }: ClosedEditorProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => reason && <EmptyState icon={Lock} tone="grey" title={reason} message={hint} />}
      </QueryState>
    </Screen>
  );
}
