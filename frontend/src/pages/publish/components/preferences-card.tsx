// What the driver allows on board, and how far out of their way they will go.
import { MAX_DETOUR_MIN } from '@carpool/domain/contracts/trip-contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/card';
import { PreferenceChips } from '@/components/preferences';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import type { TripForm } from '@/src/hooks/use-trip-form';
import { useI18n } from '@/src/i18n/i18n';

const DETOUR_STEP_MIN = 5;

export function PreferencesCard({ form: { draft, change } }: { form: TripForm }): ReactElement {
  const { t, format } = useI18n();
  return (
    <Card title={t('publish.fields.prefs')}>
      <PreferenceChips value={draft.prefs} onChange={(prefs) => change({ prefs })} />
      <Divider />
      <View className="gap-1.5">
        <Stepper
          label={t('publish.fields.maxDetourMin')}
          value={draft.maxDetourMin}
          valueLabel={format.duration(draft.maxDetourMin)}
          min={0}
          max={MAX_DETOUR_MIN}
          step={DETOUR_STEP_MIN}
          onChange={(maxDetourMin) => change({ maxDetourMin })}
        />
        <Text variant="small" tone="muted">
          {t(draft.maxDetourMin > 0 ? 'publish.detour.some' : 'publish.detour.none')}
        </Text>
      </View>
    </Card>
  );
}
