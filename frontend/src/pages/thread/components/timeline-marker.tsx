// What stands between the bubbles: a day, the start of what is unread, or a system line.
import type { Line } from '@carpool/domain/contracts/chat-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/card';
import { TINTS } from '@/components/icon';
import { Text } from '@/components/text';
import type { Tone } from '@/config/theme';
import { describeMessage, nameDay } from '@/src/i18n/chat-wording';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import type { TimelineRow } from '@/src/utils/timeline';

const LINE_TONES: Partial<Record<Line['code'], Tone>> = {
  accepted: 'green',
  pickup_moved: 'amber',
  dropoff_moved: 'amber',
  automatic_reply: 'blue',
  declined: 'red',
  expired: 'red',
  capture_failed: 'red',
  cancelled_by_driver: 'red',
  cancelled_by_passenger: 'red',
};

interface TimelineMarkerProps {
  row: Exclude<TimelineRow, { kind: 'bubble' }>;
  today: string;
}

export function TimelineMarker({ row, today }: TimelineMarkerProps): ReactElement {
  const i18n = useI18n();
  if (row.kind === 'line') {
    const tone = (row.message.line && LINE_TONES[row.message.line.code]) ?? 'grey';
    return (
      <View className={cx('my-1.5 max-w-[90%] self-center rounded-2xl px-3 py-1.5', TINTS[tone])}>
        <Text variant="caption" tone={tone} className="text-center font-semibold">
          {describeMessage(row.message, i18n)}
        </Text>
      </View>
    );
  }
  const isUnread = row.kind === 'unread';
  const rule = <Divider className={cx('flex-1', isUnread && 'bg-brand')} />;
  return (
    <View className="flex-row items-center gap-3 py-2">
      {rule}
      <Text variant="caption" tone={isUnread ? 'green' : 'muted'}>
        {isUnread ? i18n.t('chat.newMessages') : nameDay(row.date, today, i18n)}
      </Text>
      {rule}
    </View>
  );
}
