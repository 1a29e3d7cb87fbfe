// Stands beside a Book or Publish button that an unverified user can't press, and leads to the identity check.
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useMe } from '@/src/hooks/use-me';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { MenuRow } from './menu';

export function VerifyFirst(): ReactElement | null {
  const { t } = useI18n();
  const { idStatus } = useMe();
  const navigation = useAppNavigation();
  if (idStatus === 'verified') return null;
  return (
    <MenuRow
      icon={ShieldAlert}
      tone="amber"
      label={t('common.verifyIdentity')}
      hint={t(idStatus === 'pending' ? 'search.verify.pending' : 'search.verify.hint')}
      onPress={() => navigation.navigate('Identity')}
    />
  );
}
