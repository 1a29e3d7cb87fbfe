// The sandbox's own routes.
import type * as contracts from '@carpool/domain/contracts/sandbox-contract';
import { advanceClock, createVerifiedUser, DEMO_ACCOUNTS, readOutbox } from '../service/sandbox-service';
import { signIn } from '../service/sign-in-service';
import type { OpenController } from './controller';

export const postSandboxUser: OpenController<typeof contracts.createSandboxUserContract> = async ({ app, input }) =>
  signIn(app, await createVerifiedUser(app, input.name, input.contact));

export const getDemoAccounts: OpenController<typeof contracts.listDemoAccountsContract> = ({ app }) => ({
  accounts: app.settings.DEMO_DATA ? DEMO_ACCOUNTS : [],
});

export const getOutbox: OpenController<typeof contracts.readOutboxContract> = async ({ app, input }) => ({
  messages: await readOutbox(app, input.to),
});

export const getClock: OpenController<typeof contracts.readClockContract> = async ({ app }) => ({
  now: (await advanceClock(app, 0)).toISOString(),
});

export const postClock: OpenController<typeof contracts.advanceClockContract> = async ({ app, input }) => ({
  now: (await advanceClock(app, input.advanceMinutes)).toISOString(),
});
