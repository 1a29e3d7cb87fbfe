// Sends trusted contacts the trip's link, copies it, or ends it.
import type { LocationShare } from '@carpool/domain/contracts/tracking-contract';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useContacts } from '@/src/hooks/use-contacts';
import { useSharing } from '@/src/hooks/use-live-trip';
import { isBarred, useLocationAccess } from '@/src/hooks/use-location-access';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

export function ShareCard({ tripId, share }: { tripId: string; share: LocationShare | null }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { start, revoke, copy } = useSharing(tripId);
  const disabled = isBarred(useLocationAccess());
  const unsent = useContacts().data?.contacts.filter(({ id }) => !share?.sentTo.includes(id)) ?? [];
  const names = unsent.map(({ name }) => name).join(', ');
  const invitation = names ? t('safety.share.invite', { names }) : t('safety.share.noContacts');
  return (
    <Card title={t(share ? 'safety.share.active' : 'safety.share.title')} className="gap-2">
      <Text variant="small" tone="muted" className="pb-1">
        {share ? t('safety.share.activeHint') : invitation}
      </Text>
      {(!share || unsent.length > 0) && (
        <Button
          label={t(share ? 'safety.share.sendAgain' : 'safety.share.start')}
          icon={Share2}
          size="small"
          disabled={disabled}
          busy={start.isPending}
          onPress={() => start.mutate()}
        />
      )}
      {share && (
        <>
          <Button
            label={t('safety.share.copy')}
            icon={Copy}
            variant="secondary"
            size="small"
            onPress={() => copy.mutate(share.url)}
          />
          <Button
            label={t('safety.share.stop')}
            variant="outline"
            size="small"
            busy={revoke.isPending}
            onPress={() => revoke.mutate(share.id)}
          />
        </>
      )}
      <Button
        label={t('safety.share.manage')}
        variant="ghost"
        size="small"
        onPress={() => navigation.navigate('Contacts')}
      />
    </Card>
  );
}
