// Builds the web app into dist/app, for the server to hand out at /app.
import { runExpo } from './run-expo';

runExpo(['export', '--platform', 'web', '--output-dir', 'dist/app'], { WEB_BASE_URL: '/app' });
