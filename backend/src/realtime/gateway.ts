// Admits sockets that hold a session token.
import type { AppContext } from '../config/context';
import { identify } from '../service/session-service';
import { roomsOf } from './realtime';

export function openGateway(app: AppContext): void {
  app.realtime.io.use((socket, next) => {
    identify(app, String(socket.handshake.auth.token))
      .then((viewer) => socket.join(roomsOf(viewer)))
      .then(() => next(), next);
  });
}
