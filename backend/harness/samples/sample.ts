// A request that succeeds, for one route or socket event.
import type * as z from 'zod';
import type { ApiClient } from '../api-client';
import type { Scene } from './scene';

interface Described {
  input: z.ZodType;
}

export type SampleCall<Input = Record<string, unknown>> = [
  caller: ApiClient,
  input: Input,
  files?: Record<string, Uint8Array>,
];
type Prepare<C extends Described> = (
  scene: Scene,
) => SampleCall<z.input<C['input']>> | Promise<SampleCall<z.input<C['input']>>>;

export interface Sample {
  contract: Described;
  /** It names a record that only its caller may use this way. */
  isPrivate: boolean;
  prepare(scene: Scene): SampleCall | Promise<SampleCall>;
}

/** A request that anyone with the route's access may make. */
export function sample<C extends Described>(contract: C, prepare: Prepare<NoInfer<C>>): Sample {
  return { contract, isPrivate: false, prepare: prepare as Sample['prepare'] };
}

export function privateSample<C extends Described>(contract: C, prepare: Prepare<NoInfer<C>>): Sample {
  return { ...sample(contract, prepare), isPrivate: true };
}
