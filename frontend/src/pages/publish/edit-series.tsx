// Changing or ending a weekly series.
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useSeriesActions, useSeriesList } from '@/src/hooks/use-series';
import { useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import type { PageProps } from '@/src/router/routes';
import { startFromSeries } from '@/src/utils/trip-form';
import { ClosedEditor, TripEditor } from './components/trip-editor';

export function EditSeriesPage({ route: { params } }: PageProps<'Series'>): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const query = useSeriesList();
  const { save, end } = useSeriesActions(params.id);
  const series = query.data?.series.find(({ id }) => id === params.id);
  const title = t('publish.series.title');
  if (!series) {
    return (
      <ClosedEditor title={title} query={query} reason={t('publish.series.over')} hint={t('publish.series.overHint')} />
    );
  }
  return (
    <TripEditor
      purpose="series"
      title={title}
      initial={startFromSeries(series, today)}
      isEnding={end.isPending}
      onSave={save}
    >
      <Notice tone="blue" message={t('publish.series.editHint')} />
      <Button
        label={t('publish.series.end')}
        variant="danger"
        size="small"
        busy={end.isPending}
        onPress={() => end.mutate()}
      />
    </TripEditor>
  );
}
