// The envelope of every reply, and the one log line and timing of each request.
import { randomUUID } from 'node:crypto';
import { invalidInput, notFound } from '@carpool/domain/refusals/common-refusals';
import { LANGUAGES, type Language } from '@carpool/domain/utils/text';
import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import type { AppContext } from '../config/context';
import { toRefusal } from '../utils/failure';
import { metricsOf } from '../utils/metrics';
import { API_HEADERS } from './security-middleware';

const REQUEST_ID = /^[\w-]{8,64}$/;
const UNMATCHED = 'unmatched';

interface Exchange {
  app: AppContext;
  response: Response;
  requestId: string;
  language: Language;
  method: string;
  /** The route's pattern. The URL itself can hold a token or a contact, and is never logged. */
  route: string;
  startedAtMs: number;
  userId?: string;
}

function readLanguage(request: Request): Language {
  return request.headers['accept-language'] && request.acceptsLanguages(...LANGUAGES) === 'fr' ? 'fr' : 'en';
}

export function beginExchange(app: AppContext, request: Request, response: Response, route: string): Exchange {
  const offeredId = request.get('x-request-id');
  const requestId = offeredId && REQUEST_ID.test(offeredId) ? offeredId : randomUUID();
  return {
    app,
    response,
    requestId,
    route,
    method: request.method,
    language: readLanguage(request),
    startedAtMs: performance.now(),
  };
}

function send(exchange: Exchange, status: number, json: string, cacheControl: string, code?: string): void {
  const { app, response, requestId, method, route, userId } = exchange;
  const body = Buffer.from(json);
  response.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': body.length,
    'Cache-Control': cacheControl,
    'X-Request-Id': requestId,
    ...API_HEADERS[app.settings.mode],
  });
  response.end(body);
  const durationMs = performance.now() - exchange.startedAtMs;
  metricsOf(app).observeRequest(method, route, status, durationMs);
  app.log.info({ requestId, method, route, userId, status, code, durationMs: Math.round(durationMs) }, 'request');
}

export function sendData(exchange: Exchange, dataJson: string, cacheSec?: number): void {
  const cacheControl = cacheSec ? `public, max-age=${cacheSec}` : 'no-store';
  send(exchange, 200, `{"data":${dataJson},"requestId":"${exchange.requestId}"}`, cacheControl);
}

export function sendFailure(exchange: Exchange, error: unknown): void {
  const { app, requestId, route, language, response } = exchange;
  const refusal = toRefusal(app.log, error, { requestId, route });
  if (refusal.status === 429) response.setHeader('Retry-After', Number(refusal.extras.details?.retryAfterSec ?? 60));
  send(
    exchange,
    refusal.status,
    JSON.stringify({ error: refusal.toBody(language), requestId }),
    'no-store',
    refusal.code,
  );
}

export function answerUnmatched(app: AppContext): RequestHandler {
  return (request, response) => sendFailure(beginExchange(app, request, response, UNMATCHED), notFound());
}

/** For errors raised outside the route tables: by pages, or by Express when it can't decode a path. */
export function answerError(app: AppContext): ErrorRequestHandler {
  return (error: { expose?: boolean }, request, response, next) => {
    if (response.headersSent) return next(error);
    const badAddress = invalidInput({
      path: { en: 'This address is not valid.', fr: 'Cette adresse n’est pas valide.' },
    });
    sendFailure(
      beginExchange(app, request, response, UNMATCHED),
      error instanceof URIError || error.expose ? badAddress : error,
    );
  };
}
