// Who drives, in what car, and what they allow.
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { PersonRow } from '@/components/person-row';
import { PreferenceBadges } from '@/components/preferences';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { useAppNavigation } from '@/src/router/navigation';

export function DriverCard({ trip: { driver, vehicle, prefs } }: { trip: Trip }): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Card
      title={t('common.roles.driver')}
      action={driver.idStatus === 'verified' && <Badge tone="green" icon={ShieldCheck} label={t('common.verified')} />}
    >
      <Tappable onPress={() => navigation.navigate('Person', { id: driver.id })}>
        <PersonRow person={driver} trailing={<Icon icon={ChevronRight} tone="edge" size={18} />} />
      </Tappable>
      <Divider />
      <View className="flex-row items-center gap-2">
        <Icon icon={CarFront} />
        <Text className="flex-1">
          {joinDetails([`${vehicle.make} ${vehicle.model}`, vehicle.colour, vehicle.plate ?? undefined])}
        </Text>
      </View>
      {prefs.length > 0 && <PreferenceBadges prefs={prefs} />}
    </Card>
  );
}
