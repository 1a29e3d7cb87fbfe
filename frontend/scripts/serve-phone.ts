// Serves the sandbox and the app's bundle to Expo Go on the local network. Sign-in codes appear in the terminal.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { FRONTEND, runExpo } from './run-expo';

const { PORT = '3000', HOST = '0.0.0.0' } = process.env;

const sandbox = spawn(process.execPath, ['backend/dist/bin/carpool.js', 'sandbox'], {
  cwd: path.join(FRONTEND, '..'),
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { LOG_LEVEL: 'warn', ...process.env, PORT, HOST, PRINT_CODES: '1' },
});
try {
  runExpo(['start', '--go', ...process.argv.slice(2)], { EXPO_PUBLIC_SANDBOX_PORT: PORT });
} finally {
  sandbox.kill();
}
