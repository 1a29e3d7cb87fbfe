// Calls a running server as an outside client would, for tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { sendCodeContract, verifyCodeContract, type SignedIn } from '@carpool/domain/contracts/auth-contract';
import { toHttpRequest, type Contract, type ReplyOf, type RequestOf } from '@carpool/domain/contracts/contract';
import {
  advanceClockContract,
  createSandboxUserContract,
  readOutboxContract,
} from '@carpool/domain/contracts/sandbox-contract';
import type { User } from '@carpool/domain/contracts/user-contract';
import type { ErrorBody } from '@carpool/domain/refusals/refusal';

interface CallOptions {
  headers?: Record<string, string>;
  files?: Record<string, Uint8Array>;
}

export interface Attempt<Data> {
  status: number;
  data?: Data;
  error?: ErrorBody;
}

function toForm(fields: Record<string, unknown>, files: Record<string, Uint8Array>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  for (const [name, bytes] of Object.entries(files)) form.append(name, new Blob([new Uint8Array(bytes)]), name);
  return form;
}

export class ApiClient {
  constructor(
    readonly url: string,
    readonly sessionToken?: string,
  ) {}

  /** The reply whatever its status. A successful one must agree with the contract. */
  async attempt<C extends Contract>(
    contract: C,
    request: RequestOf<C>,
    options: CallOptions = {},
  ): Promise<Attempt<ReplyOf<C>>> {
    const { url, body } = toHttpRequest(contract, request);
    const response = await fetch(this.url + url, {
      method: contract.method,
      headers: { ...(this.sessionToken && { Authorization: `Bearer ${this.sessionToken}` }), ...options.headers },
      body: body && (options.files ? toForm(body, options.files) : JSON.stringify(body)),
    });
    // Parsed here rather than by `json()`, whose objects come from outside Jest's realm.
    const { data, error } = JSON.parse(await response.text()) as Attempt<ReplyOf<C>>;
    if (response.ok) contract.output.parse(data);
    return { status: response.status, data, error };
  }

  /** The reply's data. Throws if the server refuses. */
  async call<C extends Contract>(contract: C, request: RequestOf<C>, options?: CallOptions): Promise<ReplyOf<C>> {
    const { status, data, error } = await this.attempt(contract, request, options);
    if (error) throw new Error(`${contract.method} ${contract.path} gave ${status} ${error.code}: ${error.message}`);
    return data as ReplyOf<C>;
  }

  /** A new verified driver and passenger. */
  async createUser(name = 'Test User', contact?: string): Promise<UserClient> {
    return new UserClient(this.url, await this.call(createSandboxUserContract, { name, contact }));
  }

  /** Asks for a sign-in code, and reads it from the outbox. */
  async requestCode(contact: string): Promise<string> {
    await this.call(sendCodeContract, { contact });
    return (await this.readOutbox(contact)).findLast((body) => /^\d{6} /.test(body))?.slice(0, 6) ?? '';
  }

  /** Signs in with a code, as a person would. A new account has no name and is not verified. */
  async signIn(contact = `${randomUUID()}@example.com`): Promise<UserClient> {
    const code = await this.requestCode(contact);
    return new UserClient(this.url, await this.call(verifyCodeContract, { contact, code }));
  }

  /** Moves the sandbox's clock, and returns its time once all due work has run. */
  async advance(advanceMinutes: number): Promise<Date> {
    return new Date((await this.call(advanceClockContract, { advanceMinutes })).now);
  }

  /** The bodies of what was sent to a contact, oldest first. */
  async readOutbox(to: string): Promise<string[]> {
    return (await this.call(readOutboxContract, { to })).messages.map((message) => message.body);
  }
}

export class UserClient extends ApiClient {
  readonly id: string;
  readonly user: User;

  constructor(
    url: string,
    readonly signedIn: SignedIn,
  ) {
    super(url, signedIn.sessionToken);
    this.id = signedIn.user.id;
    this.user = signedIn.user;
  }

  /** The same user, calling another process. */
  at(url: string): UserClient {
    return new UserClient(url, this.signedIn);
  }
}
