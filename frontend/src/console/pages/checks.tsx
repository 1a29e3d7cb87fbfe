// Identity checks that wait for a decision.
import {
  decideCheckContract,
  listChecksContract,
  type PendingCheck,
} from '@carpool/domain/contracts/console-queue-contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useAction } from '@/src/hooks/use-action';
import { AccountSummary } from '../components/account-summary';
import { Column, Columns, Items, Page } from '../components/layout';
import { decide } from '../console-api';
import { useList, usePhotos } from '../hooks/use-server';
import { useMoment, useTexts } from '../i18n/texts';

function Verdict({ id }: { id: string }): ReactElement {
  const t = useTexts();
  const { mutate, isPending, variables } = useAction(
    (approved: boolean) => decide(decideCheckContract, { id, approved }),
    { onSuccess: () => showToast(t('logged')) },
  );
  return (
    <ChipRow>
      {[true, false].map((approved) => (
        <Button
          key={String(approved)}
          label={t(approved ? 'checks.approve' : 'checks.reject')}
          variant={approved ? 'primary' : 'danger'}
          size="small"
          busy={isPending && variables === approved}
          onPress={() => mutate(approved)}
        />
      ))}
      <Text variant="small" tone="muted" className="shrink px-2">
        {t('checks.guide')}
      </Text>
    </ChipRow>
  );
}

function CheckCard({ check: { id, user, submittedAt } }: { check: PendingCheck }): ReactElement {
  const [t, toMoment] = [useTexts(), useMoment()];
  const { data: photos, mutate: show, isPending } = usePhotos(id);
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <AccountSummary label={t('checks.submitted', { time: toMoment(submittedAt) })} account={user} />
        </View>
        {!photos && (
          <Button
            label={t('checks.show')}
            icon={Eye}
            variant="secondary"
            size="small"
            busy={isPending}
            onPress={show}
          />
        )}
      </View>
      {photos && (
        <>
          <Columns>
            {(['document', 'selfie'] as const).map((part) => (
              <Column key={part}>
                <Text variant="label">{t(`checks.${part}`)}</Text>
                <img
                  src={photos[part]}
                  alt={t(`checks.${part}`)}
                  className="h-96 w-full rounded-2xl bg-grey-tint object-contain"
                />
              </Column>
            ))}
          </Columns>
          <Verdict id={id} />
        </>
      )}
    </Card>
  );
}

export function ChecksPage(): ReactElement {
  const t = useTexts();
  return (
    <Page title={t('menu.Checks')} hint={t('checks.hint')}>
      <Items list={useList(listChecksContract, {})} empty={t('checks.empty')}>
        {(check) => <CheckCard key={check.submittedAt} check={check} />}
      </Items>
    </Page>
  );
}
