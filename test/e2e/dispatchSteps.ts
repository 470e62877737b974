import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { confirmPlate } from '../support/work';
import { aNest } from './fixtures';

/** Imports a nest, confirms its plate, and opens the job as the shop's operator. */
export async function openConfirmedJob(phone, shop, nestOptions = {}) {
  const nest = await aNest(shop, nestOptions);
  await confirmPlate(shop, nest.job);
  await phone.signIn(shop.users.operator);
  await phone.openJob(nest.job);
  return nest;
}

/** Selects a machine on the open "Send to machine" screen, and taps the send button. */
export async function sendToMachine(page, machineCode) {
  await page.getByRole('radio', { name: new RegExp(`^${machineCode}`) }).click();
  await page.getByRole('button', { name: `Send to ${machineCode}` }).click();
}

export const readMachineFile = (machines, machineCode, fileName) =>
  readFileSync(join(machines.folderOf(machineCode), fileName));
