// The terms of a new campaign. Only its code and one of the two discounts are needed.
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SwitchRow } from '@/components/choice';
import { DateField } from '@/components/date-field';
import { PickerField } from '@/components/field';
import { FormInput } from '@/components/input';
import { MoneyInput } from '@/components/money-input';
import { PlacePicker } from '@/components/place-picker';
import { SubmitButton } from '@/components/submit-button';
import { usePlace } from '@/src/hooks/use-places';
import { useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { useCampaignForm, type CampaignForm as Form } from '../hooks/use-campaign-form';
import { useTexts } from '../i18n/texts';

const CELL = 'shrink grow basis-56';

interface CellProps<Name> {
  control: Form['control'];
  name: Name;
}

function AmountCell({ control, name }: CellProps<'amountOffCents' | 'minSubtotalCents'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <MoneyInput
      label={useTexts()(`campaigns.${name}`)}
      className={CELL}
      cents={field.value}
      blankCents={0}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

function CityCell({ control, name }: CellProps<'originId' | 'destId'>): ReactElement {
  const t = useTexts();
  const { field, fieldState } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  const label = t(`campaigns.${name}`);
  return (
    <>
      <PickerField
        label={label}
        className={CELL}
        icon={MapPin}
        value={usePlace(field.value)?.city}
        placeholder={t('campaigns.anywhere')}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      {picking && <PlacePicker title={label} onChoose={field.onChange} onClose={() => setPicking(false)} />}
    </>
  );
}

export function CampaignForm({ onClose }: { onClose: () => void }): ReactElement {
  const [t, app] = [useTexts(), useI18n()];
  const form = useCampaignForm(onClose);
  const { control } = form;
  const lastDay = useController({ control, name: 'validUntil' });
  const listed = useController({ control, name: 'listed' }).field;
  const cell = { control, className: CELL, autoComplete: 'off' } as const;
  return (
    <Card title={t('campaigns.new')}>
      <View className="flex-row flex-wrap gap-4">
        <FormInput {...cell} name="code" label={t('campaigns.code')} autoFocus />
        <FormInput {...cell} name="percentOff" label={t('campaigns.percentOff')} inputMode="numeric" />
        <AmountCell control={control} name="amountOffCents" />
        <AmountCell control={control} name="minSubtotalCents" />
        <FormInput
          {...cell}
          name="maxUses"
          label={t('campaigns.maxUses')}
          placeholder={t('campaigns.noLimit')}
          inputMode="numeric"
        />
        <DateField
          label={t('campaigns.validUntil')}
          className={CELL}
          value={lastDay.field.value}
          min={useToday()}
          error={lastDay.fieldState.error?.message}
          onChange={lastDay.field.onChange}
        />
        <CityCell control={control} name="originId" />
        <CityCell control={control} name="destId" />
      </View>
      <SwitchRow
        label={t('campaigns.listed')}
        hint={t('campaigns.listedHint')}
        value={listed.value}
        onChange={listed.onChange}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <SubmitButton label={t('campaigns.create')} form={form} />
        <Button label={app.t('common.cancel')} variant="ghost" onPress={onClose} />
      </View>
    </Card>
  );
}
