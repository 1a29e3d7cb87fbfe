// `carpool reconcile` and `carpool check-payments`. Both end with status 1 when they find a fault.
import type { Command } from 'commander';
import { PAYMENTS_CHECKS, type TestTokens } from '../ports/payments-checks';
import { loadPaymentsAdapter } from '../ports/payments-port';
import { reconcile } from '../service/reconcile-service';
import { addMaintenanceCommand } from './maintenance-command';

async function checkAdapter(modulePath: string, tokens: TestTokens): Promise<void> {
  const port = await loadPaymentsAdapter(modulePath);
  for (const [name, check] of Object.entries(PAYMENTS_CHECKS)) {
    try {
      await check(port, tokens);
      console.log(`ok      ${name}`);
    } catch (error) {
      console.log(`FAILED  ${name}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}

export function addMoneyCommands(program: Command): void {
  addMaintenanceCommand(program, 'reconcile', 'compare the ledger with the processor’s records', async (app) => {
    const { recordCount, openStepCount, differences } = await reconcile(app);
    for (const difference of differences) console.log(difference);
    console.log(`Records: ${recordCount}. Steps still open: ${openStepCount}. Differences: ${differences.length}.`);
    if (differences.length > 0) process.exitCode = 1;
  });

  program
    .command('check-payments <module>')
    .description('run the contract suite against a payments adapter, on the processor’s test account')
    .requiredOption('--card <token>', 'a card that is approved')
    .requiredOption('--declined-card <token>', 'a card that is declined')
    .requiredOption('--account <token>', 'a payout account that works')
    .requiredOption('--failing-account <token>', 'a payout account that fails')
    .action(checkAdapter);
}
