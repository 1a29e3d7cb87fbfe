// The terms in brief: insurance, price, cancelling, payouts and safety.
import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Headset from 'lucide-react-native/icons/headset';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile, type LucideIcon } from '@/components/icon';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Tone } from '@/config/theme';
import { useTerms } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

const TOPICS = [
  { key: 'price', icon: BadgeDollarSign, tone: 'green' },
  { key: 'cancelling', icon: CalendarX, tone: 'orange' },
  { key: 'driving', icon: Wallet, tone: 'purple' },
  { key: 'safety', icon: ShieldCheck, tone: 'red' },
] as const;

function Topic({
  icon,
  tone,
  title,
  children,
}: {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <Text variant="heading" headingLevel={2} className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function HelpPage(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const terms = useTerms();
  const support = (
    <Button
      label={t('account.help.support')}
      variant="secondary"
      icon={Headset}
      onPress={() => navigation.navigate('Support')}
    />
  );
  return (
    <Screen title={t('account.help.title')} footer={support}>
      <Topic icon={Umbrella} tone="blue" title={t('account.help.insurance')}>
        <QueryState query={terms}>
          {({ insurance }) => (
            <>
              {insurance && <Text variant="strong">{insurance.insurer}</Text>}
              <Text tone="muted">{insurance?.wording ?? t('account.help.noInsurance')}</Text>
            </>
          )}
        </QueryState>
      </Topic>
      {TOPICS.map(({ key, icon, tone }) => (
        <Topic key={key} icon={icon} tone={tone} title={t(`account.help.${key}.title`)}>
          {t(`account.help.${key}.body`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph} tone="muted">
                {paragraph}
              </Text>
            ))}
        </Topic>
      ))}
      <Text variant="caption" tone="muted" className="px-2 text-center">
        {t('account.help.credits')}
      </Text>
    </Screen>
  );
}
