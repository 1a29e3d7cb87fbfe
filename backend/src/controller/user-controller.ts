// Profiles and identity checks.
import type * as contracts from '@carpool/domain/contracts/user-contract';
import { deleteAccount } from '../service/closure-service';
import { submitIdentity } from '../service/identity-service';
import { getPublicProfile, getUser, setPhoto, updateProfile } from '../service/user-service';
import { toUser } from '../service/user-views';
import { done, type Controller, type OpenController } from './controller';

export const getMe: Controller<typeof contracts.getMeContract> = ({ app, viewer }) => getUser(app, viewer.id);

export const postMe: Controller<typeof contracts.updateMeContract> = ({ app, viewer, input }) =>
  updateProfile(app, viewer.id, input);

export const postPhoto: Controller<typeof contracts.setPhotoContract> = ({ app, viewer, files }) => {
  const [photo] = files as [Buffer];
  return setPhoto(app, viewer.id, photo);
};

export const postDeletion: Controller<typeof contracts.deleteMeContract> = ({ app, viewer }) =>
  done(deleteAccount(app, viewer.id));

export const getProfile: OpenController<typeof contracts.getProfileContract> = ({ app, input }) =>
  getPublicProfile(app, input.id);

export const postIdentity: Controller<typeof contracts.submitIdentityContract> = async ({ app, viewer, files }) => {
  const [document, selfie] = files as [Buffer, Buffer];
  const { idStatus, idFailure, idTriesLeft } = toUser(await submitIdentity(app, viewer.id, { document, selfie }));
  return { idStatus, idFailure, idTriesLeft };
};
