// Adding a vehicle.
import { MAX_SEATS } from '@carpool/domain/contracts/vehicle-contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '@/components/card';
import { FormInput } from '@/components/input';
import { Screen } from '@/components/screen';
import { Stepper } from '@/components/stepper';
import { SubmitButton } from '@/components/submit-button';
import { useLeaveOnSave } from '@/src/hooks/use-leave-on-save';
import { useVehicleForm } from '@/src/hooks/use-vehicles';
import { useI18n } from '@/src/i18n/i18n';

const NEXT_FIELD = { make: 'model', model: 'colour', colour: 'plate' } as const;

export function AddVehiclePage(): ReactElement {
  const { t } = useI18n();
  const form = useVehicleForm();
  const { control } = form;
  const seats = useController({ control, name: 'seats' }).field;
  useLeaveOnSave(form);
  return (
    <Screen title={t('account.vehicles.add')} footer={<SubmitButton label={t('common.save')} form={form} />}>
      <Card className="gap-4">
        {(['make', 'model', 'colour'] as const).map((name) => (
          <FormInput
            key={name}
            control={control}
            name={name}
            label={t(`account.vehicles.${name}`)}
            placeholder={t(`account.vehicles.examples.${name}`)}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(NEXT_FIELD[name])}
          />
        ))}
        <FormInput
          control={control}
          name="plate"
          label={t('account.vehicles.plate')}
          hint={t('account.vehicles.plateHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <Stepper
          label={t('account.vehicles.seats')}
          hint={t('account.vehicles.seatsHint')}
          min={1}
          max={MAX_SEATS}
          value={seats.value}
          onChange={seats.onChange}
        />
      </Card>
    </Screen>
  );
}
