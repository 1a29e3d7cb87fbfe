// A person as others see them: avatar, name and rating.
import type { Person } from '@carpool/domain/contracts/user-contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/src/i18n/i18n';
import { namePerson } from '@/src/i18n/person-text';
import { Avatar } from './avatar';
import { Rating } from './stars';
import { Tappable } from './tappable';
import { Text } from './text';

interface PersonRowProps {
  person: Person;
  /** Stands at the end of the row, outside what `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PersonRow({ person, trailing, onPress }: PersonRowProps): ReactElement {
  const i18n = useI18n();
  const Surface = onPress ? Tappable : View;
  return (
    <View className="flex-row items-center gap-3">
      <Surface className="flex-1 flex-row items-center gap-3" onPress={onPress}>
        <Avatar person={person} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {namePerson(person, i18n)}
          </Text>
          <Rating person={person} />
        </View>
      </Surface>
      {trailing}
    </View>
  );
}
