// A person on green: avatar, name, whether they are verified, and their figures.
import type { PublicProfile } from '@carpool/domain/contracts/user-contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="flex-1 items-center px-1">
      <Text variant="price" tone="on-hero">
        {value}
      </Text>
      <Text variant="caption" tone="on-hero-muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface ProfileHeroProps {
  person: PublicProfile;
  headingLevel: 1 | 2;
  action?: ReactNode;
}

export function ProfileHero({ person, headingLevel, action }: ProfileHeroProps): ReactElement {
  const { t, format } = useI18n();
  const isVerified = person.idStatus === 'verified';
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="rounded-full border-4 border-white/20">
          <Avatar person={{ name: person.name, photoUrl: person.photoUrl }} size={68} />
        </View>
        <View className="flex-1 items-start gap-1.5">
          <Text variant="title" tone="on-hero" headingLevel={headingLevel} className="max-w-full">
            {person.name}
          </Text>
          <View className="max-w-full flex-row items-center gap-1 rounded-full bg-black/20 px-2.5 py-1">
            <Icon icon={isVerified ? BadgeCheck : ShieldAlert} tone="on-hero" size={14} />
            <Text variant="caption" tone="on-hero" className="shrink">
              {t(isVerified ? 'common.verified' : 'account.profile.unverified')}
            </Text>
          </View>
        </View>
        {action}
      </View>
      <View className="flex-row rounded-[20px] bg-black/20 py-3">
        <Figure
          value={person.ratingCount ? `★ ${format.decimal(person.ratingAvg)}` : '–'}
          label={t('account.profile.rating')}
        />
        <View className="w-px bg-white/20" />
        <Figure value={String(person.ratingCount)} label={t('account.profile.reviews')} />
        <View className="w-px bg-white/20" />
        <Figure value={person.createdAt.slice(0, 4)} label={t('account.profile.since')} />
      </View>
    </>
  );
}
