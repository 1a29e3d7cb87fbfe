// Earnings by month, six bars at a time so that each is wide enough to tap.
import type { Earnings } from '@carpool/domain/contracts/earnings-contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';

const BARS = 6;
const TALLEST = 96;
const SHORTEST = 3;

export function MonthChart({ months }: Pick<Earnings, 'months'>): ReactElement {
  const { t, format } = useI18n();
  const [chosen, choose] = useState(months.length - 1);
  const first = chosen - (chosen % BARS);
  const mostCents = Math.max(1, ...months.map(({ earnedCents }) => earnedCents));
  const bars = months.map(({ month, earnedCents }) => ({
    name: format.date(`${month}-01`, 'month'),
    tick: format.date(`${month}-01`, 'shortMonth'),
    amount: format.money(earnedCents),
    height: Math.max(SHORTEST, (TALLEST * earnedCents) / mostCents),
  }));
  return (
    <Card title={t('wallet.earnings.byMonth')}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="price">{bars[chosen]?.amount}</Text>
          <Text variant="small" tone="muted">
            {bars[chosen]?.name}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('wallet.earnings.earlier')}
          disabled={first === 0}
          onPress={() => choose(first - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('wallet.earnings.later')}
          disabled={first + BARS >= months.length}
          onPress={() => choose(first + 2 * BARS - 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('wallet.earnings.byMonth')} className="-mx-2 flex-row">
        {bars.slice(first, first + BARS).map(({ name, tick, amount, height }, index) => {
          const selected = first + index === chosen;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={selected}
              aria-label={`${name}, ${amount}`}
              className="flex-1 items-center gap-1.5"
              onPress={() => choose(first + index)}
            >
              <View className="justify-end" style={{ height: TALLEST }}>
                <View className={cx('w-7 rounded-t-lg', selected ? 'bg-primary' : 'bg-edge')} style={{ height }} />
              </View>
              <Text variant="caption" tone={selected ? 'green' : 'muted'} numberOfLines={1}>
                {tick}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Card>
  );
}
