// Reads the Idempotency-Key header.
import type { Request } from 'express';
import type { AppContext } from '../config/context';
import { runOnce } from '../service/idempotency-service';

/** A key belongs to one user and path. With no user it also needs the same input, so it can't fetch a stranger's reply. */
export function runOncePerKey(
  app: AppContext,
  request: Request,
  { userId, input }: { userId?: string; input: unknown },
  work: () => Promise<string>,
): Promise<string> {
  const key = request.get('idempotency-key');
  if (!key) return work();
  const inputJson = JSON.stringify(input);
  return runOnce(app, JSON.stringify([userId ?? inputJson, request.path, key]), inputJson, work);
}
