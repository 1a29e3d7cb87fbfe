// A person's photo or initials, with a green tick once their identity is verified.
import type { Person } from '@carpool/domain/contracts/user-contract';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { API_URL } from '@/config/api-url';
import { useI18n } from '@/src/i18n/i18n';
import { Icon } from './icon';
import { Text } from './text';

function toInitials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  return words.map((word) => /\p{L}/u.exec(word)?.[0].toUpperCase() ?? '').join('');
}

interface AvatarProps {
  person: Pick<Person, 'name' | 'photoUrl'> & Partial<Pick<Person, 'idStatus'>>;
  size?: number;
}

export function Avatar({ person, size = 48 }: AvatarProps): ReactElement {
  const { t } = useI18n();
  const initials = toInitials(person.name);
  const tickSize = Math.max(18, size * 0.3);
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden className="flex-1 items-center justify-center overflow-hidden rounded-full bg-green-tint">
        {initials ? (
          <Text
            tone="green"
            allowFontScaling={false}
            className="font-bold"
            style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon icon={UserRound} tone="green" size={size / 2} />
        )}
        {person.photoUrl !== null && (
          <Image source={API_URL + person.photoUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )}
      </View>
      {person.idStatus === 'verified' && (
        <View
          role="img"
          aria-label={t('common.verified')}
          className="absolute -bottom-0.5 -right-0.5 items-center justify-center rounded-full border-2 border-card bg-primary"
          style={{ width: tickSize, height: tickSize }}
        >
          <Icon icon={Check} tone="on-primary" size={tickSize * 0.55} strokeWidth={4} />
        </View>
      )}
    </View>
  );
}
