// Asks before a page with unsaved typing is left.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/components/confirm-dialog';
import { useI18n } from '../i18n/i18n';

export function useDiscardGuard(hasChanges: boolean): void {
  const { t } = useI18n();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.yes'),
      cancelLabel: t('common.discard.no'),
      destructive: true,
    }).then((agreed) => agreed && navigation.dispatch(data.action));
  });
}
