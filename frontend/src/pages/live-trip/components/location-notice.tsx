// Explains what stops working when the app can't read the device's position.
import type { Role } from '@carpool/domain/contracts/user-contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { isBarred, useLocationAccess } from '@/src/hooks/use-location-access';
import { useI18n } from '@/src/i18n/i18n';

export function LocationNotice({ role }: { role: Role }): ReactElement | null {
  const { t } = useI18n();
  const access = useLocationAccess();
  if (!isBarred(access)) return null;
  return (
    <Notice tone="amber" icon={MapPinOff} title={t(`safety.location.${access}`)} message={t(`safety.location.${role}`)}>
      {Platform.OS !== 'web' && (
        <Button
          label={t('safety.location.openSettings')}
          variant="outline"
          size="small"
          className="mt-1 self-start"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
