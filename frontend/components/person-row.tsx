// A person as others see them: avatar, name and rating.
import type { Person } from '@carpool/domain/contracts/user-contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
  const Surface = onPress ? Tappable : View;
  return (
    <View className="flex-row items-center gap-3">
      <Surface className="flex-1 flex-row items-center gap-3" onPress={onPress}>
        <Avatar person={person} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {person.name}
          </Text>
          <Rating person={person} />
        </View>
      </Surface>
      {trailing}
    </View>
  );
}
