// Serves one row of a route table: access, rate limit, input, controller, reply.
import { parseInput } from '@carpool/domain/utils/validation';
import type { Request, RequestHandler } from 'express';
import * as z from 'zod';
import { perApp, type AppContext } from '../config/context';
import { JsonText } from '../controller/controller';
import { readBody } from '../middleware/body-middleware';
import { identifyCaller, requireLocalCaller } from '../middleware/caller-middleware';
import { runOncePerKey } from '../middleware/idempotency-middleware';
import { beginExchange, sendData, sendFailure } from '../middleware/reply-middleware';
import type { RateRule } from '../utils/rate-limits';
import { requireAccess, type Viewer } from '../utils/viewer';
import { needsToken, type Route } from './route';

const GENERAL_LIMIT: RateRule = { name: 'requests', count: 3000, perSec: 60 };

async function admit(
  app: AppContext,
  { access, limit = GENERAL_LIMIT }: Route,
  request: Request,
): Promise<Viewer | null> {
  if (access === 'sandbox') {
    requireLocalCaller(request);
    return null;
  }
  const viewer = access === 'anonymous' ? null : await identifyCaller(app, request);
  if (needsToken(access)) requireAccess(access, viewer);
  await app.limits.consume(limit, viewer?.id ?? request.ip ?? '');
  return viewer;
}

/** Requests being worked on. A caller that hangs up closes its connection, but its work goes on. */
export const requestsInFlight = perApp(() => ({ count: 0 }));

export function createRouteHandler(app: AppContext, route: Route): RequestHandler {
  const { contract, controller, cacheSec } = route;
  const isWrite = contract.method === 'POST';
  const inputSchema = z.compile(contract.input);
  const inFlight = requestsInFlight(app);
  return async (request, response) => {
    inFlight.count += 1;
    const exchange = beginExchange(app, request, response, contract.path);
    try {
      const viewer = await admit(app, route, request);
      exchange.userId = viewer?.id;
      const { fields, files } = isWrite
        ? await readBody(request, response, contract.files)
        : { fields: request.query, files: [] };
      const input = parseInput(inputSchema, { ...fields, ...request.params });
      const work = async (): Promise<string> => {
        try {
          const data = await controller({ app, input, viewer, files, language: exchange.language });
          return data instanceof JsonText ? data.json : JSON.stringify(data);
        } finally {
          if (isWrite) app.bus.emit('wrote');
        }
      };
      const json = await (isWrite ? runOncePerKey(app, request, { userId: viewer?.id, input }, work) : work());
      sendData(exchange, json, cacheSec);
    } catch (error) {
      sendFailure(exchange, error);
    } finally {
      inFlight.count -= 1;
    }
  };
}
