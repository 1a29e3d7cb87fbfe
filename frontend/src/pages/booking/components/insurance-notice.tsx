// The insurance that comes with a ride, in the operator's own words.
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Notice } from '@/components/notice';
import { useTerms } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';

export function InsuranceNotice(): ReactElement | null {
  const { t } = useI18n();
  const insurance = useTerms().data?.insurance;
  if (insurance === undefined) return null;
  return (
    <Notice
      tone="blue"
      icon={ShieldCheck}
      title={insurance ? t('booking.insurance.by', { insurer: insurance.insurer }) : t('booking.insurance.title')}
      message={insurance?.wording ?? t('booking.insurance.notSet')}
    />
  );
}
