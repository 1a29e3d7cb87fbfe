// Who is calling, and from where.
import { notAllowed } from '@carpool/domain/refusals/common-refusals';
import type { Request } from 'express';
import type { AppContext } from '../config/context';
import { identify } from '../service/session-service';
import type { Viewer } from '../utils/viewer';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|\[::1\]|127(\.\d+){3})(:\d+)?$/i;

export function readBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.replace(/^Bearer\s+/i, '');
}

export async function identifyCaller(app: AppContext, request: Request): Promise<Viewer | null> {
  const token = readBearerToken(request);
  return token ? identify(app, token) : null;
}

/**
 * Admits programs on this machine and the sandbox's own pages. It refuses other sites open in the same browser,
 * a foreign name that resolves here, and anything relayed by a proxy.
 */
export function requireLocalCaller({ socket, headers }: Request): void {
  const isDirect =
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') && !headers['x-forwarded-for'] && !headers.forwarded;
  const isOwnHost = LOOPBACK_HOST.test(headers.host ?? '');
  const isOwnOrigin = headers.origin === undefined || headers.origin === `http://${headers.host}`;
  const isOwnSite = ['same-origin', 'none', undefined].includes(headers['sec-fetch-site']);
  if (!(isDirect && isOwnHost && isOwnOrigin && isOwnSite)) throw notAllowed();
}
