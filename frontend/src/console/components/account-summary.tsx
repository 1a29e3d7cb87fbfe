// Who a user is, how to reach them, and anything on their record.
import type { Account } from '@carpool/domain/contracts/console-record-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { ChipRow } from '@/components/chip';
import { Rating } from '@/components/stars';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { useTexts } from '../i18n/texts';
import { PersonLink } from './link';

export function Standing({ account }: { account: Account }): ReactElement {
  const [t, app] = [useTexts(), useI18n()];
  const { strikes, suspended, deleted, isAgent } = account;
  return (
    <ChipRow>
      <Rating person={account} />
      {strikes > 0 && <Badge tone="amber" label={app.t('account.profile.strikes', { count: strikes })} />}
      {suspended && <Badge tone="red" label={t('user.suspended')} />}
      {deleted && <Badge label={t('user.deleted')} />}
      {isAgent && <Badge tone="blue" label={t('user.agent')} />}
    </ChipRow>
  );
}

export function AccountSummary({ account, label }: { account: Account; label?: string }): ReactElement {
  return (
    <View className="gap-1">
      {label !== undefined && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        <Avatar person={account} />
        <View className="flex-1">
          <PersonLink person={account} />
          <Text variant="small">{account.contact}</Text>
          <Standing account={account} />
        </View>
      </View>
    </View>
  );
}
