// Routes for signing in, profiles, identity and vehicles.
import * as auth from '@carpool/domain/contracts/auth-contract';
import * as user from '@carpool/domain/contracts/user-contract';
import * as vehicle from '@carpool/domain/contracts/vehicle-contract';
import { postCode, postRefresh, postSignOut, postVerify } from '../controller/auth-controller';
import { getMe, getProfile, postDeletion, postIdentity, postMe, postPhoto } from '../controller/user-controller';
import { getVehicles, postVehicle, postVehicleRemoval } from '../controller/vehicle-controller';
import { route, type Route } from './route';

const CODES = { limit: { name: 'codes-per-address', count: 120, perSec: 60 * 60 } };
const UPLOADS = { limit: { name: 'uploads', count: 30, perSec: 60 * 60 } };

export const accountRoutes: Route[] = [
  route(auth.sendCodeContract, 'anonymous', postCode, CODES),
  route(auth.verifyCodeContract, 'anonymous', postVerify),
  route(auth.refreshTokensContract, 'anonymous', postRefresh),
  route(auth.signOutContract, 'user', postSignOut),
  route(user.getMeContract, 'user', getMe),
  route(user.updateMeContract, 'user', postMe),
  route(user.setPhotoContract, 'user', postPhoto, UPLOADS),
  route(user.deleteMeContract, 'user', postDeletion),
  route(user.getProfileContract, 'public', getProfile),
  route(user.submitIdentityContract, 'user', postIdentity, UPLOADS),
  route(vehicle.addVehicleContract, 'user', postVehicle),
  route(vehicle.listVehiclesContract, 'user', getVehicles),
  route(vehicle.removeVehicleContract, 'user', postVehicleRemoval),
];
