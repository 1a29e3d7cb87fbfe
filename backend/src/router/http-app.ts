// The Express application: headers, the route tables, then the pages.
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from '../config/context';
import { answerError, answerUnmatched } from '../middleware/reply-middleware';
import { createPageRouter } from './page-router';
import { createRouteHandler } from './route-handler';
import { ROUTES } from './route-list';

export function createHttpApp(app: AppContext): Express {
  const { mode, CORS_ORIGINS, TRUSTED_PROXIES } = app.settings;
  const http = express().disable('x-powered-by').set('trust proxy', TRUSTED_PROXIES);
  http.use(
    helmet({
      // The sandbox is plain HTTP, and live mode leaves TLS to its proxy.
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: null,
        },
      },
      strictTransportSecurity: mode === 'live',
    }),
  );
  if (CORS_ORIGINS.length > 0) http.use(cors({ origin: CORS_ORIGINS, methods: ['GET', 'POST'], maxAge: 600 }));
  for (const route of ROUTES.filter(({ access }) => access !== 'sandbox' || mode === 'sandbox')) {
    http[route.contract.method === 'GET' ? 'get' : 'post'](route.contract.path, createRouteHandler(app, route));
  }
  return http.use(createPageRouter(app), answerUnmatched(app), answerError(app));
}
