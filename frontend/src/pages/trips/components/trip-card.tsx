// The frame of a card in Trips: a tinted status strip, a body that opens it, and a split footer of actions.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { TINTS } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text, type TextTone } from '@/components/text';
import type { StatusText } from '@/src/i18n/booking-text';
import { cx } from '@/src/utils/class-names';

interface CardAction {
  label: string;
  tone?: TextTone;
  onPress: () => void;
}

interface TripCardProps {
  status: StatusText;
  date: string;
  onPress: () => void;
  /** `false` stands for an action that doesn't apply. */
  actions: (CardAction | false)[];
  children: ReactNode;
}

export function TripCard({ status, date, onPress, actions, children }: TripCardProps): ReactElement {
  const shown = actions.filter((action) => action !== false);
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <Tappable onPress={onPress}>
        <View className={cx('flex-row flex-wrap justify-between gap-x-3 px-4 py-2.5', TINTS[status.tone])}>
          <Text variant="label" tone={status.tone} className="font-bold">
            {status.label}
          </Text>
          <Text variant="label">{date}</Text>
        </View>
        <View className="gap-3 p-4">{children}</View>
      </Tappable>
      {shown.length > 0 && (
        <View className="flex-row border-t border-line">
          {shown.map((action, index) => (
            <Tappable
              key={action.label}
              className={cx('min-h-12 flex-1 justify-center px-2 py-1', index > 0 && 'border-l border-line')}
              onPress={action.onPress}
            >
              <Text variant="label" tone={action.tone ?? 'green'} className="text-center">
                {action.label}
              </Text>
            </Tappable>
          ))}
        </View>
      )}
    </Card>
  );
}
