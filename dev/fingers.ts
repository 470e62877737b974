import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import type { Point } from '@core/drawing/types';

/** A phone's screen reports about 120 times a second. */
const REPORT_MS = 8;

/** Real touches in Chromium. Playwright's own touchscreen can only tap. */
export async function fingersOn(page: Page) {
  const chromium = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    chromium.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });

  /** Puts fingers down, moves them by `at` as its share runs from 0 to 1, and lifts them. */
  async function stroke(ms: number, at: (share: number) => Point[], restMs = 0) {
    await send('touchStart', at(0));
    const start = performance.now();
    // A screen does not wait for a busy page, so neither do these reports.
    const reports = [];
    for (let share = 0; share < 1;) {
      await sleep(REPORT_MS);
      share = Math.min(1, (performance.now() - start) / ms);
      reports.push(send('touchMove', at(share)));
    }
    if (restMs > 0) await Promise.all(reports).then(() => sleep(restMs));
    await Promise.all([...reports, send('touchEnd', [])]);
  }

  const pinch = ({ x, y }: Point, fromGap: number, toGap: number, ms = 300) =>
    stroke(ms, share => {
      const half = (fromGap + (toGap - fromGap) * share) / 2;
      return [
        { x: x - half, y },
        { x: x + half, y },
      ];
    });

  /** With no rest before the finger lifts, it is a fling. */
  const drag = (from: Point, by: Point, ms = 200, restMs = 0) =>
    stroke(ms, share => [{ x: from.x + by.x * share, y: from.y + by.y * share }], restMs);

  return { pinch, drag };
}
