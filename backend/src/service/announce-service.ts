// Tells every device of a thread's members what has happened in it.
import type { ServerEvents } from '@carpool/domain/contracts/event-contract';
import type { AppContext } from '../config/context';
import type { Members, Posted } from '../dao/message-dao';
import { toMessage } from './thread-views';

export function tellMembers<Name extends keyof ServerEvents>(
  { realtime }: AppContext,
  { guestId, hostId }: Members,
  event: Name,
  payload: ServerEvents[Name],
): void {
  if (hostId) realtime.toUsers([guestId, hostId], event, payload);
  else realtime.toUserAndAgents(guestId, event, payload);
}

/** Call once the messages are committed. A system line's `body` goes out in English; the app words `line` itself. */
export function announce(app: AppContext, posted: Posted[]): void {
  for (const row of posted) tellMembers(app, row, 'message:new', toMessage(row, 'en'));
}
