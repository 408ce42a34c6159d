import type {Page} from '@playwright/test';
import type {Point} from '@/engine/table/types';

/** Real multi-touch input, which Playwright's own touchscreen lacks. The page needs `hasTouch`. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let fingers: Point[] = [];

  async function dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) {
    fingers = points;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({x, y}, id) => ({x, y, id})),
    });
  }

  const pressFingers = (points: Point[]) =>
    dispatchTouches('touchStart', points);
  const liftFingers = () => dispatchTouches('touchEnd', []);

  async function moveFingers(targets: Point[], stepCount = 6) {
    const starts = fingers;
    for (let step = 1; step <= stepCount; step++) {
      const points = starts.map(({x, y}, index) => ({
        x: x + ((targets[index].x - x) * step) / stepCount,
        y: y + ((targets[index].y - y) * step) / stepCount,
      }));
      await dispatchTouches('touchMove', points);
    }
  }

  async function dragFingers(
    starts: Point[],
    targets: Point[],
    stepCount?: number,
  ) {
    await pressFingers(starts);
    await moveFingers(targets, stepCount);
    await liftFingers();
  }

  /** Moves two fingers, one above the other, from `startSpan` to `endSpan` points apart. */
  function pinchAbout({x, y}: Point, startSpan: number, endSpan: number) {
    const getFingers = (span: number) => [
      {x, y: y - span / 2},
      {x, y: y + span / 2},
    ];
    return dragFingers(getFingers(startSpan), getFingers(endSpan), 16);
  }

  return {pressFingers, moveFingers, liftFingers, dragFingers, pinchAbout};
}
