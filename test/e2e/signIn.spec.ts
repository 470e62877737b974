import { DAY } from '@core/shop/time';
import { putAll } from '@functions/store';
import { loginOf } from '../support/accounts';
import { expect, test } from './fixtures';

test.describe('sign-in errors', () => {
  test.beforeEach(({ page }) => page.goto('/'));

  test('a wrong password shows "Wrong credentials"', async ({ phone, shop }) => {
    await phone.enter({ ...(await loginOf(shop.users.operator)), password: 'incorrect' });
    await expect(phone.text('Wrong credentials')).toBeVisible();
  });

  test('a disabled account shows "Account disabled"', async ({ phone, shop }) => {
    await phone.enter(await loginOf({ ...shop.users.operator, active: false }));
    await expect(phone.text('Account disabled')).toBeVisible();
  });

  test('signing in offline shows "No network"', async ({ phone, shop }) => {
    await phone.network('none');
    await phone.enter(await loginOf(shop.users.operator));
    await expect(phone.text('No network')).toBeVisible();
  });
});

const COMMON_TILES = ['Approvals', 'Part Query', 'My Performance'];
const TILES_BY_ROLE = {
  operator: ['Nesting Jobs', 'Part Issue'],
  receiver: ['Part Issue', 'Part Receipt', 'Process Report'],
  inspector: ['Quality Inspection'],
  supervisor: ['Nesting Jobs', 'Report Management'],
};
const ALL_TILES = new Set([...COMMON_TILES, ...Object.values(TILES_BY_ROLE).flat()]);

for (const [role, roleTiles] of Object.entries(TILES_BY_ROLE)) {
  test(`Home shows only the tiles of the ${role} role`, async ({ phone, shop }) => {
    await phone.signIn(shop.users[role]);
    const expectedTiles = [...COMMON_TILES, ...roleTiles];
    for (const tile of ALL_TILES) {
      await expect(phone.text(tile)).toHaveCount(expectedTiles.includes(tile) ? 1 : 0);
    }
  });
}

test('disabling a signed-in account ends its session', async ({ phone, shop }) => {
  await phone.signIn(shop.users.operator);
  await putAll('users', [{ ...shop.users.operator, active: false }]);
  await expect(phone.text('Account disabled')).toBeVisible();
});

test('a cached session opens offline for 7 days and no longer', async ({ page, phone, shop }) => {
  await phone.signIn(shop.users.operator);
  await phone.network('none');

  await page.clock.setSystemTime(Date.now() + 6.9 * DAY);
  await phone.restart();
  await expect(phone.text('Offline. Showing what is saved')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 7.1 * DAY);
  await phone.restart();
  await expect(phone.text('offline for 7 days')).toBeVisible();
});
