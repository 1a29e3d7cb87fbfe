// The car from above, with the seats to choose from. Seat 1 is beside the driver.
import { cva } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useColours } from '@/src/hooks/use-colours';
import type { RideChoice } from '@/src/hooks/use-ride-choice';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';

const BACK_ROWS = [
  [2, 3, 4],
  [5, 6, 7],
];
const STATES = ['chosen', 'free', 'taken'] as const;
const SEAT_SHAPE = 'h-12 w-12 items-center justify-center rounded-b-2xl rounded-t-lg';

const seatColours = cva('border', {
  variants: {
    state: { chosen: 'border-primary bg-primary', free: 'border-edge bg-card', taken: 'border-line bg-line' },
  },
});

function Seat({ seat, choice }: { seat: number; choice: RideChoice }): ReactElement {
  const { t } = useI18n();
  const isChosen = choice.seats.seatNumbers.includes(seat);
  const isFree = choice.ride.freeSeats.includes(seat);
  const name = t(seat === 1 ? 'search.seatMap.front' : 'search.seatMap.back', { seat });
  return (
    <Tappable
      role="checkbox"
      aria-label={isFree ? name : `${name}, ${t('search.seatMap.taken')}`}
      aria-checked={isChosen}
      disabled={!isFree}
      className={cx(SEAT_SHAPE, seatColours({ state: isChosen ? 'chosen' : isFree ? 'free' : 'taken' }), 'border-b-4')}
      onPress={() => choice.toggleSeat(seat)}
    >
      {isFree ? (
        <View className="flex-row items-center gap-0.5">
          {isChosen && <Icon icon={Check} tone="on-primary" size={14} strokeWidth={3.5} />}
          <Text variant="strong" tone={isChosen ? 'on-primary' : 'ink'} maxFontSizeMultiplier={1.4}>
            {seat}
          </Text>
        </View>
      ) : (
        <Icon icon={UserRound} />
      )}
    </Tappable>
  );
}

function SteeringWheel(): ReactElement {
  const { muted } = useColours();
  return (
    <View aria-hidden className={SEAT_SHAPE}>
      <Svg width={32} height={32} viewBox="0 0 24 24" fill="none" stroke={muted} strokeWidth={1.75}>
        <Circle cx={12} cy={12} r={10} />
        <Circle cx={12} cy={12} r={2.5} />
        <Path d="M2.2 10.5 9.5 12M21.8 10.5 14.5 12M12 14.5V22" />
      </Svg>
    </View>
  );
}

export function SeatMap({ seatsTotal, choice }: { seatsTotal: number; choice: RideChoice }): ReactElement {
  const { t } = useI18n();
  const rows = BACK_ROWS.map((row) => row.filter((seat) => seat <= seatsTotal)).filter((row) => row.length > 0);
  return (
    <Card title={t('search.seatMap.title')}>
      <View className="items-center gap-3">
        <View className="w-48 gap-2.5 rounded-b-[32px] rounded-t-[56px] border-2 border-line bg-page p-3.5 pb-5">
          <View className="mx-1.5 mt-2 h-6 rounded-b-md rounded-t-[28px] bg-blue-tint" />
          <View className="flex-row justify-between">
            <SteeringWheel />
            <Seat seat={1} choice={choice} />
          </View>
          {rows.map((row) => (
            <View key={row[0]} className="flex-row justify-between">
              {row.map((seat) => (
                <Seat key={seat} seat={seat} choice={choice} />
              ))}
            </View>
          ))}
        </View>
        <View aria-hidden className="flex-row flex-wrap justify-center gap-x-5">
          {STATES.map((state) => (
            <View key={state} className="flex-row items-center gap-2">
              <View className={cx('h-4 w-4 rounded', seatColours({ state }))} />
              <Text variant="small" tone="muted">
                {t(`search.seatMap.${state}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
