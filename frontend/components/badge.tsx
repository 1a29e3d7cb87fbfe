// Small tinted pills that state a fact: a status, a duration, an unread count.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { cx } from '@/src/utils/class-names';
import { Icon, TINTS, type LucideIcon } from './icon';
import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'grey', icon, className }: BadgeProps): ReactElement {
  return (
    <View className={cx('max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1', TINTS[tone], className)}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, className }: { count: number; className?: string }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className={cx('min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5', className)}>
      <Text variant="caption" tone="on-primary" className="font-bold">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
