// All the reviews that someone has received.
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { LoadMore } from '@/components/load-more';
import { PersonRow } from '@/components/person-row';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { usePublicProfile } from '@/src/hooks/use-account';
import { useReviews } from '@/src/hooks/use-reviews';
import { useI18n } from '@/src/i18n/i18n';
import type { PageProps } from '@/src/router/routes';
import { ReviewRows } from './components/review-rows';

export function ReviewsPage({ route }: PageProps<'Reviews'>): ReactElement {
  const { t } = useI18n();
  const person = usePublicProfile(route.params.userId).data;
  const query = useReviews(route.params.userId);
  return (
    <Screen title={t('account.profile.reviews')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ pages }) => {
          const reviews = pages.flatMap((page) => page.reviews);
          if (reviews.length === 0)
            return (
              <EmptyState
                icon={Star}
                tone="amber"
                title={t('common.noReviews')}
                message={t('safety.reviews.noneHint')}
              />
            );
          return (
            <>
              {person && (
                <Card>
                  <PersonRow person={person} />
                </Card>
              )}
              <Card>
                <ReviewRows reviews={reviews} />
              </Card>
              <LoadMore query={query} />
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
