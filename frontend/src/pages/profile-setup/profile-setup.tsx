// The first page of a new account. The identity check follows it.
import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { SubmitButton } from '@/components/submit-button';
import { useSignOut } from '@/src/hooks/use-account';
import { useMe } from '@/src/hooks/use-me';
import { useProfileForm } from '@/src/hooks/use-profile-form';
import { useI18n } from '@/src/i18n/i18n';
import { ProfileFields } from '../edit-profile/components/profile-fields';

export function ProfileSetupPage(): ReactElement {
  const { t, format } = useI18n();
  const { contact } = useMe();
  const form = useProfileForm();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('account.setup.title')}
      subtitle={format.contact(contact)}
      onBack={signOut.start}
      footer={<SubmitButton label={t('account.setup.next')} form={form} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
