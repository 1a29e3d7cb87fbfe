// Rating the other side of a completed booking.
import { MAX_REVIEW_CHARACTERS } from '@carpool/domain/contracts/review-contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { FieldError } from '@/components/field';
import { FormInput } from '@/components/input';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { StarPicker } from '@/components/stars';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { useBooking } from '@/src/hooks/use-booking';
import { useReviewForm } from '@/src/hooks/use-reviews';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import type { PageProps } from '@/src/router/routes';

export function ReviewPage({ route }: PageProps<'Review'>): ReactElement {
  const { t, format } = useI18n();
  const query = useBooking(route.params.bookingId);
  const form = useReviewForm(route.params.bookingId);
  const stars = useController({ control: form.control, name: 'stars' });
  const isOpen = query.data?.actions.includes('review') || form.formState.isSubmitSuccessful;
  return (
    <Screen
      title={t('safety.review.title')}
      footer={isOpen && <SubmitButton label={t('safety.review.send')} form={form} />}
    >
      <QueryState query={query}>
        {({ role, driver, passenger, pickup, dropoff, pickupAt }) => {
          if (!isOpen)
            return (
              <EmptyState
                icon={Star}
                tone="amber"
                title={t('safety.review.closed')}
                message={t('safety.review.closedHint')}
              />
            );
          const person = role === 'driver' ? passenger : driver;
          const question = t('safety.review.question', { name: namePerson(person, { t }) });
          return (
            <>
              <Card className="items-center gap-2 py-6">
                <Avatar person={person} size={72} />
                <Text variant="heading" headingLevel={2} className="max-w-full text-center">
                  {question}
                </Text>
                <Text variant="small" tone="muted" className="text-center">
                  {`${pickup.city} → ${dropoff.city} · ${format.date(pickupAt)}`}
                </Text>
                <StarPicker label={question} value={stars.field.value} onChange={stars.field.onChange} />
                <FieldError message={stars.fieldState.error?.message} />
              </Card>
              <Card>
                <FormInput
                  multiline
                  control={form.control}
                  name="text"
                  label={t('safety.review.text')}
                  hint={t('safety.review.textHint', { max: MAX_REVIEW_CHARACTERS })}
                />
              </Card>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
