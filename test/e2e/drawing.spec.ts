import { randomUUID } from 'node:crypto';
import { encodeDrawing } from '@core/drawing/codec';
import { distance } from '@core/drawing/edges';
import { putMedia, sha256 } from '@functions/store';
import { aJob, aShop } from '../support/shop';
import { createDrawing, createViewerNest } from '../support/viewerNest';
import { createStageDriver } from './drawingStage';
import { aNest, cleanUpShop, expect, test } from './fixtures';
import { phoneOn } from './phone';

// Points on the plate of createViewerNest, in millimetres.
const NESTED_PIECE = { x: 1250, y: 1250 };
const SMALL_HOLE = { x: 1050, y: 1050 };
const BRACKET = { x: 3600, y: 500 };
const LOWER_SPLICE = { x: 5800, y: 600 };
const UPPER_SPLICE = { x: 5800, y: 1800 };
const PLATE_CENTRE = { x: 6000, y: 1250 };

let page, phone, stage, shop, job, pageErrors;

const getCard = name => page.getByRole('region', { name, exact: true });
const getFigure = name => page.getByRole('group', { name });
const getScale = async () => (await stage.waitUntilSettled()).scale;

async function openFullScreen() {
  await phone.openJob(job);
  await phone.tap('Open the drawing');
  return stage.waitUntilSettled();
}

async function openPart(partNo) {
  await phone.openJob(job);
  await phone.tap(new RegExp(`^${partNo}`));
  return stage.waitUntilSettled();
}

/** Fails unless `platePoint` is on the screen, with no bar or card over it. */
async function expectUncovered(platePoint) {
  const isUncovered = async () =>
    stage.locator.evaluate(
      (element, { x, y }) => element.contains(window.document.elementFromPoint(x, y)),
      await stage.getScreenPoint(platePoint),
    );
  await expect.poll(isUncovered).toBe(true);
}

// Signing in takes longer than most of these tests, so they share one page and start from Home.
test.describe.configure({ mode: 'default' });

test.afterAll(() => cleanUpShop(shop));

test.beforeAll(async ({ browser }) => {
  shop = await aShop();
  ({ job } = await aNest(shop, { ...createViewerNest(), jobNo: `V-${shop.tag}` }));
  page = await browser.newPage({ hasTouch: true });
  pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack));
  await page.addInitScript(() => {
    window.wakeLockCount = 0;
    window.navigator.wakeLock.request = async () => {
      window.wakeLockCount++;
      return { release: () => window.wakeLockCount-- };
    };
  });
  phone = phoneOn(page);
  await phone.signIn(shop.users.operator);
  stage = await createStageDriver(page);
});

test.afterEach(async () => {
  const backButton = phone.button(/^(Close|Back)$/);
  while (await backButton.isVisible()) await backButton.click();
  expect(pageErrors).toEqual([]);
});

test.afterAll(() => page.close());

test.describe('in the job detail', () => {
  test('a tap on a piece inside a hole shows the figures of its part record', async () => {
    await phone.openJob(job);
    await stage.tapPlate(NESTED_PIECE);
    await expect(getCard('BP-1')).toContainText(/1 piece.*2,459\smm.*0\.360\sm².*28\.25\skg/);
  });

  test('full screen opens on the tapped piece', async () => {
    await phone.openJob(job);
    await stage.tapPlate(UPPER_SPLICE);
    await expect(getCard('SP-4')).toContainText('2 of 3');
    await phone.tap('Open the drawing');
    await expectUncovered(UPPER_SPLICE);
    await expect(getCard('SP-4')).toContainText('2 of 3');
  });

  test('one finger scrolls the page while the drawing is fitted', async () => {
    await phone.openJob(job);
    const start = await stage.getScreenPoint(PLATE_CENTRE);
    const { y } = await stage.locator.boundingBox();
    await stage.sendDrag(start, { x: 0, y: -80 }, 200, 100);
    await stage.waitUntilSettled();
    expect((await stage.locator.boundingBox()).y).toBeLessThan(y);
  });

  test('one finger pans the drawing, and not the page, once it is zoomed in', async () => {
    await phone.openJob(job);
    const start = await stage.getScreenPoint(PLATE_CENTRE);
    const frame = await stage.locator.boundingBox();
    await stage.sendDoubleTap(start);
    const before = await stage.waitUntilSettled();
    await stage.sendDrag(start, { x: 0, y: -80 }, 200, 100);
    expect((await stage.waitUntilSettled()).y).toBeLessThan(before.y - 40);
    expect(await stage.locator.boundingBox()).toEqual(frame);
  });
});

