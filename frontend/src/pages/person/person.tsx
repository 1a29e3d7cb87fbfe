// Someone's public profile.
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { ChipRow } from '@/components/chip';
import { PreferenceBadges } from '@/components/preferences';
import { QueryState } from '@/components/query-state';
import { ReportSheet } from '@/components/report-sheet';
import { Screen } from '@/components/screen';
import { usePublicProfile } from '@/src/hooks/use-account';
import { useMe } from '@/src/hooks/use-me';
import { useI18n } from '@/src/i18n/i18n';
import type { PageProps } from '@/src/router/routes';
import { ProfileHero } from '../profile/components/profile-hero';
import { RecentReviews } from '../reviews/components/recent-reviews';

export function PersonPage({ route }: PageProps<'Person'>): ReactElement {
  const { t } = useI18n();
  const profile = usePublicProfile(route.params.id);
  const isSelf = useMe().id === route.params.id;
  const [isReporting, setReporting] = useState(false);
  const report = profile.data && !isSelf && (
    <IconButton icon={Flag} tone="muted" label={t('account.profile.report')} onPress={() => setReporting(true)} />
  );
  return (
    <Screen title={t('common.tabs.Profile')} actions={report}>
      <QueryState query={profile}>
        {(person) => (
          <>
            <View className="gap-4 rounded-3xl bg-hero p-4">
              <ProfileHero person={person} headingLevel={2} />
            </View>
            <Card title={t('account.profile.travels')}>
              <ChipRow>
                {person.roles.map((role) => (
                  <Badge key={role} tone="green" label={t(`common.roles.${role}`)} />
                ))}
              </ChipRow>
              {person.prefs.length > 0 && <PreferenceBadges prefs={person.prefs} />}
            </Card>
            <RecentReviews userId={person.id} />
            <ReportSheet open={isReporting} person={person} onClose={() => setReporting(false)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
