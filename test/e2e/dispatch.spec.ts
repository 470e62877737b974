import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { actAs } from '@dev/actAs';
import { demoNests } from '@dev/nests';
import { openConfirmedJob, readMachineFile, sendToMachine } from './dispatchSteps';
import { aNest, expect, test } from './fixtures';

/** The import infers the machine type from a comment in the program. */
function loadPlasmaProgram() {
  const { CORPUS_DIR } = process.env;
  return CORPUS_DIR
    ? readFileSync(join(CORPUS_DIR, 'gcode/sheetcam-linuxcnc-plasmatest.ngc'))
    : Buffer.concat([Buffer.from('(Process: Plasma)\r\n'), demoNests()[0].program.bytes]);
}

const runOfficeCommand = args =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'office/main.ts', ...args]);

test('acceptance 4: a laser job is acknowledged by a laser machine and becomes dispatched', async ({
  page,
  phone,
  shop,
  machines,
}) => {
  const laserNest = demoNests().find(nest => nest.machineType === 'laser');
  const jobNo = `L-${shop.tag}`;
  const { program } = await openConfirmedJob(phone, shop, { ...laserNest, jobNo });

  await phone.tap('Send to machine');
  await expect(page.getByRole('radio', { name: /^PL-1.*this job needs laser/ })).toBeDisabled();
  await phone.tap('Send to LS-1');

  await expect(phone.text(`Stored on LS-1 as ${jobNo}.NC`)).toBeVisible();
  await expect(page.getByRole('listitem').last()).toContainText(/Acknowledged.*verified/);
  expect(readMachineFile(machines, 'LS-1', `${jobNo}.NC`)).toEqual(program);
  await phone.tap('Back to the job');
  await expect(phone.text('Laser · Dispatched')).toBeVisible();
});

test('an imported program reaches a plasma machine byte for byte', async ({
  page,
  phone,
  shop,
  machines,
}, testInfo) => {
  const jobNo = `N-${shop.tag}`;
  const program = loadPlasmaProgram();
  const programPath = testInfo.outputPath(`${jobNo}.ngc`);
  writeFileSync(programPath, program);
  await runOfficeCommand([
    ...['import-job', programPath, '--material=S355J2', '--thickness=10', '--plate=3000x1500'],
    // Required only because the tests' shops share one database.
    ...[`--project=${shop.project.code}`, `--workshop=${shop.workshop.code}`],
  ]);

  await phone.signIn(shop.users.operator);
  await phone.openJob({ jobNo });
  const drawing = await page.getByRole('img', { name: `Drawing of ${jobNo}` }).boundingBox();
  await page.mouse.move(drawing.x + drawing.width / 2, drawing.y + drawing.height / 2);
  await page.mouse.wheel(0, -300);
  // The Fit button appears only while the drawing is zoomed in.
  await expect(phone.button('Fit')).toBeVisible();

  await phone.tap('Confirm data transfer');
  await phone.field('Plate ID').fill(`P-${shop.tag}`);
  await phone.field('Heat number').fill('0724518');
  await phone.field('Measured thickness').fill('10.1');
  await phone.tap('Confirm plate');
  await phone.tap('Send to machine');
  await sendToMachine(page, 'PL-1');

  await expect(phone.text(`Stored on PL-1 as ${jobNo}.NC`)).toBeVisible();
  expect(readMachineFile(machines, 'PL-1', `${jobNo}.NC`)).toEqual(program);
});

test('an open job is acknowledged in at most 7 taps, one scan and the thickness', async ({
  page,
  phone,
  shop,
  machines: _,
}) => {
  const { job } = await aNest(shop);
  await phone.signIn(shop.users.operator);
  await phone.openJob(job);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });

  await phone.tap('Confirm data transfer');
  await phone.tap('Scan plate label');
  await phone.scan(`钢板号：P-${shop.tag}\n炉号：0724518\n牌号：S355J2+N\n规格：10×1500×3000`);
  await expect(phone.field('Measured thickness')).toBeFocused();
  // One input event: react-native-web selects the text on a timer after focus, between keystrokes.
  await page.keyboard.insertText('10,2');
  await phone.tap('Confirm plate');
  await phone.tap('Send to machine');
  // The worst case: two machines are compatible, and neither is the default.
  await sendToMachine(page, 'PL-2');

  await expect(phone.text(`Stored on PL-2 as ${job.jobNo}.NC`)).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(6);
});

test("a colleague's dispatch stays live on the job after a restart", async ({
  phone,
  shop,
  machines,
}) => {
  const { job } = await openConfirmedJob(phone, shop);
  await machines.setMode('PL-1', 'silent');
  const input = { id: randomUUID(), jobId: job.id, machineId: shop.machines.plasma.id };
  await actAs(shop.users.operator2).call('dispatchJob', input);
  await expect(phone.text('Sending to PL-1')).toBeVisible();

  await phone.restart();
  await phone.openJob(job);
  await expect(phone.text('Sending to PL-1')).toBeVisible();
  await machines.setMode('PL-1', 'working');

  await expect(phone.text(`Stored on PL-1 as ${job.jobNo}.NC`)).toBeVisible();
});

test('the countdown follows the server when the phone clock is 10 minutes fast', async ({
  page,
  phone,
  shop,
  machines,
}) => {
  await page.clock.setSystemTime(Date.now() + 600_000);
  await openConfirmedJob(phone, shop);
  await machines.setMode('PL-1', 'silent');

  await phone.tap('Send to machine');
  await sendToMachine(page, 'PL-1');

  await expect(phone.text(/^[1-9]\d s left$/)).toBeVisible();
  // Lets the gateway stop without waiting for the stalled delivery.
  await machines.setMode('PL-1', 'working');
});

test('sending elsewhere after a failure needs a confirmation that names the first machine', async ({
  page,
  phone,
  shop,
  machines,
}) => {
  const { job } = await openConfirmedJob(phone, shop);
  await machines.setMode('PL-1', 'silent');
  await phone.tap('Send to machine');
  await sendToMachine(page, 'PL-1');
  await expect(phone.text('Picked up in the workshop')).toBeVisible();
  await machines.setMode('PL-1', 'offline');
  await expect(phone.text('You can retry once PL-1 is online.')).toBeVisible();

  await phone.tap('Another machine');
  await sendToMachine(page, 'PL-2');
  await expect(page.getByRole('dialog')).toContainText(`${job.jobNo}.NC may already be on PL-1`);
  await phone.tap('Resend to PL-2');

  await expect(phone.text(`Stored on PL-2 as ${job.jobNo}.NC`)).toBeVisible();
  await expect(phone.text('May be there')).toBeVisible();
});

test('sending is disabled while the phone is offline', async ({ page, phone, shop }) => {
  await openConfirmedJob(phone, shop);
  await phone.tap('Send to machine');
  await page.getByRole('radio', { name: /^PL-1/ }).click();

  await phone.network('none');
  await expect(phone.text('This needs a network connection.')).toBeVisible();
  await expect(phone.button('Send to PL-1')).toBeDisabled();

  await phone.network('working');
  await expect(phone.button('Send to PL-1')).toBeEnabled();
});
