// The base of whatever can be tapped: a role, a thumb-sized target and a pressed state.
import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { cx } from '@/src/utils/class-names';

export type TappableProps = Omit<PressableProps, 'onPress'> & { onPress?: () => void };

export function Tappable({ role = 'button', className, onPress, ...props }: TappableProps): ReactElement {
  // react-native-web answers the space bar on buttons only.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: { key?: string; preventDefault: () => void }): void => {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      role={role}
      className={cx('min-h-11 min-w-11 active:opacity-70', className)}
      onPress={() => onPress?.()}
      {...spaceBar}
      {...props}
    />
  );
}
