import { searchTokens } from '@core/search';
import { putAll, store } from '@functions/store';
import { expect, test } from './fixtures';

const PHONE_NUMBER = '+44 20 7946 0123';

test.describe('Employee Info', () => {
  test.beforeEach(async ({ shop }) => {
    const { id, name } = shop.users.receiver;
    const employeeNo = `E${shop.tag}`;
    await putAll('employees', [
      {
        id,
        name,
        employeeNo,
        department: 'Welding',
        position: 'Welder',
        onDuty: true,
        hiredAt: '2020-01-06',
        leftAt: null,
        search: searchTokens(name, employeeNo),
      },
    ]);
  });

  const saveContact = ({ users }, visibleTo) =>
    putAll('contacts', [{ id: users.receiver.id, phone: PHONE_NUMBER, visibleTo }]);

  async function searchForReceiver({ page, phone, shop }, viewerRole) {
    await phone.signIn(shop.users[viewerRole]);
    await phone.tab('Employees');
    await page.getByPlaceholder('Name or employee number').fill(`E${shop.tag}`);
    await expect(phone.text(/ · Welding · /)).toHaveText([`E${shop.tag} · Welding · Welder`]);
  }

  test('a colleague sees a number only while its owner shares it', async ({
    page,
    phone,
    shop,
  }) => {
    await saveContact(shop, 'colleagues');
    await searchForReceiver({ page, phone, shop }, 'operator');
    await expect(phone.button(PHONE_NUMBER)).toBeVisible();

    await saveContact(shop, 'supervisors');
    await expect(phone.button(PHONE_NUMBER)).toHaveCount(0);
  });

  test('a supervisor sees a hidden number', async ({ page, phone, shop }) => {
    await saveContact(shop, 'supervisors');
    await searchForReceiver({ page, phone, shop }, 'supervisor');
    await expect(phone.button(PHONE_NUMBER)).toBeVisible();
  });
});

test('a number saved in Personal Centre is hidden by default', async ({ phone, shop }) => {
  await phone.signIn(shop.users.operator);
  await phone.tab('Me');
  await phone.tap(/^Phone number/);
  await phone.field('Phone number').fill(PHONE_NUMBER);
  await phone.tap('Save');

  await expect
    .poll(() => store.get('contacts', shop.users.operator.id))
    .toMatchObject({ phone: PHONE_NUMBER, visibleTo: 'supervisors' });
});

test('the language setting survives a restart', async ({ phone, shop }) => {
  await phone.signIn(shop.users.operator, { chinese: true });
  await phone.restart();
  await expect(phone.text('首页')).toBeVisible();
});
