// Places in order beside a rail of dots: green for the start, orange for the end, a ship for a ferry.
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/src/utils/class-names';
import { Icon } from './icon';
import { Text } from './text';

const DOTS = {
  origin: 'h-3 w-3 bg-brand',
  stop: 'h-2.5 w-2.5 border-2 border-edge bg-card',
  destination: 'h-3 w-3 bg-destination',
};

export interface RailStop {
  label: string;
  detail?: string;
  /** Already formatted. */
  time?: string;
  /** By default the first is the origin and the last the destination. */
  kind?: keyof typeof DOTS | 'ferry';
  /** Goes under the text. */
  extra?: ReactNode;
}

export function RouteRail({ stops }: { stops: readonly RailStop[] }): ReactElement {
  return (
    <View>
      {stops.map(({ label, detail, time, kind, extra }, index) => {
        const [isFirst, isLast] = [index === 0, index === stops.length - 1];
        const dot = kind ?? (isFirst ? 'origin' : isLast ? 'destination' : 'stop');
        const variant = dot === 'origin' || dot === 'destination' ? 'strong' : 'body';
        return (
          <View key={index} className="flex-row gap-3">
            <View className="w-3 items-center">
              <View className={cx('w-0.5', dot === 'ferry' ? 'h-1' : 'h-1.5', !isFirst && 'bg-line')} />
              {dot === 'ferry' ? (
                <Icon icon={Ship} tone="blue" size={16} />
              ) : (
                <View className={cx('rounded-full', DOTS[dot])} />
              )}
              {!isLast && <View className="w-0.5 flex-1 bg-line" />}
            </View>
            <View className={cx('flex-1', !isLast && 'pb-3')}>
              <View className="flex-row items-start justify-between gap-3">
                <Text variant={variant} className="flex-1">
                  {label}
                </Text>
                {time !== undefined && <Text variant={variant}>{time}</Text>}
              </View>
              {detail !== undefined && (
                <Text variant="small" tone="muted">
                  {detail}
                </Text>
              )}
              {extra}
            </View>
          </View>
        );
      })}
    </View>
  );
}
