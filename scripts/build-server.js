// Bundles the server and the domain into backend/dist. Packages stay outside, and load from node_modules.
// Rolldown keeps top-level constants as `const`, which V8 folds into hot loops; esbuild's `var` slows matching by a seventh.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'rolldown';

const root = path.join(import.meta.dirname, '..');
const packages = Object.keys(JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')).dependencies);

const { output } = await build({
  cwd: root,
  input: 'backend/src/cli/carpool.ts',
  platform: 'node',
  external: (id) => packages.some((name) => id === name || id.startsWith(`${name}/`)),
  transform: { target: 'node20' },
  write: false,
});

// Renamed into place, since test workers build while others start the command.
for (const { fileName, code } of output) {
  const file = path.join(root, 'backend/dist/bin', fileName);
  const draft = `${file}.${process.pid}`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(draft, code, { mode: 0o755 });
  renameSync(draft, file);
}
