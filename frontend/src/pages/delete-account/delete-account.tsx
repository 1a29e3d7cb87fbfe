// Deleting the account, after saying what that does.
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useDeleteAccount } from '@/src/hooks/use-account';
import { useUnpaidEarnings } from '@/src/hooks/use-earnings';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

const EFFECTS = [
  { key: 'cancelled', icon: CalendarX, tone: 'orange' },
  { key: 'erased', icon: Eraser, tone: 'red' },
  { key: 'kept', icon: ReceiptText, tone: 'grey' },
] as const;

function EarningsNotice(): ReactElement | null {
  const { t, format } = useI18n();
  const navigation = useAppNavigation();
  const { cents, isPayable } = useUnpaidEarnings();
  if (cents === 0) return null;
  const amount = format.money(cents);
  if (isPayable) return <Notice icon={Landmark} message={t('account.deletion.stillPaid', { amount })} />;
  return (
    <Notice
      tone="red"
      icon={Landmark}
      title={t('account.deletion.unpaid', { amount })}
      message={t('account.deletion.unpaidHint')}
    >
      <Button
        size="small"
        className="mt-1"
        label={t('account.deletion.seeEarnings')}
        onPress={() => navigation.navigate('Earnings')}
      />
    </Notice>
  );
}

export function DeleteAccountPage(): ReactElement {
  const { t } = useI18n();
  const deletion = useDeleteAccount();
  const footer = (
    <Button label={t('account.deletion.action')} variant="danger" busy={deletion.isPending} onPress={deletion.start} />
  );
  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
      <EarningsNotice />
      <MenuGroup>
        {EFFECTS.map(({ key, icon, tone }) => (
          <MenuRow
            key={key}
            icon={icon}
            tone={tone}
            label={t(`account.deletion.${key}.label`)}
            hint={t(`account.deletion.${key}.hint`)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
