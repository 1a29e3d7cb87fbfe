// The button at the end of a paged list, for as long as there is another page.
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useI18n } from '@/src/i18n/i18n';
import { describeError } from '@/src/utils/api-error';
import { Button } from './button';
import { FailureNotice } from './notice';

export function LoadMore({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useI18n();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <FailureNotice message={describeError(query.error)} />}
      <Button
        label={t('common.showMore')}
        variant="secondary"
        size="small"
        busy={query.isFetchingNextPage}
        disabled={query.isPaused}
        onPress={() => void query.fetchNextPage()}
      />
    </>
  );
}
