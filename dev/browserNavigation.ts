import type { Page } from '@playwright/test';
import { addressOf, PASSWORD } from './demo/cast';
import type { Tap } from './screenRoutes';

export const locateTapTarget = (page: Page, { role, name }: Tap) =>
  page.getByRole(role, { name }).first();

export const waitForText = (page: Page, text: RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export async function performTaps(page: Page, taps: Tap[]): Promise<void> {
  for (const tap of taps) await locateTapTarget(page, tap).click();
}

/** Signs in with the demo account that has every role, and waits for Home. */
export async function signInAsForeman(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Company email' }).fill(addressOf('foreman'));
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await waitForText(page, /Next on the table/);
}
