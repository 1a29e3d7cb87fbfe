// What a controller is: a function from a parsed request to the `data` of its reply.
import type { Contract, InputOf, ReplyOf } from '@carpool/domain/contracts/contract';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import type { Viewer } from '../utils/viewer';

/** A reply that is JSON already, for hot routes that keep parts of it serialised. */
export class JsonText {
  constructor(readonly json: string) {}
}

export interface Call<C extends Contract, Caller> {
  app: AppContext;
  input: InputOf<C>;
  viewer: Caller;
  language: Language;
  /** The contract's `files`, in its order. */
  files: Buffer[];
}

type Reply<C extends Contract> = ReplyOf<C> | JsonText;

/** For a route that needs a token. */
export type Controller<C extends Contract, Caller = Viewer> = (call: Call<C, Caller>) => Reply<C> | Promise<Reply<C>>;
/** For a route that needs none. */
export type OpenController<C extends Contract> = Controller<C, Viewer | null>;

/** The reply of a route that has nothing to say, once its work is done. */
export async function done(work: Promise<unknown>): Promise<Record<string, never>> {
  await work;
  return {};
}
