// Adds a trusted contact.
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { FormInput } from '@/components/input';
import { SubmitButton } from '@/components/submit-button';
import { useContactForm } from '@/src/hooks/use-contacts';
import { useI18n } from '@/src/i18n/i18n';

export function ContactForm(): ReactElement {
  const { t } = useI18n();
  const form = useContactForm();
  return (
    <Card title={t('safety.contacts.addTitle')} className="gap-4">
      <FormInput
        control={form.control}
        name="name"
        label={t('safety.contacts.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phoneOrEmail')}
      />
      <FormInput
        control={form.control}
        name="phoneOrEmail"
        label={t('safety.contacts.phoneOrEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('safety.contacts.add')} form={form} />
    </Card>
  );
}
