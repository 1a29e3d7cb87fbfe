// Reviews one under another, for a card.
import type { Review } from '@carpool/domain/contracts/review-contract';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Divider } from '@/components/card';
import { RowLabel } from '@/components/row-label';
import { Stars } from '@/components/stars';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import { toPhoneTime } from '@/src/utils/calendar';

export function ReviewRows({ reviews }: { reviews: Review[] }): ReactElement[] {
  const { t, format } = useI18n();
  return reviews.map(({ id, author, authorRole, stars, text, createdAt }, index) => (
    <Fragment key={id}>
      {index > 0 && <Divider />}
      <View className="gap-2">
        <View className="flex-row items-center gap-3">
          <Avatar person={author} size={40} />
          <RowLabel
            label={namePerson(author, { t })}
            hint={`${t(`common.roles.${authorRole}`)} · ${format.date(toPhoneTime(createdAt), 'month')}`}
          />
        </View>
        <Stars value={stars} />
        {text !== '' && <Text>{text}</Text>}
      </View>
    </Fragment>
  ));
}
