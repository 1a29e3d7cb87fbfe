// Routes about the server itself, and those that only the sandbox has.
import * as sandbox from '@carpool/domain/contracts/sandbox-contract';
import { getTermsContract, healthContract, readyContract } from '@carpool/domain/contracts/service-contract';
import { getHealth, getOperatorTerms, getReady } from '../controller/installation-controller';
import { getClock, getDemoAccounts, getOutbox, postClock, postSandboxUser } from '../controller/sandbox-controller';
import { route, type Route } from './route';

export const installationRoutes: Route[] = [
  route(healthContract, 'anonymous', getHealth),
  route(readyContract, 'anonymous', getReady),
  route(getTermsContract, 'anonymous', getOperatorTerms),
  route(sandbox.createSandboxUserContract, 'sandbox', postSandboxUser),
  route(sandbox.listDemoAccountsContract, 'sandbox', getDemoAccounts),
  route(sandbox.readOutboxContract, 'sandbox', getOutbox),
  route(sandbox.readClockContract, 'sandbox', getClock),
  route(sandbox.advanceClockContract, 'sandbox', postClock),
];
