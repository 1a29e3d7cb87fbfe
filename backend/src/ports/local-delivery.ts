// The sandbox's delivery port: it keeps messages for GET /sandbox/outbox and sends nothing out.
import type { Db } from '../dao/database';
import { insertOutboxMessage } from '../dao/delivery-dao';
import type { Clock } from '../utils/clock';
import type { DeliveryPort } from './delivery-port';

export function createLocalDelivery(db: Db, clock: Clock, printsMessages: boolean): DeliveryPort {
  return {
    sendsSms: true,
    async send({ to, body }) {
      await insertOutboxMessage(db, { recipient: to, body, sentAt: clock.now() });
      // Quoted, so that a user's text can't carry control characters to the terminal.
      if (printsMessages) console.log(`To ${to}: ${JSON.stringify(body)}`);
    },
  };
}
