// What the server says of itself.
import type * as contracts from '@carpool/domain/contracts/service-contract';
import { getTerms, requireReady } from '../service/installation-service';
import { done, type OpenController } from './controller';

export const getHealth: OpenController<typeof contracts.healthContract> = () => ({});

export const getReady: OpenController<typeof contracts.readyContract> = ({ app }) => done(requireReady(app));

export const getOperatorTerms: OpenController<typeof contracts.getTermsContract> = ({ app, language }) =>
  getTerms(app, language);
