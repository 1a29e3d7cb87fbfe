// Someone's latest reviews, for their profile.
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';
import { useReviews } from '@/src/hooks/use-reviews';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { ReviewRows } from './review-rows';

const SHOWN_COUNT = 3;

export function RecentReviews({ userId }: { userId: string }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Card title={t('account.profile.reviews')}>
      <QueryState query={useReviews(userId)}>
        {({ pages }) => {
          const reviews = pages.flatMap((page) => page.reviews);
          return (
            <>
              {reviews.length === 0 && <Text tone="muted">{t('common.noReviews')}</Text>}
              <ReviewRows reviews={reviews.slice(0, SHOWN_COUNT)} />
              {reviews.length > SHOWN_COUNT && (
                <Button
                  label={t('safety.reviews.all')}
                  variant="secondary"
                  size="small"
                  onPress={() => navigation.navigate('Reviews', { userId })}
                />
              )}
            </>
          );
        }}
      </QueryState>
    </Card>
  );
}
