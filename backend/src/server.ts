// Starts the whole server: database, start-up steps, timers, sockets and HTTP.
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { seedDemoData } from '../prisma/demo-data';
import type { AppContext } from './config/context';
import { StartupError, type Settings } from './config/settings';
import { openApp, type OpenApp } from './open-app';
import { openGateway } from './realtime/gateway';
import { createHttpServer } from './router/http-server';
import { requestsInFlight } from './router/route-handler';
import { startTripFeed } from './service/trip-feed-service';

const DRAIN_MS = 10_000;
const DRAIN_POLL_MS = 50;

/** Takes no new connections, and gives the requests in flight some time to finish. */
async function drain(app: AppContext, server: Server): Promise<void> {
  const closed = app.realtime.io.close();
  const deadlineMs = Date.now() + DRAIN_MS;
  do await sleep(DRAIN_POLL_MS);
  while (requestsInFlight(app).count > 0 && Date.now() < deadlineMs);
  server.closeAllConnections();
  await closed;
}

async function listen(app: AppContext): Promise<void> {
  const { settings, realtime } = app;
  const server = createHttpServer(app);
  realtime.io.attach(server);
  await once(server.listen(settings.PORT, settings.HOST), 'listening').catch((error: Error) => {
    throw new StartupError(`Check PORT and HOST: ${error.message}`);
  });
  settings.PORT = (server.address() as AddressInfo).port;
  app.onStop(() => drain(app, server));
}

export function serve(settings: Settings): Promise<OpenApp> {
  return openApp(settings, async (app, sweep) => {
    openGateway(app);
    await startTripFeed(app);
    if (settings.mode === 'sandbox' && settings.DEMO_DATA) await seedDemoData(app);
    sweep.start();
    app.onStop(() => sweep.stop());
    await listen(app);
  });
}
