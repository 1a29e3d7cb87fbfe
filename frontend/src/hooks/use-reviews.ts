// Someone's reviews, and the form that writes one.
import { reviewDraftSchema, type ReviewDraft } from '@carpool/domain/contracts/review-contract';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { showToast } from '@/components/toast';
import { reviewBooking, reviewsQuery, type ReviewPage } from '../api/review-api';
import { useI18n } from '../i18n/i18n';
import { useLeaveOnSave } from './use-leave-on-save';
import { useSchemaForm, type SchemaForm } from './use-schema-form';

export function useReviews(userId: string): UseInfiniteQueryResult<InfiniteData<ReviewPage>> {
  return useInfiniteQuery(reviewsQuery(userId));
}

export function useReviewForm(bookingId: string): SchemaForm<ReviewDraft> {
  const { t } = useI18n();
  const form = useSchemaForm(reviewDraftSchema, { stars: 0, text: '' }, async (draft) => {
    await reviewBooking(bookingId, draft);
    showToast(t('safety.review.thanks'));
  });
  useLeaveOnSave(form);
  return form;
}
