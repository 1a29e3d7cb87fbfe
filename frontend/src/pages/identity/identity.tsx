// Identity verification: the form, or where the check stands.
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Headset from 'lucide-react-native/icons/headset';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useMe } from '@/src/hooks/use-me';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { IdentityForm } from './components/identity-form';

const OUTCOMES = {
  pending: { icon: Hourglass, tone: 'amber' },
  verified: { icon: BadgeCheck, tone: 'green' },
  failed: { icon: Headset, tone: 'red' },
} as const;

export function IdentityPage(): ReactElement {
  const { t } = useI18n();
  const { idStatus, idTriesLeft } = useMe();
  const navigation = useAppNavigation();
  if (idStatus === 'none' || (idStatus === 'failed' && idTriesLeft > 0)) return <IdentityForm />;

  const next = (): void => (idStatus === 'failed' ? navigation.replace('Support') : navigation.goBack());
  return (
    <Screen
      title={t('account.identity.title')}
      footer={<Button label={t(`account.identity.${idStatus}.next`)} onPress={next} />}
    >
      <EmptyState
        {...OUTCOMES[idStatus]}
        title={t(`account.identity.${idStatus}.title`)}
        message={t(`account.identity.${idStatus}.message`)}
      />
    </Screen>
  );
}
