// One of the identity check's two photos: what to shoot, a preview, and the ways to get it.
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/field';
import { IconTile, type LucideIcon } from '@/components/icon';
import { RowLabel } from '@/components/row-label';
import { usePhotoPicker } from '@/src/hooks/use-photo-picker';
import { useI18n } from '@/src/i18n/i18n';
import type { Photo, PhotoSource } from '@/src/ports/photo-picker';

const PREVIEW = { width: 64, height: 64, borderRadius: 12 };

interface PhotoSlotProps {
  kind: 'document' | 'selfie';
  icon: LucideIcon;
  camera: PhotoSource;
  photo?: Photo;
  isRequired: boolean;
  onChange: (photo: Photo) => void;
}

export function PhotoSlot({ kind, icon, camera, photo, isRequired, onChange }: PhotoSlotProps): ReactElement {
  const { t } = useI18n();
  const pick = usePhotoPicker(onChange);
  const label = t(`account.identity.${kind}.label`);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {/* Never cached: an ID must not linger on the disk. */}
        {photo ? (
          <Image source={photo.uri} accessibilityLabel={label} cachePolicy="none" style={PREVIEW} />
        ) : (
          <IconTile icon={icon} tone="grey" size={PREVIEW.width} />
        )}
        <RowLabel label={label} hint={t(`account.identity.${kind}.hint`)} />
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t(photo ? 'account.identity.retake' : `account.identity.${kind}.take`)}
          variant="secondary"
          size="small"
          icon={Camera}
          className="flex-1"
          onPress={() => pick(camera)}
        />
        <IconButton
          icon={Images}
          label={t(`account.identity.${kind}.choose`)}
          tone="green"
          className="bg-green-tint"
          onPress={() => pick('library')}
        />
      </View>
      <FieldError message={isRequired && !photo ? t('account.identity.photoMissing') : undefined} />
    </Card>
  );
}
