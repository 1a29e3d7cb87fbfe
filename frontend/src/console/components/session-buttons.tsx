// Changing the language, and signing out.
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { signOut } from '@/src/api/auth-api';
import { chooseLanguage } from '@/src/hooks/use-account';
import { useAction } from '@/src/hooks/use-action';
import { LANGUAGE_NAMES, useI18n } from '@/src/i18n/i18n';

export function LanguageButton({ variant }: { variant: 'ghost' | 'hero' }): ReactElement {
  const other = useI18n().language === 'en' ? 'fr' : 'en';
  return (
    <Button
      label={LANGUAGE_NAMES[other]}
      icon={Languages}
      variant={variant}
      size="small"
      onPress={() => chooseLanguage(other)}
    />
  );
}

export function SignOutButton(): ReactElement {
  const { t } = useI18n();
  const { mutate, isPending } = useAction(signOut);
  return (
    <Button
      label={t('account.signOut.action')}
      icon={LogOut}
      variant="outline"
      size="small"
      busy={isPending}
      onPress={mutate}
    />
  );
}
