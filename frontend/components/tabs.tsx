// One choice among a few, as pills in a track or as underlined tabs.
import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/src/utils/class-names';
import { CountBadge } from './badge';
import { Tappable } from './tappable';
import { Text } from './text';

const tabClasses = cva('grow flex-row items-center justify-center gap-1.5 px-3 py-1', {
  variants: { variant: { pills: 'rounded-full', underline: 'border-b-2' }, selected: { true: '', false: '' } },
  compoundVariants: [
    { variant: 'pills', selected: true, class: 'bg-primary' },
    { variant: 'underline', selected: true, class: 'border-primary' },
    { variant: 'underline', selected: false, class: 'border-line' },
  ],
});

interface TabsProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'pills' | 'underline';
  className?: string;
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'pills',
  className,
}: TabsProps<Value>): ReactElement {
  const selectedTone = variant === 'pills' ? 'on-primary' : 'green';
  return (
    <View
      role="tablist"
      aria-label={label}
      className={cx('flex-row', variant === 'pills' && 'rounded-full bg-grey-tint', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            className={cx('shrink', tabClasses({ variant, selected }))}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" tone={selected ? selectedTone : 'muted'} className="shrink text-center">
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Tappable>
        );
      })}
    </View>
  );
}
