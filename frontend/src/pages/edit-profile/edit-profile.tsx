// Changing the profile.
import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { SubmitButton } from '@/components/submit-button';
import { useLeaveOnSave } from '@/src/hooks/use-leave-on-save';
import { useProfileForm } from '@/src/hooks/use-profile-form';
import { useI18n } from '@/src/i18n/i18n';
import { ProfileFields } from './components/profile-fields';

export function EditProfilePage(): ReactElement {
  const { t } = useI18n();
  const form = useProfileForm();
  useLeaveOnSave(form);
  return (
    <Screen title={t('account.edit.title')} footer={<SubmitButton label={t('common.save')} form={form} />}>
      <ProfileFields form={form} />
    </Screen>
  );
}
