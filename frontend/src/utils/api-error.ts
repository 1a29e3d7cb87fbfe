// A failed call, with a reason that can be shown as it is.
import type { ErrorBody } from '@carpool/domain/refusals/refusal';
import { currentI18n } from '../i18n/i18n';

export class ApiError extends Error {
  /** The server's code, or `offline` or `timeout` when no reply came. */
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;
  /** 0 when no reply came. */
  readonly status: number;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details ?? {};
  }
}

export function hasCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server read the request and said no, so that sending it again won't help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : currentI18n().t('common.unexpected');
}
