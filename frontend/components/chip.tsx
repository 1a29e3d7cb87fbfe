// Pills that can be tapped, and the row that holds them.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cx } from '@/src/utils/class-names';
import { Icon, type LucideIcon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface ChipProps extends TappableProps {
  label: string;
  icon?: LucideIcon;
  /** Given at all, it makes the chip a checkbox, unless `role` says otherwise. */
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  className,
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? 'green' : 'ink';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={cx(
        'flex-row items-center justify-center gap-1.5 rounded-full border px-4',
        selected ? 'border-primary bg-green-tint' : 'border-line bg-card',
        className,
      )}
      {...props}
    >
      {icon && <Icon icon={icon} tone={selected ? 'green' : 'muted'} size={16} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Wraps its chips or badges, or with `scroll` runs them off the edge of the screen. */
export function ChipRow({ scroll, children }: { scroll?: boolean; children: ReactNode }): ReactElement {
  if (!scroll) return <View className="flex-row flex-wrap items-center gap-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
