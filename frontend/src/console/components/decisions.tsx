// A row of things that an agent can decide. Choosing one says what it does, and asks for the reason before doing it.
import { reasonSchema, refundBookingContract } from '@carpool/domain/contracts/console-record-contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ChipRow } from '@/components/chip';
import { FormInput } from '@/components/input';
import { MoneyInput } from '@/components/money-input';
import { FailureNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useSchemaForm } from '@/src/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/i18n';
import { useTexts } from '../i18n/texts';

const formSchema = reasonSchema.extend({ amountCents: refundBookingContract.input.shape.amountCents.optional() });

export interface Decision {
  label: string;
  /** What will happen. */
  hint: string;
  grave?: boolean;
  /** Asks for an amount too, starting from this one. */
  amountCents?: number;
  /** `key` stays the same when the agent tries again, so that a lost reply can't make it happen twice. */
  run: (values: { reason: string; amountCents?: number }, key: string) => Promise<unknown>;
}

function DecisionForm({ decision, onClose }: { decision: Decision; onClose: () => void }): ReactElement {
  const [t, app] = [useTexts(), useI18n()];
  const { label, hint, grave, amountCents, run } = decision;
  const [key] = useState(randomUUID);
  const form = useSchemaForm(formSchema, { reason: '', amountCents }, async (values) => {
    await run(values, key);
    showToast(t('logged'));
    onClose();
  });
  return (
    <View role="group" aria-label={label} className="max-w-xl gap-3 rounded-2xl bg-page p-4">
      <Text variant="small">{hint}</Text>
      {amountCents !== undefined && (
        <Controller
          control={form.control}
          name="amountCents"
          render={({ field, fieldState }) => (
            <MoneyInput
              label={t('booking.amount')}
              cents={field.value ?? NaN}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormInput
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        autoFocus
        autoComplete="off"
      />
      <FailureNotice message={form.failure} />
      <ChipRow>
        <Button
          label={label}
          variant={grave ? 'emergency' : 'primary'}
          size="small"
          busy={form.isSubmitting}
          onPress={form.submit}
        />
        <Button label={app.t('common.cancel')} variant="ghost" size="small" onPress={onClose} />
      </ChipRow>
    </View>
  );
}

export function Decisions({ options }: { options: (Decision | false)[] }): ReactElement | null {
  const [chosen, setChosen] = useState<string>();
  const offered = options.filter((option) => option !== false);
  const decision = offered.find(({ label }) => label === chosen);
  if (decision) return <DecisionForm decision={decision} onClose={() => setChosen(undefined)} />;
  if (offered.length === 0) return null;
  return (
    <ChipRow>
      {offered.map(({ label, grave }) => (
        <Button
          key={label}
          label={label}
          variant={grave ? 'danger' : 'secondary'}
          size="small"
          onPress={() => setChosen(label)}
        />
      ))}
    </ChipRow>
  );
}
