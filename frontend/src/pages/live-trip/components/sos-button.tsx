// The safety button, and its two ways to get help.
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSos } from '@/src/hooks/use-live-trip';
import { useI18n } from '@/src/i18n/i18n';
import { describeError } from '@/src/utils/api-error';

export function SosButton({ tripId }: { tripId: string }): ReactElement {
  const { t } = useI18n();
  const [open, setOpen] = useState(false);
  const sos = useSos(tripId);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button label={t('safety.sos.open')} icon={ShieldAlert} variant="danger" onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('safety.sos.title')} onClose={close}>
        <View className="gap-2">
          <Button
            label={t('safety.sos.call')}
            icon={Phone}
            variant="emergency"
            onPress={() => void Linking.openURL('tel:911')}
          />
          <Text variant="small" tone="muted" className="text-center">
            {t('safety.sos.callHint')}
          </Text>
        </View>
        {sos.error && <Notice tone="red" title={t('safety.sos.failed')} message={describeError(sos.error)} />}
        <View className="gap-2">
          <Button
            label={t('safety.sos.send')}
            icon={ShieldAlert}
            variant="danger"
            busy={sos.isPending}
            onPress={() => sos.mutate(undefined, { onSuccess: close })}
          />
          <Text variant="small" tone="muted" className="text-center">
            {t('safety.sos.sendHint')}
          </Text>
        </View>
      </Sheet>
    </>
  );
}
