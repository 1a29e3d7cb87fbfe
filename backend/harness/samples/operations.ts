// Every route and socket event, taken from the server's own tables, each with its sample and a way to call it.
import type { ErrorBody } from '@carpool/domain/refusals/refusal';
import type * as z from 'zod';
import { EVENTS } from '../../src/realtime/event-list';
import type { Route } from '../../src/router/route';
import { ROUTES } from '../../src/router/route-list';
import { openSocket } from '../socket-client';
import { accountSamples } from './account-samples';
import { bookingSamples } from './booking-samples';
import { chatSamples } from './chat-samples';
import { consoleSamples } from './console-samples';
import { safetySamples } from './safety-samples';
import type { Sample, SampleCall } from './sample';
import { tripSamples } from './trip-samples';

const SAMPLES = [
  // One list a line.
  ...accountSamples,
  ...tripSamples,
  ...bookingSamples,
  ...chatSamples,
  ...safetySamples,
  ...consoleSamples,
];

export interface Outcome {
  /** Socket events have none. */
  status?: number;
  error?: ErrorBody;
  durationMs: number;
}

export interface Operation extends Omit<Sample, 'contract'> {
  name: string;
  access: Route['access'];
  input: z.ZodType;
  send(...call: SampleCall): Promise<Outcome>;
}

async function timed(send: () => Promise<Omit<Outcome, 'durationMs'>>): Promise<Outcome> {
  const startedAtMs = performance.now();
  return { ...(await send()), durationMs: performance.now() - startedAtMs };
}

/** A stranger's socket is turned away at the door, and that refusal stands for the event's. */
async function sendEvent(event: string, ...[caller, input]: SampleCall): Promise<Outcome> {
  const socket = await openSocket(caller.url, { token: caller.sessionToken }).catch(
    ({ data }: { data: Outcome }) => data,
  );
  if (!('emitWithAck' in socket)) return socket;
  return timed(() => socket.emitWithAck(event, input) as Promise<Outcome>).finally(() => socket.close());
}

function toOperation(
  name: string,
  { contract, access }: Pick<Route, 'access'> & Pick<Sample, 'contract'>,
  send: Operation['send'],
): Operation {
  const sample = SAMPLES.find((each) => each.contract === contract);
  if (!sample)
    throw new Error(`${name} has no sample in backend/harness/samples. Add one, and say whether it is private.`);
  return { name, access, input: contract.input, isPrivate: sample.isPrivate, prepare: sample.prepare, send };
}

export const OPERATIONS: Operation[] = [
  ...ROUTES.map((route) =>
    toOperation(`${route.contract.method} ${route.contract.path}`, route, (caller, input, files) =>
      timed(() => caller.attempt(route.contract, input, { files })),
    ),
  ),
  ...EVENTS.map((row) => toOperation(row.contract.event, row, (...call) => sendEvent(row.contract.event, ...call))),
];
