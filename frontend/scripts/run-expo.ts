// Runs Expo's command line with no calls to Expo's servers.
/// <reference types="node" />
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const FRONTEND = path.join(__dirname, '..');

export function runExpo(args: string[], env: Record<string, string> = {}, cwd: string = FRONTEND): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
