// The driver's running series, and editing or ending one.
import type { Series } from '@carpool/domain/contracts/series-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { confirm } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { editSeries, endSeries, seriesQuery } from '../api/series-api';
import { useI18n } from '../i18n/i18n';
import { useAppNavigation } from '../router/navigation';
import { useAction, type Action } from './use-action';
import type { SaveDraft } from './use-publishing';
import { useRefetchOnReturn } from './use-refetch-on-return';

export function useSeriesList(): UseQueryResult<{ series: Series[] }> {
  const query = useQuery(seriesQuery);
  useRefetchOnReturn(query.refetch);
  return query;
}

export function useSeriesActions(id: string): { save: SaveDraft; end: Action<void, void> } {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const announce = (outcome: string, count: number): void =>
    showToast(count > 0 ? `${outcome} ${t('publish.series.kept', { count })}` : outcome);

  const end = useAction(async () => {
    const agreed = await confirm({
      title: t('publish.series.endQuestion'),
      message: t('publish.series.endHint'),
      confirmLabel: t('publish.series.end'),
      cancelLabel: t('publish.series.keep'),
      destructive: true,
    });
    if (!agreed) return;
    announce(t('publish.series.ended'), await endSeries(id));
    // Not back: the page below may be one of the trips that were just withdrawn.
    navigation.popTo('Tabs');
  });

  return {
    end,
    save: async ({ repeat, ...offer }) => {
      if (repeat) announce(t('publish.series.saved'), await editSeries({ ...offer, ...repeat, id }));
      navigation.goBack();
    },
  };
}