test.describe('camera', () => {
  test('a pinch zooms about the fingers', async () => {
    const fitted = await openFullScreen();
    const focalPoint = await stage.getScreenPoint(BRACKET);
    await stage.sendPinch(focalPoint, 40, 240, 600);
    expect(await getScale()).toBeGreaterThan(1.5 * fitted.scale);
    expect(distance(await stage.getScreenPoint(BRACKET), focalPoint)).toBeLessThan(12);
  });

  test('a double tap zooms in threefold, and selects nothing', async () => {
    const fitted = await openFullScreen();
    await stage.sendDoubleTap(await stage.getScreenPoint(BRACKET));
    expect((await getScale()) / fitted.scale).toBeCloseTo(3);
    await expect(getCard('BR-2')).toBeHidden();
  });

  test('the wheel zooms until a 5 mm hole on the 12 m plate is 200 points wide', async () => {
    await openPart('BP-1');
    const { x, y } = await stage.getScreenPoint(SMALL_HOLE);
    await page.mouse.move(x, y);
    for (let step = 0; step < 12; step++) await page.mouse.wheel(0, -300);
    expect(5 * (await getScale())).toBeCloseTo(200);
  });

  test('a fling continues after the finger lifts', async () => {
    const before = await openPart('BR-2');
    await stage.sendDrag({ x: 300, y: 400 }, { x: -150, y: 0 }, 120);
    expect(before.x - (await stage.waitUntilSettled()).x).toBeGreaterThan(200);
  });

  test('a pan stops with the edge of the plate at the centre', async () => {
    await openPart('BP-1');
    await stage.sendDrag({ x: 10, y: 400 }, { x: 370, y: 0 }, 120);
    expect((await stage.waitUntilSettled()).x).toBeCloseTo(195, 0);
  });

  test('Fit shows the whole plate again', async () => {
    await openPart('BP-1');
    await phone.tap('Fit');
    await expectUncovered({ x: 0, y: 0 });
    await expectUncovered({ x: 12_000, y: 2500 });
  });

  test('Turn lays the length of the plate along the height of the screen', async () => {
    await openFullScreen();
    await phone.tap('Turn');
    expect(12_000 * (await getScale())).toBeGreaterThan(650);
  });

  test('the selected piece stays uncovered when the phone rotates', async () => {
    await openPart('BR-2');
    const portrait = page.viewportSize();
    await page.setViewportSize({ width: 740, height: 360 });
    await expectUncovered({ x: 3000, y: 200 });
    await expectUncovered({ x: 4200, y: 800 });
    await page.setViewportSize(portrait);
  });
});

test.describe('tools', () => {
  test('a near miss by a finger that rolls still selects the piece', async () => {
    await openFullScreen();
    const { x, y } = await stage.getScreenPoint({ x: 3600, y: 200 });
    await stage.sendDrag({ x, y: y + 15 }, { x: 9, y: 0 }, 60);
    await expect(getCard('BR-2')).toBeVisible();
  });

  test('a piece moves clear of the card that its tap opens', async () => {
    await openFullScreen();
    await stage.sendDoubleTap(await stage.getScreenPoint(UPPER_SPLICE));
    await stage.sendDoubleTap(await stage.getScreenPoint(UPPER_SPLICE));
    await stage.tapPlate(LOWER_SPLICE);
    await expect(getCard('SP-4')).toContainText('1 of 3');
    await expectUncovered(LOWER_SPLICE);
  });

  test('a search moves to the part', async () => {
    const fitted = await openFullScreen();
    await phone.tap('Find a part');
    await page.getByPlaceholder('Part number').fill('br2');
    await page.keyboard.press('Enter');
    await expect(getCard('BR-2')).toBeVisible();
    await expectUncovered(BRACKET);
    expect(await getScale()).toBeGreaterThan(3 * fitted.scale);
  });

  test('Previous wraps around to the last piece, and the minimap follows', async () => {
    await openPart('SP-4');
    const marker = page.getByTestId('minimap-marker');
    const { x } = await marker.boundingBox();
    await phone.tap('Previous piece');
    await expect(getCard('SP-4')).toContainText('3 of 3');
    await expectUncovered({ x: 11_400, y: 1200 });
    expect((await marker.boundingBox()).x).toBeGreaterThan(x + 20);
  });

  test('each layer can be switched off', async () => {
    await openFullScreen();
    await phone.tap('Layers');
    const layers = {
      Labels: stage.locator.getByText('SP-4').first(),
      Marking: stage.locator.locator('path[stroke="#7DE3F4" i]'),
      'Bend lines': stage.locator.locator('path[stroke-dasharray]'),
    };
    for (const [name, content] of Object.entries(layers)) {
      await expect(content).toBeAttached();
      await page.getByRole('switch', { name }).click();
      await expect(content).not.toBeAttached();
    }
  });

  test('the slider steps through the cut path', async () => {
    await openFullScreen();
    await phone.tap('Cut path');
    await expect(getFigure('Pierces: 27')).toBeVisible();
    await stage.waitUntilSettled();
    const { x, y, width } = await page.getByRole('slider').boundingBox();
    await stage.sendDrag({ x: x + width - 10, y: y + 20 }, { x: 10 - width / 2, y: 0 });
    await expect(getCard('Cut path')).toContainText('14 of 27');
  });

  test('Measure snaps to a hole centre and to a corner', async () => {
    await openPart('SP-4');
    await phone.tap('Measure');
    await stage.tapPlate({ x: 5160, y: 420 });
    await stage.tapPlate({ x: 6650, y: 1040 });
    await expect(getCard('Measure')).toContainText(/From a centre \(Ø60\smm\) to a corner/);
    await expect(getFigure(/Distance: 1,606\.2\smm/)).toBeVisible();
  });

  test('the display stays on until the job is left', async () => {
    const getWakeLockCount = () => page.evaluate(() => window.wakeLockCount);
    await openFullScreen();
    await expect.poll(getWakeLockCount).toBe(1);
    await phone.tap('Close');
    await phone.tap('Back');
    await expect.poll(getWakeLockCount).toBe(0);
  });
});

