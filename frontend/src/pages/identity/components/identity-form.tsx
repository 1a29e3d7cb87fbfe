// Asks for an ID photo, a selfie and consent, and says why the last try failed.
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CheckRow } from '@/components/choice';
import { FieldError } from '@/components/field';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SubmitButton } from '@/components/submit-button';
import { useIdentityForm } from '@/src/hooks/use-identity-form';
import { useMe } from '@/src/hooks/use-me';
import { useTerms } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { PhotoSlot } from './photo-slot';

export function IdentityForm(): ReactElement {
  const { t } = useI18n();
  const { idFailure, idTriesLeft } = useMe();
  const navigation = useAppNavigation();
  const isSandbox = useTerms().data?.mode === 'sandbox';
  const form = useIdentityForm();
  const { draft, change, wasTried } = form;
  const later = (
    <Button label={t('account.identity.later')} variant="ghost" size="small" onPress={() => navigation.goBack()} />
  );
  const footer = (
    <>
      {idFailure && !form.failure && (
        <Notice
          tone="red"
          title={t(`account.identity.failures.${idFailure}`)}
          message={t('account.identity.triesLeft', { count: idTriesLeft })}
        />
      )}
      <SubmitButton label={t('account.identity.submit')} form={form} />
    </>
  );
  return (
    <Screen title={t('account.identity.title')} actions={later} footer={footer}>
      <Notice icon={ShieldCheck} message={t('account.identity.why')} />
      <PhotoSlot
        kind="document"
        icon={IdCard}
        camera="back"
        photo={draft.document}
        isRequired={wasTried}
        onChange={(document) => change({ document })}
      />
      <PhotoSlot
        kind="selfie"
        icon={ScanFace}
        camera="front"
        photo={draft.selfie}
        isRequired={wasTried}
        onChange={(selfie) => change({ selfie })}
      />
      <Card>
        <CheckRow
          label={t('account.identity.consent')}
          value={draft.consent ?? false}
          onChange={(consent) => change({ consent })}
        />
        <FieldError message={wasTried && !draft.consent ? t('account.identity.consentMissing') : undefined} />
      </Card>
      {isSandbox && <Notice tone="blue" icon={FlaskConical} message={t('account.identity.sandboxHint')} />}
    </Screen>
  );
}
