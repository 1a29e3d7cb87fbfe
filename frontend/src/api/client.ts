// The one HTTP client: calls typed by the domain's contracts, with tokens, one refresh on a 401, and readable errors.
import { refreshTokensContract } from '@carpool/domain/contracts/auth-contract';
import { toHttpRequest, type Contract, type ReplyOf, type RequestOf } from '@carpool/domain/contracts/contract';
import type { ErrorBody } from '@carpool/domain/refusals/refusal';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { create, isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { API_URL } from '@/config/api-url';
import { currentI18n } from '../i18n/i18n';
import { currentSession, endSession, keepSession, useSessionStore } from '../store/session-store';
import { ApiError } from '../utils/api-error';

const TIMEOUT_MS = 15 * SECOND_MS;
/** Two photos on a weak signal need longer than a JSON call. */
const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

interface CallOptions {
  /** Send the same key again to repeat a POST safely. */
  idempotencyKey?: string;
  /** The parts of a multipart POST. */
  files?: Record<string, Blob>;
  signal?: AbortSignal;
}

const http = create({ baseURL: API_URL, transitional: { clarifyTimeoutError: true } });

function toApiError(error: unknown): unknown {
  if (!isAxiosError<{ error?: ErrorBody } | undefined>(error)) return error;
  const { t } = currentI18n();
  if (error.response?.status) {
    const body = error.response.data?.error ?? { code: 'server_error', message: t('common.unexpected') };
    return new ApiError(error.response.status, body);
  }
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
  return new ApiError(0, { code, message: t(`common.${code}`) });
}

function toFormData(fields: Record<string, unknown>, files: Record<string, Blob>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  for (const [name, file] of Object.entries(files)) form.append(name, file);
  return form;
}

async function send<C extends Contract>(
  contract: C,
  input: RequestOf<C>,
  { idempotencyKey, files, signal }: CallOptions,
  sessionToken?: string,
): Promise<ReplyOf<C>> {
  const { url, body } = toHttpRequest(contract, input);
  try {
    const reply = await http.request<{ data: ReplyOf<C> }>({
      method: contract.method,
      url,
      data: files ? toFormData(body ?? {}, files) : body,
      timeout: files ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      signal,
      headers: {
        'Accept-Language': currentI18n().language,
        'X-Request-Id': randomUUID(),
        'Idempotency-Key': idempotencyKey,
        // Without this, axios labels a phone's FormData as URL-encoded.
        'Content-Type': files && 'multipart/form-data',
        Authorization: sessionToken && `Bearer ${sessionToken}`,
      },
    });
    return reply.data.data;
  } catch (error) {
    throw toApiError(error);
  }
}

const isUnauthorised = (error: unknown): boolean => error instanceof ApiError && error.status === 401;

async function rotateTokens(refusedToken: string): Promise<void> {
  // Another browser tab may have rotated them already.
  await useSessionStore.persist.rehydrate();
  const session = currentSession();
  if (session?.sessionToken !== refusedToken) return;
  const { userId, refreshToken, refreshKey } = session;
  const tokens = await send(refreshTokensContract, { refreshToken }, { idempotencyKey: refreshKey }).catch(
    (error: unknown) => {
      if (!isUnauthorised(error)) throw error;
    },
  );
  // Someone who signed out meanwhile stays signed out.
  if (currentSession()?.sessionToken !== refusedToken) return;
  if (tokens) keepSession(userId, tokens);
  else endSession();
}

let rotation: Promise<void> | undefined;

/**
 * Replaces a token that the server refused, with one request however many callers ask.
 * Resolves to the new token, or to undefined once the session has ended; rejects when the server can't be reached.
 */
export async function refreshSession(refusedToken: string): Promise<string | undefined> {
  rotation ??= rotateTokens(refusedToken).finally(() => (rotation = undefined));
  await rotation;
  return currentSession()?.sessionToken;
}

/** Resolves to the reply's `data`, or rejects with an `ApiError`. */
export async function call<C extends Contract>(
  contract: C,
  input: RequestOf<C>,
  options: CallOptions = {},
): Promise<ReplyOf<C>> {
  const session = currentSession();
  try {
    return await send(contract, input, options, session?.sessionToken);
  } catch (error) {
    if (!session || !isUnauthorised(error)) throw error;
    const freshToken = await refreshSession(session.sessionToken);
    if (currentSession()?.userId !== session.userId) throw error;
    return send(contract, input, options, freshToken);
  }
}
