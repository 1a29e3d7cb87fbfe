// The HTTP server: the route tables, then the pages.
import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';
import cors from 'cors';
import express, { type Express } from 'express';
import type { AppContext } from '../config/context';
import { answerError, answerUnmatched } from '../middleware/reply-middleware';
import { createPageRouter } from './page-router';
import { createRouteHandler } from './route-handler';
import { ROUTES } from './route-list';

/** Longer than a proxy's usual 60 s, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE_MS = 65_000;

function createExpress(app: AppContext): Express {
  const { mode, CORS_ORIGINS, TRUSTED_PROXIES } = app.settings;
  const http = express().disable('x-powered-by').set('trust proxy', TRUSTED_PROXIES);
  if (CORS_ORIGINS.length > 0) http.use(cors({ origin: CORS_ORIGINS, methods: ['GET', 'POST'], maxAge: 600 }));
  for (const route of ROUTES.filter(({ access }) => access !== 'sandbox' || mode === 'sandbox')) {
    http[route.contract.method === 'GET' ? 'get' : 'post'](route.contract.path, createRouteHandler(app, route));
  }
  return http.use(createPageRouter(app), answerUnmatched(app), answerError(app));
}

/**
 * Express gives each request and response a new prototype, which slows every later use of them. Here Node makes them
 * with that prototype in the first place, so that Express has nothing to change.
 */
export function createHttpServer(app: AppContext): Server {
  const http = createExpress(app);
  class Request extends IncomingMessage {}
  class Response extends ServerResponse<Request> {}
  http.request = Object.setPrototypeOf(Request.prototype, http.request) as Express['request'];
  http.response = Object.setPrototypeOf(Response.prototype, http.response) as Express['response'];
  const options = { IncomingMessage: Request, ServerResponse: Response as typeof ServerResponse };
  return createServer({ ...options, keepAliveTimeout: KEEP_ALIVE_MS }, http);
}
