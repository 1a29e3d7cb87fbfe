// What the browser tests of bookings and money share.
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import type { Page } from '@playwright/test';
import type { ApiClient } from '../backend/harness/api-client';
import { publishTrip, type TripRequest } from '../backend/harness/trip-fixtures';

/** A driver's trip at $20 a seat, and a passenger who has never booked. */
export async function setUpRide(sandbox: ApiClient, changes: Partial<TripRequest> = {}) {
  const [driver, passenger] = await Promise.all([sandbox.createUser('Luc Gagnon'), sandbox.createUser('Ana Roy')]);
  return { driver, passenger, trip: await publishTrip(driver, { seatPriceCents: 2000, ...changes }) };
}

export function checkoutPath({ id, originPlace, destPlace }: Trip, seats = [1]) {
  return `/app/trip/${id}/checkout?pickupId=${originPlace.placeId}&dropoffId=${destPlace.placeId}&seatNumbers=${seats}`;
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const sheetButton = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name });
/** A line of money, named as "Total, $44.00". */
export const amount = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true }).first();

export async function enterCard(page: Page, number: string, submit = 'Use this card') {
  await button(page, 'Add a card').click();
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry date').pressSequentially('440');
  await page.getByLabel('Security code').fill('123');
  await button(page, submit).click();
}
