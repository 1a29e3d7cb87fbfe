// Samples for accounts, the installation and the sandbox.
import { randomUUID } from 'node:crypto';
import * as auth from '@carpool/domain/contracts/auth-contract';
import * as sandbox from '@carpool/domain/contracts/sandbox-contract';
import * as service from '@carpool/domain/contracts/service-contract';
import * as user from '@carpool/domain/contracts/user-contract';
import * as vehicle from '@carpool/domain/contracts/vehicle-contract';
import { createPicture } from '../pictures';
import { privateSample, sample, type Sample } from './sample';

const CAR = { make: 'Honda', model: 'Civic', colour: 'Red', plate: 'XYZ 789', seats: 4 };
const newContact = (): string => `${randomUUID()}@example.com`;

export const accountSamples: Sample[] = [
  sample(auth.sendCodeContract, (s) => [s.sandbox, { contact: newContact() }]),
  sample(auth.verifyCodeContract, async (s) => {
    const { contact } = s.passenger.user;
    return [s.sandbox, { contact, code: await s.sandbox.requestCode(contact) }];
  }),
  sample(auth.refreshTokensContract, (s) => [s.sandbox, { refreshToken: s.passenger.signedIn.refreshToken }]),
  sample(auth.signOutContract, (s) => [s.passenger, {}]),
  sample(user.getMeContract, (s) => [s.passenger, {}]),
  sample(user.updateMeContract, (s) => [s.passenger, { name: 'New Name', prefs: ['quiet' as const] }]),
  sample(user.setPhotoContract, async (s) => [s.passenger, {}, { photo: await createPicture() }]),
  sample(user.deleteMeContract, (s) => [s.passenger, { confirm: true as const }]),
  sample(user.getProfileContract, (s) => [s.passenger, { id: s.driver.id }]),
  sample(user.submitIdentityContract, async (s) => [
    await s.sandbox.signIn(),
    { consent: 'true' },
    { document: await createPicture(), selfie: await createPicture() },
  ]),
  sample(vehicle.addVehicleContract, (s) => [s.driver, CAR]),
  sample(vehicle.listVehiclesContract, (s) => [s.driver, {}]),
  privateSample(vehicle.removeVehicleContract, async (s) => [
    s.driver,
    { id: (await s.driver.call(vehicle.addVehicleContract, CAR)).id },
  ]),
  sample(service.healthContract, (s) => [s.sandbox, {}]),
  sample(service.readyContract, (s) => [s.sandbox, {}]),
  sample(service.getTermsContract, (s) => [s.sandbox, {}]),
  sample(sandbox.createSandboxUserContract, (s) => [s.sandbox, { name: 'Test User' }]),
  sample(sandbox.listDemoAccountsContract, (s) => [s.sandbox, {}]),
  sample(sandbox.readOutboxContract, (s) => [s.sandbox, { to: s.passenger.user.contact }]),
  sample(sandbox.readClockContract, (s) => [s.sandbox, {}]),
  sample(sandbox.advanceClockContract, (s) => [s.sandbox, { advanceMinutes: 0 }]),
];
