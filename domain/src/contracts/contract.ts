// The shape of one HTTP route, shared by the server's route tables, the app's client and OpenAPI.
import * as z from 'zod';
import type { ErrorBody } from '../refusals/refusal';

export interface Contract<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST';
  /** Each `:name` in the path is a field of `input`; the other fields travel in the query or the body. */
  path: string;
  summary: string;
  input: Input;
  output: Output;
  /** Names of the image parts, for a multipart POST. */
  files?: readonly string[];
}

export function defineContract<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Contract<Input, Output>,
): Contract<Input, Output> {
  return contract;
}

/** What a client sends. */
export type RequestOf<C extends Contract> = z.input<C['input']>;
/** What a controller receives, once parsed. */
export type InputOf<C extends Contract> = z.output<C['input']>;
/** The `data` of a successful reply. */
export type ReplyOf<C extends Contract> = z.output<C['output']>;

export type Acknowledgement<Data> = { data: Data } | { error: ErrorBody };

export const nothing = z.object({});
export const byId = z.object({ id: z.uuid().toLowerCase() });

interface HttpRequest {
  url: string;
  /** The JSON body of a POST. */
  body?: Record<string, unknown>;
}

/** Spreads a request's fields over the path, the query and the body. */
export function toHttpRequest<C extends Contract>(contract: C, request: RequestOf<C>): HttpRequest {
  const rest = { ...(request as Record<string, string | number | boolean | string[] | number[] | null | undefined>) };
  const path = contract.path.replace(/:(\w+)/g, (_match: string, name: string) => {
    const value = rest[name];
    rest[name] = undefined;
    return encodeURIComponent(String(value));
  });
  if (contract.method === 'POST') return { url: path, body: rest };
  const query = Object.entries(rest)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { url: query ? `${path}?${query}` : path };
}
