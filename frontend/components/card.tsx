// A white card, with an optional title, and the hairline that divides its rows.
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cx } from '@/src/utils/class-names';
import { Tappable } from './tappable';
import { Text } from './text';

interface CardProps extends ViewProps {
  title?: string;
  /** Stands opposite the title. */
  action?: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
}

export function Card({ title, action, className, children, ...props }: CardProps): ReactElement {
  const Surface = props.onPress ? Tappable : View;
  return (
    <Surface className={cx('gap-3 rounded-[20px] border border-line bg-card p-4', className)} {...props}>
      {title !== undefined && (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="strong" headingLevel={2} className="shrink font-bold">
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </Surface>
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={cx('h-px bg-line', className)} />;
}
