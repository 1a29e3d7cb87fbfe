// Bundles the server and the domain into backend/dist. Packages stay outside, and load from node_modules.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const root = path.join(import.meta.dirname, '..');
const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));

const { outputFiles } = await build({
  absWorkingDir: root,
  entryPoints: { carpool: 'backend/src/cli/carpool.ts' },
  outdir: 'backend/dist/bin',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  write: false,
});

// Renamed into place, since test workers build while others start the command.
for (const file of outputFiles) {
  const draft = `${file.path}.${process.pid}`;
  mkdirSync(path.dirname(file.path), { recursive: true });
  writeFileSync(draft, file.contents, { mode: 0o755 });
  renameSync(draft, file.path);
}
