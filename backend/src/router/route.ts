// One row of a route table. Parsing, access checks, limits, the envelope and OpenAPI all come from these rows.
import type { Contract } from '@carpool/domain/contracts/contract';
import type { Controller, OpenController } from '../controller/controller';
import type { RateRule } from '../utils/rate-limits';
import type { SignedInAccess } from '../utils/viewer';

/** `public` reads a token if one is sent; `anonymous` ignores it; `sandbox` is for callers on this machine. */
type OpenAccess = 'public' | 'anonymous' | 'sandbox';

interface RouteOptions {
  /** Replaces the general limit. Counted per user, or per address when there is no token. */
  limit?: RateRule;
  /** How long browsers may keep a reply that is the same for everyone. */
  cacheSec?: number;
}

export interface Route extends RouteOptions {
  contract: Contract;
  access: OpenAccess | SignedInAccess;
  controller: OpenController<Contract>;
}

export function route<C extends Contract>(
  contract: C,
  access: OpenAccess,
  controller: OpenController<NoInfer<C>>,
  options?: RouteOptions,
): Route;
export function route<C extends Contract>(
  contract: C,
  access: SignedInAccess,
  controller: Controller<NoInfer<C>>,
  options?: RouteOptions,
): Route;
export function route(contract: Contract, access: Route['access'], controller: unknown, options?: RouteOptions): Route {
  return { contract, access, controller: controller as Route['controller'], ...options };
}

export function needsToken(access: Route['access']): access is SignedInAccess {
  return access === 'user' || access === 'verified' || access === 'agent';
}
