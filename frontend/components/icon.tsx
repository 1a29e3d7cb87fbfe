// Lucide icons in the theme's colours, bare or on a tinted tile. Screen readers skip them.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Colour, Tone } from '@/config/theme';
import { useColours } from '@/src/hooks/use-colours';
import { cx } from '@/src/utils/class-names';

export type { LucideIcon };

export const TINTS: Record<Tone, string> = {
  green: 'bg-green-tint',
  orange: 'bg-orange-tint',
  blue: 'bg-blue-tint',
  purple: 'bg-purple-tint',
  amber: 'bg-amber-tint',
  red: 'bg-red-tint',
  grey: 'bg-grey-tint',
};

interface IconProps {
  icon: LucideIcon;
  tone?: Colour;
  size?: number;
  filled?: boolean;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, tone = 'muted', size = 20, filled, strokeWidth }: IconProps): ReactElement {
  const colour = useColours()[tone];
  return (
    <View aria-hidden>
      <Glyph color={colour} fill={filled ? colour : 'none'} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'green', size = 40, round }: IconTileProps): ReactElement {
  return (
    <View
      className={cx('items-center justify-center', round ? 'rounded-full' : 'rounded-xl', TINTS[tone])}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
