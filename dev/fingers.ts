import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import type { Point } from '@core/drawing/types';

/** A touchscreen samples at about 120 Hz. */
const SAMPLE_INTERVAL_MS = 8;

type TouchType = 'touchStart' | 'touchMove' | 'touchEnd';

/** Multi-touch input for Chromium. Playwright's own touchscreen can only tap. */
export async function createTouchDriver(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: TouchType, points: Point[], timeMs = Date.now()) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
      timestamp: timeMs / 1000,
    });

  /**
   * Moves the pointers as `progress` runs from 0 to 1, holds them for `holdMs`, and lifts them.
   * As on a touchscreen, samples have evenly spaced timestamps and do not wait for a busy page.
   */
  async function runGesture(
    getPoints: (progress: number) => Point[],
    durationMs: number,
    holdMs = 0,
  ) {
    await sendTouch('touchStart', getPoints(0));
    const sampleCount = Math.ceil(durationMs / SAMPLE_INTERVAL_MS);
    const moves = [];
    let timeMs = Date.now();
    for (let sample = 1; sample <= sampleCount; sample++) {
      timeMs += SAMPLE_INTERVAL_MS;
      await sleep(Math.max(0, timeMs - Date.now()));
      moves.push(sendTouch('touchMove', getPoints(sample / sampleCount), timeMs));
    }
    await Promise.all([...moves, sleep(holdMs)]);
    await sendTouch('touchEnd', [], timeMs + holdMs);
  }

  const sendPinch = ({ x, y }: Point, startSpan: number, endSpan: number, durationMs = 300) =>
    runGesture(progress => {
      const halfSpan = (startSpan + (endSpan - startSpan) * progress) / 2;
      return [
        { x: x - halfSpan, y },
        { x: x + halfSpan, y },
      ];
    }, durationMs);

  /** With a `holdMs` of 0, the drag ends as a fling. */
  const sendDrag = (start: Point, offset: Point, durationMs = 200, holdMs = 0) =>
    runGesture(
      progress => [{ x: start.x + offset.x * progress, y: start.y + offset.y * progress }],
      durationMs,
      holdMs,
    );

  async function sendDoubleTap(point: Point) {
    const sendTap = () => [sendTouch('touchStart', [point]), sendTouch('touchEnd', [])];
    await Promise.all([...sendTap(), ...sendTap()]);
  }

  return { sendPinch, sendDrag, sendDoubleTap };
}
