// The form that creates a campaign.
import { createCampaignContract } from '@carpool/domain/contracts/console-record-contract';
import { promoDraftSchema, type PromoDraft } from '@carpool/domain/contracts/promo-contract';
import * as z from 'zod';
import { showToast } from '@/components/toast';
import { useSchemaForm, type SchemaForm } from '@/src/hooks/use-schema-form';
import { decide } from '../console-api';
import { useTexts } from '../i18n/texts';

const typedNumber = z.string().transform((text) => (text.trim() ? Number(text.replace(/[\s%]/g, '')) : null));
/** A blank amount stands at zero. One that can't be read is NaN, which the draft refuses. */
const typedCents = z.custom<number>();
const orNull = <Value>(value: Value): Value | null => (value === '' || value === 0 ? null : value);

const formSchema = z
  .object({
    code: z.string(),
    percentOff: typedNumber,
    amountOffCents: typedCents.transform(orNull),
    minSubtotalCents: typedCents,
    maxUses: typedNumber,
    validUntil: z.string().transform(orNull),
    originId: z.string().transform(orNull),
    destId: z.string().transform(orNull),
    listed: z.boolean(),
  })
  .transform((values): z.input<typeof promoDraftSchema> => values)
  .pipe(promoDraftSchema);

type Values = z.input<typeof formSchema>;
export type CampaignForm = SchemaForm<Values, PromoDraft>;

const BLANK: Values = {
  code: '',
  percentOff: '',
  amountOffCents: 0,
  minSubtotalCents: 0,
  maxUses: '',
  validUntil: '',
  originId: '',
  destId: '',
  listed: false,
};

export function useCampaignForm(onCreated: () => void): CampaignForm {
  const t = useTexts();
  return useSchemaForm(formSchema, BLANK, async (draft) => {
    await decide(createCampaignContract, draft);
    showToast(t('campaigns.created', { code: draft.code }));
    onCreated();
  });
}
