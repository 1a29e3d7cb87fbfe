// Asks for a photo, and explains when the camera is refused or the file won't do.
import { MAX_PHOTO_BYTES } from '@carpool/domain/contracts/user-contract';
import { Linking } from 'react-native';
import { confirm } from '@/components/confirm-dialog';
import { showProblem } from '@/components/toast';
import { useI18n } from '../i18n/i18n';
import { pickPhoto, type Photo, type PhotoSource } from '../ports/photo-picker';

export function usePhotoPicker(onPicked: (photo: Photo) => void): (source: PhotoSource) => void {
  const { t } = useI18n();
  const offerSettings = async (): Promise<void> => {
    const question = {
      title: t('account.photo.denied'),
      message: t('account.photo.deniedHint'),
      confirmLabel: t('account.photo.openSettings'),
    };
    if (await confirm(question)) await Linking.openSettings();
  };
  const pick = async (source: PhotoSource): Promise<void> => {
    const photo = await pickPhoto(source);
    if (photo === 'cancelled') return;
    if (photo === 'denied') return offerSettings();
    if (photo.file.size > MAX_PHOTO_BYTES)
      return showProblem(t('account.photo.tooLarge', { megabytes: MAX_PHOTO_BYTES / 2 ** 20 }));
    onPicked(photo);
  };
  return (source) => void pick(source).catch(() => showProblem(t('account.photo.unusable')));
}
