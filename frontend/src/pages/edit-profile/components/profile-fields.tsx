// The fields of a profile: photo, name, role and preferences.
import type { Role } from '@carpool/domain/contracts/user-contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Armchair from 'lucide-react-native/icons/armchair';
import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RadioCard, RadioGroup } from '@/components/choice';
import { FieldError } from '@/components/field';
import { FormInput } from '@/components/input';
import { PreferenceChips } from '@/components/preferences';
import { Text } from '@/components/text';
import { useMe } from '@/src/hooks/use-me';
import { useProfilePhoto, type ProfileForm } from '@/src/hooks/use-profile-form';
import { useI18n } from '@/src/i18n/i18n';

const ROLE_CHOICES = [
  { key: 'passenger', roles: ['passenger'], icon: Armchair, tone: 'purple' },
  { key: 'driver', roles: ['driver'], icon: CarFront, tone: 'green' },
  { key: 'both', roles: ['driver', 'passenger'], icon: ArrowLeftRight, tone: 'blue' },
] as const satisfies { roles: Role[]; [other: string]: unknown }[];

export function ProfileFields({ form: { control } }: { form: ProfileForm }): ReactElement {
  const { t } = useI18n();
  const { photoUrl } = useMe();
  const photo = useProfilePhoto();
  const name = useWatch({ control, name: 'name' });
  const roles = useController({ control, name: 'roles' });
  const prefs = useController({ control, name: 'prefs' });
  return (
    <>
      <Card className="gap-4">
        <View className="flex-row items-center gap-4">
          <Avatar person={{ name: name.trim(), photoUrl }} size={80} />
          <View className="flex-1 items-start gap-1.5">
            <Button
              label={t(photoUrl ? 'account.edit.changePhoto' : 'account.edit.addPhoto')}
              variant="secondary"
              size="small"
              icon={Camera}
              className="max-w-full"
              busy={photo.isUploading}
              onPress={photo.choose}
            />
            <Text variant="small" tone="muted">
              {t('account.edit.photoHint')}
            </Text>
          </View>
        </View>
        <FormInput
          control={control}
          name="name"
          label={t('account.edit.name')}
          icon={UserRound}
          autoComplete="name"
          autoCapitalize="words"
        />
      </Card>
      <Card title={t('account.edit.role')}>
        <RadioGroup label={t('account.edit.role')}>
          {ROLE_CHOICES.map((choice) => (
            <RadioCard
              key={choice.key}
              icon={choice.icon}
              tone={choice.tone}
              label={t(`account.edit.roles.${choice.key}.label`)}
              hint={t(`account.edit.roles.${choice.key}.hint`)}
              selected={choice.roles.join() === roles.field.value.join()}
              onPress={() => roles.field.onChange([...choice.roles])}
            />
          ))}
        </RadioGroup>
        <FieldError message={roles.fieldState.error?.message} />
      </Card>
      <Card title={t('account.edit.prefs')}>
        <Text variant="small" tone="muted">
          {t('account.edit.prefsHint')}
        </Text>
        <PreferenceChips value={prefs.field.value} onChange={prefs.field.onChange} />
      </Card>
    </>
  );
}