test.describe('sources', () => {
  /** Media is stored by content hash, so these bytes are on neither the server nor the device. */
  const encodeUniqueDrawing = () => encodeDrawing({ ...createDrawing(), partNos: [randomUUID()] });

  async function createPictureJob(bytes) {
    const picture = { type: 'png', ...page.viewportSize() };
    return (await aJob(shop, { picture, drawingKey: await putMedia(bytes) })).job;
  }

  test('a part has its own drawing', async () => {
    await phone.tap(/Part Query/);
    await page.locator('input:visible').fill('BR-2');
    await phone.button(/^BR-2/).first().click();
    await phone.tap('Open the drawing');
    await expect(stage.locator).toHaveText('BR-2');
    await expect(phone.button('Measure')).toBeVisible();
  });

  test('a picture zooms in the same frame', async () => {
    await phone.openJob(await createPictureJob(await page.screenshot()));
    await stage.waitUntilSettled();
    const image = stage.locator.locator('img');
    const { x, y, width, height } = await image.boundingBox();
    await stage.sendDoubleTap({ x: x + width / 2, y: y + height / 2 });
    await stage.waitUntilSettled();
    expect((await image.boundingBox()).width / width).toBeCloseTo(3);
  });

  test('a picture that cannot be decoded is reported as damaged', async () => {
    await phone.openJob(await createPictureJob(Buffer.from('not a PNG')));
    await expect(phone.text(/It is damaged/)).toBeVisible();
  });

  test('a damaged drawing leaves the job usable', async () => {
    const drawingKey = await putMedia(Buffer.from('not a drawing'));
    await phone.openJob((await aJob(shop, { drawingKey })).job);
    await expect(phone.text(/It is damaged/)).toBeVisible();
    await expect(phone.button('Confirm data transfer')).toBeEnabled();
  });

  test('Retry loads a drawing that the server was missing', async () => {
    const bytes = encodeUniqueDrawing();
    await phone.openJob((await aJob(shop, { drawingKey: sha256(bytes) })).job);
    await expect(phone.text(/The server does not have it/)).toBeVisible();
    await putMedia(bytes);
    await phone.tap('Retry');
    await expect(stage.locator).toBeVisible();
  });

  test('an uncached drawing loads by itself when the network returns', async () => {
    const drawingKey = await putMedia(encodeUniqueDrawing());
    await page.route('**/getMedia', route => route.abort(), { times: 1 });
    await phone.openJob((await aJob(shop, { drawingKey })).job);
    await expect(phone.button('Retry')).toBeVisible();
    await phone.network('none');
    await expect(phone.text(/It will open when the network returns/)).toBeVisible();
    await phone.network('working');
    await expect(stage.locator).toBeVisible();
  });

  test('a drawing that was opened before opens offline', async () => {
    await phone.openJob(job);
    await stage.waitUntilSettled();
    await phone.network('none');
    await phone.restart();
    await phone.openJob(job);
    await expect(stage.locator).toBeVisible();
    await phone.network('working');
  });
});
