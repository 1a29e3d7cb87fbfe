// Grouped rows with tinted icon tiles.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { Card, Divider } from './card';
import { Icon, IconTile, type LucideIcon } from './icon';
import { RowLabel } from './row-label';
import { Tappable } from './tappable';
import { Text } from './text';

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="label" tone="muted" headingLevel={2} className="px-2">
          {title}
        </Text>
      )}
      <Card className="gap-0 py-1">
        {Children.toArray(children).flatMap((row, index) => [index > 0 && <Divider key={index} />, row])}
      </Card>
    </View>
  );
}

interface MenuRowProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  hint?: string;
  /** A value or a badge. In a row without `onPress` it may be a button. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function MenuRow({ icon, tone, label, hint, trailing, onPress }: MenuRowProps): ReactElement {
  const Surface = onPress ? Tappable : View;
  return (
    <Surface className="flex-row items-center gap-3 py-2.5" onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <RowLabel label={label} hint={hint} />
      {trailing}
      {onPress && <Icon icon={ChevronRight} tone="edge" size={18} />}
    </Surface>
  );
}
