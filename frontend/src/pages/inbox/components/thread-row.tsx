// One thread in the Inbox: who, which trip, the last thing said, and how much is unread.
import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { CountBadge } from '@/components/badge';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Text, type TextTone } from '@/components/text';
import type { InboxRow } from '@/src/hooks/use-inbox';
import { useMe } from '@/src/hooks/use-me';
import { describeMessage, nameDay, nameRide, nameThread } from '@/src/i18n/chat-wording';
import { useI18n, type I18n } from '@/src/i18n/i18n';
import { dateOf, toPhoneTime } from '@/src/utils/calendar';
import { cx } from '@/src/utils/class-names';

function toPreview(row: InboxRow, userId: string, i18n: I18n): { text: string; tone: TextTone } {
  const { last, unsent, draft, isTyping, unread } = row;
  const { t } = i18n;
  if (isTyping) return { text: t('chat.typing'), tone: 'green' };
  if (unread === 0 && unsent?.refusal) return { text: t('chat.preview.refused', { body: unsent.body }), tone: 'red' };
  if (unread === 0 && unsent) return { text: t('chat.preview.pending', { body: unsent.body }), tone: 'muted' };
  if (unread === 0 && draft) return { text: t('chat.preview.draft', { body: draft }), tone: 'orange' };
  if (!last) return { text: t('chat.supportIntro.title'), tone: 'muted' };
  const body = describeMessage(last, i18n);
  const isOwn = last.kind === 'text' && last.senderId === userId;
  return { text: isOwn ? t('chat.preview.own', { body }) : body, tone: unread > 0 ? 'ink' : 'muted' };
}

function toStamp(sentAt: string, today: string, i18n: I18n): string {
  const local = toPhoneTime(sentAt);
  return dateOf(local) === today ? i18n.format.time(local) : nameDay(dateOf(local), today, i18n);
}

interface ThreadRowProps {
  row: InboxRow;
  today: string;
  onPress: () => void;
}

export function ThreadRow({ row, today, onPress }: ThreadRowProps): ReactElement {
  const i18n = useI18n();
  const { thread, last, unread } = row;
  const { other, ride } = thread;
  const name = nameThread(thread, i18n);
  const about = ride ? `${nameRide(ride)} · ${i18n.format.date(ride.pickupAt)}` : i18n.t('chat.supportHours');
  const preview = toPreview(row, useMe().id, i18n);
  const heading = unread > 0 ? `${name}, ${i18n.t('common.unread', { count: unread })}` : name;
  return (
    <Card aria-label={`${heading}, ${about}, ${preview.text}`} className="flex-row items-center p-3" onPress={onPress}>
      {other ? <Avatar person={other} /> : <IconTile icon={Headset} tone="blue" size={48} round />}
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {last && (
            <Text variant="caption" tone={unread > 0 ? 'green' : 'muted'}>
              {toStamp(last.sentAt, today, i18n)}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {about}
        </Text>
        <View className="flex-row items-center gap-2 pt-0.5">
          <Text
            variant="small"
            tone={preview.tone}
            numberOfLines={1}
            className={cx('flex-1', unread > 0 && 'font-semibold')}
          >
            {preview.text}
          </Text>
          <CountBadge count={unread} />
        </View>
      </View>
    </Card>
  );
}
