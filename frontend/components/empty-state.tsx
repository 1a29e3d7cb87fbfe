// What stands in for content that isn't there, and says what to do next.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { IconTile, type LucideIcon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The way forward: usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <IconTile icon={icon} tone={tone} size={72} round />
      <Text variant="heading" headingLevel={2} className="pt-2 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="max-w-xs text-center">
          {message}
        </Text>
      )}
      {children ? <View className="max-w-full gap-2 pt-3">{children}</View> : null}
    </View>
  );
}
