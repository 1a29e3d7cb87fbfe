// What the browser tests of Search and Publish share.
import type { Page } from '@playwright/test';
import { button } from './booking-steps';
import { expect } from './fixtures';

export const rideCards = (page: Page) => page.getByRole('button', { name: /free seats?|places? libres?/ });

export function resultsPath(from: string, to: string, date: string, seats = 1) {
  return `/app/results?from=${from}&to=${to}&date=${date}&seats=${seats}`;
}

/** Takes the first suggestion for what is typed. */
export async function choosePlace(page: Page, field: 'From' | 'To' | 'Add a stop', typed: string) {
  await button(page, new RegExp(`^${field}(,|$)`)).click();
  await page.getByLabel('City or meeting point').fill(typed);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The date must be within a month of the one that the field shows. */
export async function chooseDate(page: Page, field: string, date: string) {
  const name = new Date(date).toLocaleDateString('en-CA', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
  await button(page, new RegExp(`^${field},`)).click();
  await expect(button(page, 'Next month')).toBeVisible();
  for (const turn of ['Next month', 'Previous month', 'Previous month']) {
    if (!(await button(page, name).isVisible())) await button(page, turn).click();
  }
  await button(page, name).click();
}
