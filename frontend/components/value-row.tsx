// A row that shows a chosen value under its label, and opens its picker: a place, a date, a time.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { cx } from '@/src/utils/class-names';
import { IconTile, type LucideIcon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface ValueRowProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value?: string;
  placeholder?: string;
  className?: string;
  onPress: () => void;
}

export function ValueRow({ icon, tone, label, value, placeholder, className, onPress }: ValueRowProps): ReactElement {
  return (
    <Tappable
      aria-label={`${label}, ${value ?? placeholder}`}
      className={cx('flex-row items-center gap-3 py-2.5', className)}
      onPress={onPress}
    >
      <IconTile icon={icon} tone={tone} size={36} round />
      <View className="shrink">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant={value ? 'strong' : 'body'} tone={value ? 'ink' : 'muted'}>
          {value ?? placeholder}
        </Text>
      </View>
    </Tappable>
  );
}
