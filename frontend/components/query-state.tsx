// Draws a query's data, or why there is none yet: loading, offline, or failed with a retry.
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useRefetchOnReturn, type Refetch } from '@/src/hooks/use-refetch-on-return';
import { useI18n } from '@/src/i18n/i18n';
import { describeError, hasCode } from '@/src/utils/api-error';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Spinner } from './spinner';

export type Loading<Data> = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  data: Data | undefined;
  refetch: Refetch;
};

interface QueryStateProps<Query extends Loading<unknown>> {
  query: Query;
  children: (data: Exclude<Query['data'], undefined>) => ReactNode;
}

export function QueryState<Query extends Loading<unknown>>({ query, children }: QueryStateProps<Query>): ReactElement {
  const { t } = useI18n();
  const { data, error, isPaused, isFetching, refetch } = query;
  useRefetchOnReturn(refetch);

  if (data !== undefined) return <>{children(data as Exclude<Query['data'], undefined>)}</>;
  if (isPaused)
    return <EmptyState icon={WifiOff} tone="grey" title={t('common.offline')} message={t('common.offlineHint')} />;
  if (!error || isFetching) {
    return (
      <View className="grow items-center justify-center py-12">
        <Spinner large />
      </View>
    );
  }
  return (
    <EmptyState
      icon={hasCode(error, 'offline') ? WifiOff : CircleAlert}
      tone="red"
      title={t('common.loadFailed')}
      message={describeError(error)}
    >
      {!hasCode(error, 'not_found') && (
        <Button label={t('common.retry')} variant="secondary" onPress={() => void refetch()} />
      )}
    </EmptyState>
  );
}
