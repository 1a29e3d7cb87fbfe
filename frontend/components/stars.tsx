// Ratings: a person's average, one review's stars, and the stars that a reviewer taps.
import type { Person } from '@carpool/domain/contracts/user-contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/src/i18n/i18n';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const SCALE = [1, 2, 3, 4, 5];

export function Rating({ person }: { person: Pick<Person, 'ratingAvg' | 'ratingCount'> }): ReactElement {
  const { t, format } = useI18n();
  const [average, count] = [format.decimal(person.ratingAvg), person.ratingCount];
  if (count === 0) {
    return (
      <Text variant="small" tone="muted">
        {t('common.noReviews')}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating', { average, count })}
      className="flex-row items-center gap-1"
    >
      <Icon icon={Star} tone="star" size={14} filled />
      <Text variant="label">{average}</Text>
      <Text variant="small" tone="muted">{`(${count})`}</Text>
    </View>
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useI18n();
  return (
    <View accessible role="img" aria-label={t('common.stars', { count: value })} className="flex-row gap-0.5">
      {SCALE.map((count) => (
        <Icon key={count} icon={Star} tone={count <= value ? 'star' : 'line'} size={16} filled />
      ))}
    </View>
  );
}

interface StarPickerProps {
  label: string;
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ label, value, onChange }: StarPickerProps): ReactElement {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center">
      {SCALE.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('common.stars', { count })}
          className="p-1.5"
          onPress={() => onChange(count)}
        >
          <Icon
            icon={Star}
            tone={count <= value ? 'star' : 'edge'}
            size={36}
            filled={count <= value}
            strokeWidth={1.5}
          />
        </Tappable>
      ))}
    </View>
  );
}
