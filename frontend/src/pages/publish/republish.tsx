// A trip published again, or its return, with everything filled in.
import type { ReactElement } from 'react';
import { usePublish, usePublishedTrip } from '@/src/hooks/use-publishing';
import { useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import type { PageProps } from '@/src/router/routes';
import { startAgain, startReturn } from '@/src/utils/trip-form';
import { ClosedEditor, TripEditor } from './components/trip-editor';

export function RepublishPage({ route: { params } }: PageProps<'Republish'>): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const { query } = usePublishedTrip(params.id);
  const publish = usePublish('replace');
  const isReturn = params.way === 'return';
  const title = t(isReturn ? 'publish.returnTitle' : 'publish.againTitle');
  if (!query.data) return <ClosedEditor title={title} query={query} />;
  const initial = (isReturn ? startReturn : startAgain)(query.data, today);
  return <TripEditor purpose="publish" title={title} initial={initial} onSave={publish} />;
}
