// The user's own account, and other people's public profiles.
import type { RequestOf } from '@carpool/domain/contracts/contract';
import {
  deleteMeContract,
  getMeContract,
  getProfileContract,
  setPhotoContract,
  submitIdentityContract,
  updateMeContract,
  type PublicProfile,
} from '@carpool/domain/contracts/user-contract';
import { endSession } from '../store/session-store';
import { call } from './client';
import { invalidate, queryOf, setCached, type ContractQuery } from './queries';

export const meQuery = queryOf(getMeContract, {});

export const profileQuery = (id: string): ContractQuery<PublicProfile> => queryOf(getProfileContract, { id });

export async function updateMe(changes: RequestOf<typeof updateMeContract>): Promise<void> {
  setCached(getMeContract, {}, await call(updateMeContract, changes));
}

export async function setPhoto(photo: Blob): Promise<void> {
  setCached(getMeContract, {}, await call(setPhotoContract, {}, { files: { photo } }));
}

export async function submitIdentity(document: Blob, selfie: Blob): Promise<void> {
  await call(submitIdentityContract, { consent: 'true' }, { files: { document, selfie } });
  await invalidate(getMeContract);
}

export async function deleteMe(): Promise<void> {
  await call(deleteMeContract, { confirm: true });
  endSession();
}
