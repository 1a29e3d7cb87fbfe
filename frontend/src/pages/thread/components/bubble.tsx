// One text message, with its time and how far it has got.
import { mentionsOutsidePayment } from '@carpool/domain/rules/message-rules';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon, type LucideIcon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { Outgoing } from '@/src/chat/chat-state';
import { useChat } from '@/src/hooks/use-chat';
import { useI18n } from '@/src/i18n/i18n';
import { toPhoneTime } from '@/src/utils/calendar';
import { cx } from '@/src/utils/class-names';
import type { BubbleRow, Delivery } from '@/src/utils/timeline';
import { BUBBLE_INKS, bubbleClasses } from '../thread.style';

const DELIVERY_ICONS: Record<Delivery, LucideIcon> = {
  pending: Clock,
  refused: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

function Refusal({ outgoing }: { outgoing: Outgoing }): ReactElement {
  const { t } = useI18n();
  const chat = useChat();
  return (
    <View className="max-w-[85%] items-end gap-1 pb-1">
      <Text role="alert" variant="small" tone="red" className="text-right">
        {outgoing.refusal}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label={t('chat.delete')} variant="danger" size="small" onPress={() => void chat.discard(outgoing)} />
        <Button label={t('common.retry')} variant="secondary" size="small" onPress={() => void chat.retry(outgoing)} />
      </View>
    </View>
  );
}

interface BubbleProps {
  row: BubbleRow;
  onChoose: (row: BubbleRow) => void;
}

function BubbleView({ row, onChoose }: BubbleProps): ReactElement {
  const { t, format } = useI18n();
  const { body, message, outgoing, delivery, isLatestOwn } = row;
  const state = delivery ?? 'received';
  const ink = BUBBLE_INKS[state];
  const time = message && format.time(toPhoneTime(message.sentAt));
  const status = delivery && t(`chat.delivery.${delivery}`);
  const stamp = [time, (outgoing || isLatestOwn) && status].filter(Boolean).join(' · ');
  return (
    <View className={cx('gap-1 py-0.5', delivery ? 'items-end' : 'items-start')}>
      <Tappable
        aria-label={[delivery ? t('chat.preview.own', { body }) : body, time, status].filter(Boolean).join(', ')}
        accessibilityHint={t('chat.actionsHint')}
        className={cx(bubbleClasses({ state }))}
        onPress={() => onChoose(row)}
        onLongPress={() => onChoose(row)}
      >
        <Text tone={ink} className="max-w-full shrink grow">
          {body}
        </Text>
        <View className="flex-row items-center gap-1 pb-0.5">
          <Text variant="caption" tone={ink === 'ink' ? 'muted' : ink} className="font-normal">
            {stamp}
          </Text>
          {delivery && <Icon icon={DELIVERY_ICONS[delivery]} tone={ink === 'ink' ? 'muted' : ink} size={14} />}
        </View>
      </Tappable>
      {outgoing?.refusal && <Refusal outgoing={outgoing} />}
      {!delivery && mentionsOutsidePayment(body) && (
        <Notice tone="amber" icon={ShieldAlert} message={t('chat.payInApp')} className="mb-1 self-stretch p-3" />
      )}
    </View>
  );
}

/** The rows are rebuilt with each new message, but few of them change. */
export const Bubble = memo(BubbleView, ({ row: before }, { row: after }) =>
  (['message', 'outgoing', 'delivery', 'isLatestOwn'] as const).every((part) => before[part] === after[part]),
);
