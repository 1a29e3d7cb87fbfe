// A tinted box for a tip, a warning or a failure. A red one is announced at once.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { cx } from '@/src/utils/class-names';
import { Icon, TINTS, type LucideIcon } from './icon';
import { Text } from './text';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  className?: string;
  /** Goes under the text: a button, some figures. */
  children?: ReactNode;
}

export function Notice({ tone = 'green', icon, title, message, className, children }: NoticeProps): ReactElement {
  const isFailure = tone === 'red';
  return (
    <View
      role={isFailure ? 'alert' : undefined}
      className={cx('flex-row gap-2.5 rounded-2xl p-3.5', TINTS[tone], className)}
    >
      <Icon icon={icon ?? (isFailure ? CircleAlert : Info)} tone={tone} />
      <View className="flex-1 gap-1">
        {title !== undefined && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="small" tone={title === undefined ? tone : 'ink'}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

export function FailureNotice({ message }: { message?: string }): ReactElement | null {
  return message ? <Notice tone="red" message={message} /> : null;
}
