// The current offers. One for a route searches it; the others open Rewards.
import type { Promo } from '@carpool/domain/contracts/promo-contract';
import Gift from 'lucide-react-native/icons/gift';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useOffers } from '@/src/hooks/use-offers';
import type { SearchForm } from '@/src/hooks/use-search-form';
import { useI18n } from '@/src/i18n/i18n';
import { describePromo } from '@/src/i18n/promo-text';
import { useAppNavigation } from '@/src/router/navigation';
import { cx } from '@/src/utils/class-names';

function Offer({ promo, className, onPress }: { promo: Promo; className?: string; onPress: () => void }): ReactElement {
  const { name, title, conditions } = describePromo(promo, useI18n());
  return (
    <Tappable
      className={cx('flex-row items-center gap-3 rounded-[20px] bg-orange-tint px-4 py-3', className)}
      onPress={onPress}
    >
      <Icon icon={promo.kind === 'campaign' ? TicketPercent : Gift} tone="orange" size={28} />
      <View className="flex-1">
        <Text variant="strong" tone="orange" className="font-bold">{`${title} · ${name}`}</Text>
        <Text variant="small">{conditions}</Text>
      </View>
    </Tappable>
  );
}

export function Offers({ onSearch }: { onSearch: SearchForm['search'] }): ReactElement | null {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const offers = useOffers();
  if (offers.length === 0) return null;
  const open = ({ route }: Promo): void =>
    route ? onSearch({ from: route.from.placeId, to: route.to.placeId }) : navigation.navigate('Rewards');
  const isAlone = offers.length === 1;
  const cards = offers.map((promo) => (
    <Offer key={promo.code} promo={promo} className={cx(!isAlone && 'w-[272px]')} onPress={() => open(promo)} />
  ));
  return (
    <View className="gap-2">
      <Text variant="label" tone="muted" headingLevel={2} className="px-2">
        {t('search.offers')}
      </Text>
      {isAlone ? (
        cards
      ) : (
        <View className="-mx-4">
          <ChipRow scroll>{cards}</ChipRow>
        </View>
      )}
    </View>
  );
}
