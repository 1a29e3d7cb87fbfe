// The name, photo, roles and preferences, at setup and later.
import type { Preference } from '@carpool/domain/contracts/fields';
import { updateMeContract, type Role } from '@carpool/domain/contracts/user-contract';
import { setPhoto, updateMe } from '../api/user-api';
import { useAction } from './use-action';
import { useMe } from './use-me';
import { usePhotoPicker } from './use-photo-picker';
import { useSchemaForm, type SchemaForm } from './use-schema-form';

export type ProfileForm = SchemaForm<{ name: string; roles: Role[]; prefs: Preference[] }>;

const profileSchema = updateMeContract.input.pick({ name: true, roles: true, prefs: true }).required();

export function useProfileForm(): ProfileForm {
  const { name, roles, prefs } = useMe();
  return useSchemaForm(profileSchema, { name, roles, prefs }, updateMe);
}

export function useProfilePhoto(): { choose: () => void; isUploading: boolean } {
  const upload = useAction(setPhoto);
  const pick = usePhotoPicker(({ file }) => upload.mutate(file));
  return { choose: () => pick('library'), isUploading: upload.isPending };
}
