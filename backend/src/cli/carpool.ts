#!/usr/bin/env node
// The `carpool` command.
import { Refusal } from '@carpool/domain/refusals/refusal';
import { Command } from 'commander';
import manifest from '../../../package.json';
import { StartupError } from '../config/settings';
import { provisionUser } from '../service/user-service';
import { addMaintenanceCommand } from './maintenance-command';
import { addMoneyCommands } from './money-commands';
import { runServer } from './server-command';

const program = new Command('carpool')
  .description('Long Distance Carpooling. Settings come from the environment: see docs/operations.md.')
  .version(manifest.version)
  .showHelpAfterError();

program
  .command('sandbox')
  .description('serve the app with local payments, an outbox, a movable clock and demo data')
  .action(() => runServer('sandbox'));

program
  .command('serve')
  .description('serve real users')
  .action(() => runServer('live'));

addMaintenanceCommand(program, 'migrate', 'bring the database’s tables up to date', () => {
  console.log('The database is up to date.');
});

addMoneyCommands(program);

const agents = program.command('agent').description('grant or withdraw the support agent role');
for (const [verb, isAgent] of [
  ['add', true],
  ['remove', false],
] as const) {
  addMaintenanceCommand(
    agents,
    `${verb} <contact>`,
    `${verb} an agent, by phone number or e-mail address`,
    async (app, [contact = '']) => {
      const user = await provisionUser(app, contact, { isAgent });
      console.log(`${user.contact} is ${isAgent ? 'now' : 'no longer'} a support agent.`);
    },
  );
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError || error instanceof Refusal ? error.message : error);
  process.exit(1);
}
