// Runs the built `carpool` command with no settings but those given.
import { execFile, spawn, type ChildProcessByStdio } from 'node:child_process';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { assetPath } from '../src/config/paths';

export type Env = Record<string, string>;

const run = promisify(execFile);
const COMMAND = assetPath('backend/dist/bin/carpool.js');
let building: Promise<unknown> | undefined;

function buildOnce(): Promise<unknown> {
  return (building ??= run(process.execPath, [assetPath('scripts/build-server.js')]));
}

/** Returns what it printed. Rejects, with `stderr` and `code`, if it fails. */
export async function runCarpool(args: string[], env: Env): Promise<string> {
  await buildOnce();
  return (await run(process.execPath, [COMMAND, ...args], { env })).stdout;
}

export async function spawnCarpool(args: string[], env: Env): Promise<ChildProcessByStdio<null, Readable, null>> {
  await buildOnce();
  return spawn(process.execPath, [COMMAND, ...args], { env, stdio: ['ignore', 'pipe', 'inherit'] });
}
