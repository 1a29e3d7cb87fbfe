// The sandbox's own abilities: ready-made users, the outbox and the movable clock.
import { randomUUID } from 'node:crypto';
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import type { listDemoAccountsContract, readOutboxContract } from '@carpool/domain/contracts/sandbox-contract';
import { ROLES } from '@carpool/domain/contracts/user-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { findOutboxMessages } from '../dao/delivery-dao';
import { addClockOffset } from '../dao/installation-dao';
import type { UserRow } from '../dao/user-dao';
import { normaliseContact } from '../utils/contact';
import { provisionUser } from './user-service';

export const DEMO_ACCOUNTS: ReplyOf<typeof listDemoAccountsContract>['accounts'] = [
  { name: 'Demo Driver', contact: 'driver@demo.example', role: 'driver' },
  { name: 'Demo Passenger', contact: 'passenger@demo.example', role: 'passenger' },
  { name: 'Demo Agent', contact: 'agent@demo.example', role: 'agent' },
];

export function createVerifiedUser(
  app: AppContext,
  name: string,
  contact = `${randomUUID()}@sandbox.example`,
): Promise<UserRow> {
  return provisionUser(app, contact, { name, roles: [...ROLES], idStatus: 'verified', idFailure: null });
}

export async function readOutbox(
  app: AppContext,
  typedContact: string,
): Promise<ReplyOf<typeof readOutboxContract>['messages']> {
  const to = normaliseContact(typedContact, 'to');
  await app.runDueWork();
  return (await findOutboxMessages(app.db, to)).map(({ body, sentAt }) => ({ to, body, at: sentAt.toISOString() }));
}

export async function advanceClock(app: AppContext, minutes: number): Promise<Date> {
  // Work that is due already runs first, at the time when it would have.
  await app.runDueWork();
  if (minutes > 0) {
    app.bus.publish('clock:moved', await addClockOffset(app.db, Math.round(minutes * MINUTE_MS)));
    await app.runDueWork();
  }
  return app.clock.now();
}
