// A row in a list of money: what it was and how much, with the details under both.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { IconTile, type LucideIcon } from './icon';
import { Tappable } from './tappable';
import { Text, type TextTone } from './text';

interface AmountRowProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  /** Already formatted. */
  amount: string;
  amountTone?: TextTone;
  /** One to a line; those that aren't text are left out. */
  details: (string | false | null)[];
  onPress?: () => void;
}

export function AmountRow({ icon, tone, label, amount, amountTone, details, onPress }: AmountRowProps): ReactElement {
  const Surface = onPress ? Tappable : View;
  return (
    <Surface className="flex-row items-center gap-3 py-2.5" onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text className="flex-1 font-medium">{label}</Text>
          <Text variant="strong" tone={amountTone}>
            {amount}
          </Text>
        </View>
        <Text variant="small" tone="muted">
          {details.filter(Boolean).join('\n')}
        </Text>
      </View>
    </Surface>
  );
}
