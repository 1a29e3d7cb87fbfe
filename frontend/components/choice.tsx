// Rows that are on or off: a switch, a checkbox, and a card among several.
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { cx } from '@/src/utils/class-names';
import { Icon, IconTile, type LucideIcon } from './icon';
import { RowLabel } from './row-label';
import { Tappable } from './tappable';
import { Text } from './text';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: ToggleProps & { hint?: string }): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      className="flex-row items-center gap-3"
      onPress={() => onChange(!value)}
    >
      <RowLabel label={label} hint={hint} />
      <View className={cx('h-8 w-[52px] justify-center rounded-full px-1', value ? 'items-end bg-primary' : 'bg-edge')}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Tappable>
  );
}

function Mark({ checked, className }: { checked: boolean; className: string }): ReactElement {
  return (
    <View
      className={cx(
        'h-6 w-6 items-center justify-center border-2',
        checked ? 'border-primary bg-primary' : 'border-edge',
        className,
      )}
    >
      {checked && <Icon icon={Check} tone="on-primary" size={14} strokeWidth={3.5} />}
    </View>
  );
}

export function CheckRow({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      className="flex-row items-center gap-3"
      onPress={() => onChange(!value)}
    >
      <Mark checked={value} className="rounded-md" />
      <Text variant="small" className="flex-1">
        {label}
      </Text>
    </Tappable>
  );
}

export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {children}
    </View>
  );
}

interface RadioCardProps {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Stands first, where there is no icon. */
  leading?: ReactNode;
  /** Stands before the mark: a price, a badge. */
  trailing?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function RadioCard({
  label,
  hint,
  icon,
  tone,
  leading,
  trailing,
  selected,
  disabled,
  onPress,
}: RadioCardProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      className={cx(
        'flex-row items-center gap-3 rounded-2xl bg-card',
        selected ? 'border-2 border-primary p-[11px]' : 'border border-line p-3',
        disabled && 'opacity-50',
      )}
      onPress={onPress}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <RowLabel label={label} hint={hint} />
      {trailing}
      <Mark checked={selected} className="rounded-full" />
    </Tappable>
  );
}
