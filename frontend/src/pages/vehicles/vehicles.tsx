// The user's vehicles.
import { MAX_VEHICLES } from '@carpool/domain/contracts/vehicle-contract';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { MenuGroup, MenuRow } from '@/components/menu';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useRemoveVehicle, useVehicles } from '@/src/hooks/use-vehicles';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { useAppNavigation } from '@/src/router/navigation';

export function VehiclesPage(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const query = useVehicles();
  const remove = useRemoveVehicle();
  const add = { label: t('account.vehicles.add'), icon: Plus, onPress: () => navigation.navigate('AddVehicle') };
  return (
    <Screen title={t('account.vehicles.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ vehicles }) =>
          vehicles.length === 0 ? (
            <EmptyState icon={CarFront} title={t('account.vehicles.none')} message={t('account.vehicles.noneHint')}>
              <Button {...add} />
            </EmptyState>
          ) : (
            <>
              <MenuGroup>
                {vehicles.map((vehicle) => {
                  const name = `${vehicle.make} ${vehicle.model}`;
                  return (
                    <MenuRow
                      key={vehicle.id}
                      icon={CarFront}
                      tone="blue"
                      label={name}
                      hint={joinDetails([vehicle.colour, vehicle.plate, t('common.seats', { count: vehicle.seats })])}
                      trailing={
                        <IconButton
                          icon={Trash}
                          tone="muted"
                          label={`${t('common.remove')} ${name}`}
                          onPress={() => remove(vehicle)}
                        />
                      }
                    />
                  );
                })}
              </MenuGroup>
              {vehicles.length < MAX_VEHICLES && <Button {...add} variant="dashed" />}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
