// One box that finds a user, a trip or a booking.
import { findRecordsContract, MAX_FOUND_USERS } from '@carpool/domain/contracts/console-record-contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { FormInput } from '@/components/input';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { useSchemaForm } from '@/src/hooks/use-schema-form';
import { hasCode } from '@/src/utils/api-error';
import { AccountSummary } from '../components/account-summary';
import { Page } from '../components/layout';
import { BookingRow, TripRow } from '../components/rides';
import { useRecord } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';
import type { ConsoleParams, PageProps } from '../routes';

function Results({ q }: { q: string }): ReactElement {
  const t = useTexts();
  const query = useRecord(findRecordsContract, { q });
  const fault = hasCode(query.error, 'invalid_input') ? query.error.message : undefined;
  const nothing = <EmptyState icon={SearchX} tone="grey" title={t('find.empty')} message={fault} />;
  if (fault) return nothing;
  return (
    <QueryState query={query}>
      {({ users, trip, booking }) =>
        users.length === 0 && !trip && !booking ? (
          nothing
        ) : (
          <Card className="max-w-2xl gap-4">
            {trip && <TripRow trip={trip} />}
            {booking && <BookingRow booking={booking} />}
            {users.map((user) => (
              <AccountSummary key={user.id} account={user} />
            ))}
            {users.length === MAX_FOUND_USERS && (
              <Notice tone="grey" message={t('find.more', { count: MAX_FOUND_USERS })} />
            )}
          </Card>
        )
      }
    </QueryState>
  );
}

export function FindPage({ route }: PageProps<'Find'>): ReactElement {
  const t = useTexts();
  const navigation = useNavigation<NavigationProp<ConsoleParams, 'Find'>>();
  const q = route.params?.q ?? '';
  const form = useSchemaForm(findRecordsContract.input, { q }, (values) => navigation.setParams(values));
  return (
    <Page title={t('menu.Find')}>
      <FormInput
        control={form.control}
        name="q"
        label={t('find.label')}
        hint={t('find.hint')}
        icon={Search}
        className="max-w-2xl"
        autoFocus
        autoComplete="off"
        trailing={<Button label={t('find.action')} variant="ghost" size="small" onPress={form.submit} />}
        onSubmitEditing={form.submit}
      />
      {q !== '' && <Results q={q} />}
    </Page>
  );
}
