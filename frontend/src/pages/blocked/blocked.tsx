// The people whom the user has blocked, each with a way to lift the block.
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { PersonRow } from '@/components/person-row';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useBlockedPeople, useUnblock } from '@/src/hooks/use-moderation';
import { useI18n } from '@/src/i18n/i18n';

export function BlockedPage(): ReactElement {
  const { t } = useI18n();
  const unblock = useUnblock();
  return (
    <Screen title={t('chat.block.title')} bodyClassName="gap-2">
      <QueryState query={useBlockedPeople()}>
        {({ people }) =>
          people.length === 0 ? (
            <EmptyState icon={ShieldCheck} title={t('chat.block.none')} message={t('chat.block.noneHint')} />
          ) : (
            people.map((person) => (
              <Card key={person.id} className="p-3">
                <PersonRow
                  person={person}
                  trailing={
                    <Button
                      label={t('chat.block.unblock')}
                      aria-label={t('chat.block.unblockPerson', { name: person.name })}
                      variant="secondary"
                      size="small"
                      busy={unblock.isPending && unblock.variables.id === person.id}
                      onPress={() => unblock.mutate(person)}
                    />
                  }
                />
              </Card>
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
