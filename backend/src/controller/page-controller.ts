// Replies that are not JSON: profile photos and metrics.
import { byId } from '@carpool/domain/contracts/contract';
import { notFound, signInRequired } from '@carpool/domain/refusals/common-refusals';
import { parseInput } from '@carpool/domain/utils/validation';
import type { RequestHandler } from 'express';
import type { AppContext } from '../config/context';
import { readBearerToken, requireLocalCaller } from '../middleware/caller-middleware';
import { getPhoto } from '../service/user-service';
import { metricsOf } from '../utils/metrics';

export function servePhoto(app: AppContext): RequestHandler {
  return async (request, response) => {
    const jpeg = await getPhoto(app, parseInput(byId, request.params).id);
    response.type('jpeg').set('Cache-Control', 'private, max-age=604800, immutable').send(jpeg);
  };
}

export function serveMetrics(app: AppContext): RequestHandler {
  const { mode, METRICS_TOKEN } = app.settings;
  return async (request, response) => {
    if (mode === 'sandbox') requireLocalCaller(request);
    else if (!METRICS_TOKEN) throw notFound();
    else if (app.keys.hash(readBearerToken(request) ?? '') !== app.keys.hash(METRICS_TOKEN)) throw signInRequired();
    const { registry } = metricsOf(app);
    response.type(registry.contentType).send(await registry.metrics());
  };
}
