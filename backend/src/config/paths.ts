// Where the files that ship with the server are.
import { fileURLToPath } from 'node:url';

/** `relativePath` starts at the package root. The bundle, backend/dist/bin/carpool.js, lies as deep as this file. */
export function assetPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url));
}
