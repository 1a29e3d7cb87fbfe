// What can be done with one message: copy it, report it, or take it back before it has gone.
import type { Message } from '@carpool/domain/contracts/chat-contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showError, showToast } from '@/components/toast';
import { useChat, useChatState } from '@/src/hooks/use-chat';
import { useI18n } from '@/src/i18n/i18n';
import type { BubbleRow } from '@/src/utils/timeline';

interface MessageActionsProps {
  row: BubbleRow;
  onReport?: (message: Message) => void;
  onClose: () => void;
}

export function MessageActions({ row, onReport, onClose }: MessageActionsProps): ReactElement {
  const { t } = useI18n();
  const chat = useChat();
  const { body, message, outgoing, delivery } = row;
  // Once connected, a pending message is on its way and can't be taken back.
  const isHeldBack = useChatState(({ connected, outbox }) => !connected && outbox.some((held) => held === outgoing));
  const closing = (act: () => unknown) => (): void => {
    onClose();
    act();
  };
  const copy = (): Promise<void> => setStringAsync(body).then(() => showToast(t('chat.copied')), showError);
  return (
    <Sheet open title={t('chat.message')} onClose={onClose}>
      <Text tone="muted" numberOfLines={4} selectable>
        {body}
      </Text>
      <MenuGroup>
        <MenuRow icon={Copy} label={t('chat.copy')} onPress={closing(copy)} />
        {message && !delivery && onReport && (
          <MenuRow
            icon={Flag}
            tone="amber"
            label={t('chat.report.message')}
            onPress={closing(() => onReport(message))}
          />
        )}
        {outgoing && isHeldBack && (
          <MenuRow icon={Trash} tone="red" label={t('chat.delete')} onPress={closing(() => chat.discard(outgoing))} />
        )}
      </MenuGroup>
    </Sheet>
  );
}
