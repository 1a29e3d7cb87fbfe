// Changing a trip that nobody has booked.
import type { ReactElement } from 'react';
import { usePublishedTrip } from '@/src/hooks/use-publishing';
import { useI18n } from '@/src/i18n/i18n';
import type { PageProps } from '@/src/router/routes';
import { startFromTrip } from '@/src/utils/trip-form';
import { ClosedEditor, TripEditor } from './components/trip-editor';

export function EditTripPage({ route: { params } }: PageProps<'EditTrip'>): ReactElement {
  const { t } = useI18n();
  const { query, save } = usePublishedTrip(params.id);
  const title = t('publish.editTitle');
  if (!query.data?.editable) {
    return <ClosedEditor title={title} query={query} reason={t('publish.locked')} hint={t('publish.lockedHint')} />;
  }
  return <TripEditor purpose="trip" title={title} initial={startFromTrip(query.data)} onSave={save} />;
}
