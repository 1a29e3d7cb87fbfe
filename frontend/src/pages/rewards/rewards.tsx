// Rewards: progress to the next loyalty credit, and the promo wallet.
import type { PromoKind, Rewards } from '@carpool/domain/contracts/promo-contract';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Icon, type LucideIcon } from '@/components/icon';
import { MenuGroup, MenuRow } from '@/components/menu';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Tone } from '@/config/theme';
import { useRewards } from '@/src/hooks/use-wallet';
import { useI18n } from '@/src/i18n/i18n';
import { describePromo } from '@/src/i18n/promo-text';
import { cx } from '@/src/utils/class-names';

const LOOKS: Record<PromoKind, { icon: LucideIcon; tone: Tone }> = {
  welcome: { icon: Gift, tone: 'green' },
  loyalty: { icon: Award, tone: 'amber' },
  campaign: { icon: TicketPercent, tone: 'purple' },
};

function LoyaltyCard({ rewards }: { rewards: Rewards }): ReactElement {
  const { t, format } = useI18n();
  const total = rewards.tripsPerCredit;
  const done = total - rewards.tripsToNextCredit;
  return (
    <View className="gap-3 rounded-3xl bg-hero p-5">
      <Text variant="label" tone="on-hero-muted">
        {t('wallet.rewards.completed', { count: rewards.completedTrips })}
      </Text>
      <Text variant="price" tone="on-hero" headingLevel={2}>
        {t('wallet.rewards.next', { count: rewards.tripsToNextCredit, amount: format.money(rewards.creditCents) })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('wallet.rewards.progress', { done, total })}
        className="flex-row justify-between py-1"
      >
        {Array.from({ length: total }, (_stamp, index) => (
          <View
            key={index}
            className={cx(
              'h-11 w-11 items-center justify-center rounded-full',
              index < done ? 'bg-on-hero' : 'border border-dashed border-on-hero-muted bg-black/20',
            )}
          >
            {index < done && <Icon icon={Check} tone="hero" strokeWidth={3} />}
            {index === total - 1 && <Icon icon={Award} tone="on-hero" />}
          </View>
        ))}
      </View>
      <Text variant="small" tone="on-hero-muted">
        {t('wallet.rewards.rule', { total })}
      </Text>
    </View>
  );
}

function PromoWallet({ promos }: Pick<Rewards, 'promos'>): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  if (promos.length === 0) {
    return <EmptyState icon={Gift} title={t('wallet.rewards.emptyTitle')} message={t('wallet.rewards.emptyMessage')} />;
  }
  return (
    <>
      <MenuGroup title={t('wallet.rewards.wallet')}>
        {promos.map((promo) => {
          const { name, title, conditions } = describePromo(promo, i18n);
          return <MenuRow key={promo.code} {...LOOKS[promo.kind]} label={`${name} · ${title}`} hint={conditions} />;
        })}
      </MenuGroup>
      <Text variant="small" tone="muted" className="px-2">
        {t('wallet.rewards.howTo')}
      </Text>
    </>
  );
}

export function RewardsPage(): ReactElement {
  const { t } = useI18n();
  const query = useRewards();
  return (
    <Screen title={t('wallet.rewards.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(rewards) => (
          <>
            <LoyaltyCard rewards={rewards} />
            <PromoWallet promos={rewards.promos} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
