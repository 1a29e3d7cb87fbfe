// Deleting the account, after saying what that does.
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useDeleteAccount } from '@/src/hooks/use-account';
import { useI18n } from '@/src/i18n/i18n';

const EFFECTS = [
  { key: 'cancelled', icon: CalendarX, tone: 'orange' },
  { key: 'erased', icon: Eraser, tone: 'red' },
  { key: 'kept', icon: ReceiptText, tone: 'grey' },
] as const;

export function DeleteAccountPage(): ReactElement {
  const { t } = useI18n();
  const deletion = useDeleteAccount();
  const footer = (
    <Button label={t('account.deletion.action')} variant="danger" busy={deletion.isPending} onPress={deletion.start} />
  );
  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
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
      <Notice tone="amber" message={t('account.deletion.payouts')} />
    </Screen>
  );
}
