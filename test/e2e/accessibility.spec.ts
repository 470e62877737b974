import AxeBuilder from '@axe-core/playwright';
import { performTaps, signInAsForeman, waitForText } from '@dev/browserNavigation';
import { SCREEN_ROUTES } from '@dev/screenRoutes';
import { expect, test } from './fixtures';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

async function returnToHome(phone) {
  const backButton = phone.button(/^(Back|Close)$/);
  while (await backButton.isVisible()) await backButton.click();
  await phone.tab('Home');
}

test.beforeEach(({ page }) => page.goto('/'));

test('axe finds no serious violation on the sign-in screen', async ({ page, phone }) => {
  await phone.tap('Sign in');
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('axe finds no serious violation on any signed-in screen', async ({ page, phone }) => {
  test.slow();
  await signInAsForeman(page);
  for (const { screenName, taps, readyText } of SCREEN_ROUTES) {
    await performTaps(page, taps);
    await waitForText(page, readyText);
    expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
    await returnToHome(phone);
  }
});
