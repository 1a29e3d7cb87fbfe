// Signing in and out.
import type * as contracts from '@carpool/domain/contracts/auth-contract';
import { refreshSession, signOut } from '../service/session-service';
import { sendCode, verifyCode } from '../service/sign-in-service';
import { done, type Controller, type OpenController } from './controller';

export const postCode: OpenController<typeof contracts.sendCodeContract> = ({ app, input, language }) =>
  done(sendCode(app, input.contact, language));

export const postVerify: OpenController<typeof contracts.verifyCodeContract> = ({ app, input, language }) =>
  verifyCode(app, input.contact, input.code, language);

export const postRefresh: OpenController<typeof contracts.refreshTokensContract> = ({ app, input }) =>
  refreshSession(app, input.refreshToken);

export const postSignOut: Controller<typeof contracts.signOutContract> = ({ app, viewer }) =>
  done(signOut(app, viewer));
