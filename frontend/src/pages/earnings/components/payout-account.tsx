// Where payouts go: whether that works, and the form that sets it.
import type { Earnings } from '@carpool/domain/contracts/earnings-contract';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { FormInput } from '@/components/input';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { usePayoutAccountForm } from '@/src/hooks/use-earnings';
import { useTerms } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { BANK_DIGITS } from '@/src/utils/payment-entry';
import { PrivacyNote } from '../../cards/components/privacy-note';

const FIELDS = ['transit', 'institution', 'account'] as const;

function AccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useI18n();
  const isSandbox = useTerms().data?.mode === 'sandbox';
  const form = usePayoutAccountForm(onClose);
  const footer = <SubmitButton label={t('wallet.account.save')} form={form} />;
  return (
    <Sheet open title={t('wallet.account.title')} hasChanges={form.formState.isDirty} onClose={onClose} footer={footer}>
      <Text variant="small" tone="muted">
        {t('wallet.account.whereToFind')}
      </Text>
      {FIELDS.map((name) => {
        const [min, max] = BANK_DIGITS[name];
        return (
          <FormInput
            key={name}
            control={form.control}
            name={name}
            label={t(`wallet.account.${name}`)}
            placeholder={t(min === max ? 'wallet.account.digits' : 'wallet.account.digitRange', { min, max })}
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={form.submit}
          />
        );
      })}
      <PrivacyNote message={t('wallet.account.privacy')} />
      {isSandbox && (
        <Notice
          tone="blue"
          icon={FlaskConical}
          title={t('wallet.testCards.title')}
          message={t('wallet.account.test')}
        />
      )}
    </Sheet>
  );
}

function AccountState({ earnings, onEdit }: { earnings: Earnings; onEdit: () => void }): ReactElement {
  const { t, format } = useI18n();
  const [last] = earnings.payouts;
  if (!earnings.hasPayoutAccount) {
    return (
      <Notice
        tone="amber"
        icon={Landmark}
        title={t('wallet.account.missingTitle')}
        message={t('wallet.account.missingMessage')}
      >
        <Button size="small" className="mt-1" label={t('wallet.account.setUp')} onPress={onEdit} />
      </Notice>
    );
  }
  if (last?.status === 'failed') {
    const facts = { reason: last.reason ?? '', amount: format.money(last.amountCents) };
    return (
      <Notice tone="red" title={t('wallet.earnings.failedTitle')} message={t('wallet.earnings.failedMessage', facts)}>
        <Button size="small" className="mt-1" label={t('wallet.account.update')} onPress={onEdit} />
      </Notice>
    );
  }
  return (
    <MenuGroup>
      <MenuRow icon={Landmark} label={t('wallet.account.title')} hint={t('wallet.account.ready')} onPress={onEdit} />
    </MenuGroup>
  );
}

export function PayoutAccount({ earnings }: { earnings: Earnings }): ReactElement {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <AccountState earnings={earnings} onEdit={() => setEditing(true)} />
      {isEditing && <AccountSheet onClose={() => setEditing(false)} />}
    </>
  );
}
