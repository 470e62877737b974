import { expect } from '@playwright/test';
import { createTouchDriver } from '@dev/fingers';

/** Drives the visible drawing by touch. Plate points are millimetres on an unturned plate. */
export async function createStageDriver(page) {
  const stage = page.getByRole('img', { name: /^Drawing of/ });
  const touch = await createTouchDriver(page);

  /** `scale` is in points per millimetre, and `x` and `y` are the origin's screen position. */
  const getTransform = () =>
    stage.evaluate(element => {
      const { a, e, f } = new window.DOMMatrix(element.firstChild.style.transform);
      const { x, y, width, height } = element.getBoundingClientRect();
      return { scale: a, x: x + width / 2 + e, y: y + height / 2 + f };
    });

  /** Whether the camera is still for several frames, with its top sheet drawn at screen scale. */
  const isSettled = () =>
    stage.evaluate(async element => {
      const before = element.firstChild.style.transform;
      for (let frame = 0; frame < 8; frame++) await new Promise(window.requestAnimationFrame);
      const sheet = [...element.querySelectorAll('[data-testid=sheet]')].at(-1);
      const blur = sheet ? sheet.getBoundingClientRect().width - sheet.offsetWidth : 0;
      return element.firstChild.style.transform === before && Math.abs(blur) < 1;
    });

  async function waitUntilSettled() {
    await expect.poll(isSettled, { intervals: [0] }).toBe(true);
    return getTransform();
  }

  async function getScreenPoint(platePoint) {
    const { scale, x, y } = await waitUntilSettled();
    return { x: x + platePoint.x * scale, y: y - platePoint.y * scale };
  }

  async function tapPlate(platePoint) {
    const { x, y } = await getScreenPoint(platePoint);
    await page.touchscreen.tap(x, y);
  }

  /** Freezes the page's clock, so that a loaded machine cannot delay the second tap too long. */
  async function sendDoubleTap(point) {
    const originalNow = await page.evaluateHandle(() => {
      const { now } = Date;
      const frozenTime = now();
      Date.now = () => frozenTime;
      return now;
    });
    await touch.sendDoubleTap(point);
    await waitUntilSettled();
    await originalNow.evaluate(now => void (Date.now = now));
  }

  return { ...touch, sendDoubleTap, locator: stage, waitUntilSettled, getScreenPoint, tapPlate };
}
