// The packed file, installed outside the checkout, serves the whole product.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect, test } from '@playwright/test';

test('`npm pack` gives a carpool command that works anywhere', async ({ page }) => {
  test.setTimeout(600_000);
  const folder = mkdtempSync(path.join(tmpdir(), 'carpool-package-'));
  const run = (command: string, args: string[], cwd = folder) =>
    execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe' });
  run('npm', ['pack', '--ignore-scripts', '--pack-destination', folder], process.cwd());
  run('npm', ['install', '--prefix', folder, '--prefer-offline', path.join(folder, readdirSync(folder)[0])]);
  expect(
    readdirSync(path.join(folder, 'node_modules')).filter((name) => /^@?(expo|react|metro)($|-)/.test(name)),
  ).toEqual([]);

  const carpool = path.join(folder, 'node_modules/.bin/carpool');
  expect(run(carpool, ['--help'])).toMatch(/sandbox.*serve.*migrate.*reconcile.*agent/s);
  const sandbox = spawn(carpool, ['sandbox'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    let url;
    for await (const line of createInterface(sandbox.stdout)) if ((url = /is ready at (\S+)/.exec(line)?.[1])) break;
    await page.goto(`${url}/console`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await page.goto(url);
    await page.getByRole('button', { name: /Demo Passenger/ }).click();
    await expect(page.getByText(/\b\d{6}\b/)).toBeVisible();
  } finally {
    if (sandbox.kill()) await once(sandbox, 'exit');
  }
  expect(run(carpool, ['reconcile'])).toContain('Differences: 0');
  rmSync(folder, { recursive: true });
});
