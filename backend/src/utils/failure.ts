// What a caller is told of an error.
import { serverFault } from '@carpool/domain/refusals/common-refusals';
import { Refusal } from '@carpool/domain/refusals/refusal';
import type { Logger } from 'pino';

/** A refusal is meant for the caller. Anything else is logged, and they learn only that it happened. */
export function toRefusal(log: Logger, error: unknown, where: Record<string, unknown>): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ ...where, err: error }, 'unexpected error');
  return serverFault();
}
