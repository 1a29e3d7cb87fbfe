// Leads to the user's support thread, for pages and links that don't know its id.
import { useEffect, type ReactElement } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useInbox } from '@/src/hooks/use-inbox';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

export function SupportPage(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const inbox = useInbox();
  const id = inbox.data?.find(({ thread }) => thread.kind === 'support')?.thread.id;
  useEffect(() => {
    if (id) navigation.replace('Thread', { id });
  }, [navigation, id]);
  return (
    <Screen title={t('chat.support')}>
      <QueryState query={inbox}>{() => null}</QueryState>
    </Screen>
  );
}
