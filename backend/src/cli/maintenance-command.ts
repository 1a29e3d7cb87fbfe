// Commands that open the database, do one thing and end.
import type { Command } from 'commander';
import type { AppContext } from '../config/context';
import { readSettings } from '../config/settings';
import { openApp } from '../open-app';

/** They work on a live installation when SECRET_KEY is set, and otherwise on the sandbox. */
export function addMaintenanceCommand(
  parent: Command,
  usage: string,
  description: string,
  work: (app: AppContext, args: string[]) => unknown,
): void {
  const command = parent.command(usage).description(description);
  command.action(async () => {
    const { app, stop } = await openApp(readSettings(process.env.SECRET_KEY ? 'live' : 'sandbox', process.env));
    try {
      await work(app, command.args);
    } finally {
      await stop();
    }
  });
}
