import { test as base, expect } from '@playwright/test';
import { DEMO_PROJECT, emulatorEnv } from '@dev/emulatorEnv';
import { startMachines } from '@dev/machines';
import { demoNests } from '@dev/nests';
import { commit } from '@functions/store';
import { importJob } from '@office/jobs/importJob';
import { loginOf } from '../support/accounts';
import { aShop } from '../support/shop';
import { phoneOn } from './phone';

Object.assign(process.env, emulatorEnv());

export { expect };

/**
 * Removes what would slow each later test. Every phone lists all stations. The emulator re-runs the
 * listeners of a closed page on every write, until the security rules deny their user.
 */
export const cleanUpShop = shop =>
  commit(async tx => {
    for (const station of Object.values(shop.stations)) tx.remove('stations', station.id);
    for (const user of Object.values(shop.users)) tx.remove('users', user.id);
  });

export const test = base.extend({
  /** A workshop of this test's own, so that tests can run side by side. */
  async shop({ baseURL: _ }, provide) {
    const shop = await aShop();
    await provide(shop);
    await cleanUpShop(shop);
  },

  /** A missing export shows only at run time, so any page error fails the test. */
  async phone({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(phoneOn(page));
    expect(errors).toEqual([]);
  },

  /** The real gateway, serving the shop's machines. */
  async machines({ shop }, provide, testInfo) {
    const machines = await startMachines({
      settings: DEMO_PROJECT,
      login: await loginOf(shop.users.gateway),
      machineCodes: Object.values(shop.machines).map(machine => machine.code),
      folder: testInfo.outputPath('machines'),
    });
    await provide(machines);
    await machines.stop();
  },
});

/** Imports a generated nest (S355J2, 10 mm, plasma) through the real importer. */
export async function aNest(shop, changes = {}) {
  const request = {
    ...demoNests()[0],
    jobNo: `N-${shop.tag}`,
    project: shop.project.code,
    workshop: shop.workshop.code,
    ...changes,
  };
  const { jobs, parts } = await importJob(request, Date.now);
  return { job: jobs[0], parts: parts.map(({ part }) => part), program: request.program.bytes };
}
