// One user: their account and standing, their rides, their reviews, and what agents have done about them.
import * as records from '@carpool/domain/contracts/console-record-contract';
import { listReviewsContract } from '@carpool/domain/contracts/review-contract';
import { MAX_IDENTITY_TRIES } from '@carpool/domain/contracts/user-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { QueryState } from '@/components/query-state';
import { Stars } from '@/components/stars';
import { Text } from '@/components/text';
import { LANGUAGE_NAMES, useI18n } from '@/src/i18n/i18n';
import { toPhoneTime } from '@/src/utils/calendar';
import { Standing } from '../components/account-summary';
import { AuditRow } from '../components/audit-row';
import { Decisions, type Decision } from '../components/decisions';
import { Column, Columns, Fact, ListCard, Page } from '../components/layout';
import { PersonLink } from '../components/link';
import { UserRides } from '../components/rides';
import { decide } from '../console-api';
import { useList, useRecord } from '../hooks/use-server';
import { namePerson, useTexts } from '../i18n/texts';
import type { PageProps } from '../routes';

function AccountCard({ account }: { account: records.Account }): ReactElement {
  const [t, { format }] = [useTexts(), useI18n()];
  const { id, idStatus, idTriesLeft, suspended } = account;
  const offer = (
    text: 'user.giveTries' | 'user.reinstate' | 'reports.suspended',
    contract: typeof records.suspendUserContract,
  ): Decision => ({
    label: t(`${text}.label`),
    hint: t(`${text}.hint`, { name: namePerson(account, t) }),
    grave: contract === records.suspendUserContract,
    run: ({ reason }, key) => decide(contract, { id, reason }, key),
  });
  const lacksTries = idStatus !== 'verified' && idTriesLeft < MAX_IDENTITY_TRIES;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar person={account} size={64} />
        <Standing account={account} />
      </View>
      <Fact label={t('user.contact')}>{account.contact}</Fact>
      <Fact label={t('user.language')}>{LANGUAGE_NAMES[account.language]}</Fact>
      <Fact label={t('user.identity')}>{t(`user.idStatus.${idStatus}`)}</Fact>
      {idStatus !== 'verified' && <Fact label={t('user.tries')}>{idTriesLeft}</Fact>}
      <Fact label={t('user.strikes')}>{account.strikes}</Fact>
      <Fact label={t('user.joined')}>{format.date(toPhoneTime(account.createdAt), 'full')}</Fact>
      <Decisions
        options={[
          lacksTries && offer('user.giveTries', records.giveTriesContract),
          suspended
            ? offer('user.reinstate', records.reinstateUserContract)
            : offer('reports.suspended', records.suspendUserContract),
        ]}
      />
    </Card>
  );
}

function ReviewsCard({ id }: { id: string }): ReactElement {
  const t = useTexts();
  return (
    <Card title={t('user.reviews')}>
      <QueryState query={useRecord(listReviewsContract, { id, limit: 10 })}>
        {({ reviews }) =>
          reviews.map((review) => (
            <View key={review.id}>
              <ChipRow>
                <Stars value={review.stars} />
                <PersonLink person={review.author} />
              </ChipRow>
              <Text variant="small">{review.text}</Text>
            </View>
          ))
        }
      </QueryState>
    </Card>
  );
}

export function UserPage({ route }: PageProps<'User'>): ReactElement {
  const t = useTexts();
  const { id } = route.params;
  const history = useList(records.listAuditContract, { userId: id, limit: 10 });
  return (
    <QueryState query={useRecord(records.getAccountContract, { id })}>
      {(account) => (
        <Page key={id} title={namePerson(account, t)}>
          <Columns>
            <Column>
              <AccountCard account={account} />
              <ListCard title={t('user.history')} list={history}>
                {(entry) => <AuditRow entry={entry} />}
              </ListCard>
            </Column>
            <Column>
              <UserRides id={id} />
              {account.ratingCount > 0 && !account.deleted && <ReviewsCard id={id} />}
            </Column>
          </Columns>
        </Page>
      )}
    </QueryState>
  );
}
