// Loads the module that an operator wrote for a port.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { StartupError } from '../config/settings';

/** The module's default export must be an object with each of `methods`. */
export async function loadAdapter<Port>(
  setting: string,
  modulePath: string,
  methods: (keyof Port & string)[],
): Promise<Port> {
  const loaded = (await import(pathToFileURL(path.resolve(modulePath)).href).catch((error: Error) => {
    throw new StartupError(`${setting}: ${error.message}`);
  })) as { default?: Record<string, unknown> };
  const missing = methods.filter((method) => typeof loaded.default?.[method] !== 'function');
  if (missing.length > 0) throw new StartupError(`${setting}: its default export lacks ${missing.join(', ')}.`);
  return loaded.default as Port;
}
