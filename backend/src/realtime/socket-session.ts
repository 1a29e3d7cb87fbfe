// Who is behind a socket. It stays open only while it holds a good token, which the client renews in place.
import { signInRequired } from '@carpool/domain/refusals/common-refusals';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import type { Language } from '@carpool/domain/utils/text';
import type { Socket } from 'socket.io';
import type { AppContext } from '../config/context';
import { identify } from '../service/session-service';
import type { Viewer } from '../utils/viewer';
import { roomsOf } from './realtime';

const EXPIRY_WARNING_MS = MINUTE_MS;

export interface SocketSession {
  token: string;
  viewer: Viewer;
  language: Language;
  expiry?: NodeJS.Timeout;
  /** Settles once the socket's earlier events have passed their checks. */
  turn?: Promise<unknown>;
}

export const sessionOf = (socket: Socket): SocketSession => socket.data as SocketSession;

/** Puts the socket in its viewer's rooms, and times the warning and the close. */
export function seatSocket(socket: Socket): void {
  const session = sessionOf(socket);
  const rooms = roomsOf(session.viewer);
  for (const room of socket.rooms) if (room !== socket.id && !rooms.includes(room)) void socket.leave(room);
  void socket.join(rooms);
  const leftMs = (): number => Math.max(0, session.viewer.tokenExpiresAtMs - Date.now());
  const warn = (): void => {
    socket.emit('session:expiring', {});
    session.expiry = setTimeout(() => socket.disconnect(true), leftMs());
  };
  clearTimeout(session.expiry);
  session.expiry = setTimeout(warn, Math.max(0, leftMs() - EXPIRY_WARNING_MS));
}

export async function renewSocket(app: AppContext, socket: Socket, token: string): Promise<void> {
  const viewer = await identify(app, token);
  if (viewer.id !== sessionOf(socket).viewer.id) throw signInRequired();
  Object.assign(sessionOf(socket), { token, viewer });
  if (socket.connected) seatSocket(socket);
}
