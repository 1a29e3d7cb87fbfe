// Builds the support console into dist/console. It never runs on a phone, so esbuild does in seconds what Metro does in a minute.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { FRONTEND } from './run-expo';

const OUTPUT = path.join(FRONTEND, 'dist/console');
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const HEAD = `
  <link rel="icon" href="/app/favicon.ico" />
  <link rel="stylesheet" href="/console/index.css" />
  <script defer src="/console/index.js"></script>`;

rmSync(OUTPUT, { recursive: true, force: true });

buildSync({
  absWorkingDir: FRONTEND,
  entryPoints: ['src/console/index.ts'],
  outdir: OUTPUT,
  bundle: true,
  minify: true,
  logLevel: 'error',
  // The rest is what Metro and Expo's Babel preset do for the web.
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  loader: { '.js': 'jsx', '.mjs': 'jsx', '.png': 'dataurl' },
  jsx: 'automatic',
  jsxImportSource: 'nativewind',
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.NODE_ENV': '"production"',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  },
});

const styles = ['--input', 'src/global.css', '--content', '{components,src}/**/*.{ts,tsx}', '--minify'];
execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), ...styles, '-o', `${OUTPUT}/index.css`], {
  cwd: FRONTEND,
  stdio: 'pipe',
});

const page = readFileSync(path.join(FRONTEND, 'public/index.html'), 'utf8');
writeFileSync(`${OUTPUT}/index.html`, page.replace('%WEB_TITLE%', 'Carpool').replace('</head>', `${HEAD}</head>`));
