// Campaigns and their use, and creating or ending one.
import { endCampaignContract, listCampaignsContract } from '@carpool/domain/contracts/console-record-contract';
import type { Campaign } from '@carpool/domain/contracts/promo-contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useConfirmedAction } from '@/src/hooks/use-action';
import { useI18n } from '@/src/i18n/i18n';
import { describePromo } from '@/src/i18n/promo-text';
import { joinDetails } from '@/src/i18n/ride-text';
import { CampaignForm } from '../components/campaign-form';
import { Items, Page } from '../components/layout';
import { decide } from '../console-api';
import { useList } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';

function CampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const t = useTexts();
  const { code, listed, ended, usedCount, maxUses } = campaign;
  const { title, conditions } = describePromo(campaign, useI18n());
  const used = t('campaigns.used', { count: usedCount });
  const end = useConfirmedAction(
    () => decide(endCampaignContract, { code }),
    () => ({
      title: t('campaigns.endQuestion', { code }),
      message: t('campaigns.endHint'),
      confirmLabel: t('campaigns.end'),
      destructive: true,
    }),
  );
  return (
    <Card role="group" aria-label={code} className="flex-row items-center gap-4">
      <View className="flex-1">
        <Text variant="strong">{joinDetails([code, title])}</Text>
        <Text variant="small" tone="muted">
          {joinDetails([t(listed ? 'campaigns.offered' : 'campaigns.byCode'), conditions])}
        </Text>
      </View>
      <Text variant="label">{maxUses === null ? used : t('campaigns.usedOf', { used, max: maxUses })}</Text>
      <View className="w-28 items-end">
        {ended ? (
          <Badge label={t('campaigns.ended')} />
        ) : (
          <Button label={t('campaigns.end')} variant="danger" size="small" busy={end.isPending} onPress={end.start} />
        )}
      </View>
    </Card>
  );
}

export function CampaignsPage(): ReactElement {
  const t = useTexts();
  const [creating, setCreating] = useState(false);
  const create = <Button label={t('campaigns.new')} icon={Plus} size="small" onPress={() => setCreating(true)} />;
  return (
    <Page title={t('menu.Campaigns')} action={!creating && create}>
      {creating && <CampaignForm onClose={() => setCreating(false)} />}
      <Items list={useList(listCampaignsContract, {})} empty={t('campaigns.empty')}>
        {(campaign) => <CampaignCard campaign={campaign} />}
      </Items>
    </Page>
  );
}
