// Security headers: the whole set for pages, and for JSON the few that apply to it.
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Mode } from '../config/settings';

const HTTPS_ONLY_SEC = 365 * 24 * 60 * 60;

const INERT = {
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
};

/** The sandbox is plain HTTP. */
export const API_HEADERS: Record<Mode, Record<string, string>> = {
  sandbox: INERT,
  live: { ...INERT, 'Strict-Transport-Security': `max-age=${HTTPS_ONLY_SEC}; includeSubDomains` },
};

export function protectPages(mode: Mode): RequestHandler {
  const ownOrPicked = ["'self'", 'data:', 'blob:'];
  return helmet({
    contentSecurityPolicy: {
      directives: { imgSrc: ownOrPicked, connectSrc: ownOrPicked, upgradeInsecureRequests: null },
    },
    strictTransportSecurity: mode === 'live' && { maxAge: HTTPS_ONLY_SEC },
  });
}
