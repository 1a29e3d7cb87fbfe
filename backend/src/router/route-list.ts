// Every route of the API. Express tries them in this order, so the busiest tables come first.
import { accountRoutes } from './account-router';
import { bookingRoutes } from './booking-router';
import { chatRoutes } from './chat-router';
import { consoleRoutes } from './console-router';
import { installationRoutes } from './installation-router';
import { moneyRoutes } from './money-router';
import { placeRoutes } from './place-router';
import type { Route } from './route';
import { safetyRoutes } from './safety-router';
import { tripRoutes } from './trip-router';

export const ROUTES: Route[] = [
  ...placeRoutes,
  ...tripRoutes,
  ...bookingRoutes,
  ...safetyRoutes,
  ...chatRoutes,
  ...moneyRoutes,
  ...accountRoutes,
  ...installationRoutes,
  ...consoleRoutes,
];
