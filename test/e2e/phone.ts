import { expect } from '@playwright/test';
import { loginOf } from '../support/accounts';

/** The app in a page, as its user sees it. Screens under the top one are hidden, and never match. */
export function phoneOn(page) {
  const text = words => page.getByText(words).filter({ visible: true });
  const button = name => page.getByRole('button', { name, exact: typeof name === 'string' });
  const field = name => page.getByRole('textbox', { name, exact: typeof name === 'string' });
  const send = (type, detail) =>
    page.evaluate(event => window.dispatchEvent(new window.CustomEvent(event.type, event)), {
      type,
      detail,
    });

  async function enter({ email, password }) {
    await field('Company email').fill(email);
    await field('Password').fill(password);
    await button('Sign in').click();
  }

  return {
    text,
    button,
    field,
    enter,
    tap: name => button(name).click(),
    tab: name => page.getByRole('tab', { name, exact: true }).click(),

    /** Signs in a user of `aShop`, or with a `{ email, password }`. */
    async signIn(user, { chinese = false } = {}) {
      if (page.url() === 'about:blank') await page.goto('/');
      await enter(user.password ? user : await loginOf(user));
      await expect(text(/^TORCHSIDE$/)).toBeVisible();
      if (!chinese) return;
      await this.tab('Me');
      await this.tap('Settings');
      await page.getByRole('radio', { name: '简体中文' }).click();
      await this.tap('返回');
      await this.tab('首页');
    },

    /** Starts the app again, which opens on Home. */
    restart: () => page.reload(),

    async signOut() {
      await this.restart();
      await this.tab('Me');
      await this.tap('Sign out');
    },

    async openJob(job) {
      await this.tap(/Nesting Jobs/);
      await this.tap(new RegExp(`^${job.jobNo}`));
      await expect(button(/^Report cut:/)).toBeVisible();
    },

    /** Holds a label before the scanner, once that is open. */
    async scan(label) {
      await page.getByTestId('camera').waitFor();
      await send('label', label);
    },

    /** `working`, `none`, or `hanging` for Wi-Fi with no way out. It survives a restart. */
    network: network => send('switch', { network }),
    /** `working`, `denied` or `absent`. */
    camera: camera => send('switch', { camera }),
  };
}
