import { expect, type Page, test } from '@playwright/test';

import { openPreview } from './support/openPreview';

const VISIT_PATH = '/searches/lyon/visits/austerlitz';
const SCREEN_WIDTH = 390;
const STEP_COUNT = 10;
const STEP_DURATION_SECONDS = 0.016;

/** Moves each finger horizontally, from the first x of its pair to the second. */
async function dragFingers(page: Page, y: number, ...fingers: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps keep the drag's velocity independent of the machine's load.
  const startSeconds = Date.now() / 1000;
  const getTimestamp = (step: number) => startSeconds + step * STEP_DURATION_SECONDS;
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      timestamp: getTimestamp(step),
      touchPoints: fingers.map(([startX, endX], id) => ({
        id,
        y,
        x: startX + ((endX - startX) * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    timestamp: getTimestamp(STEP_COUNT),
    touchPoints: [],
  });
}

async function openViewer(page: Page) {
  await openPreview(page, `${VISIT_PATH}/photos`, { scenario: 'family' });
  const photo = page.getByRole('img', { name: 'Photo 1 of 5' }).locator('img').first();
  await photo.waitFor();
  return async () => (await photo.boundingBox())!;
}

test('a swipe on the carousel shows the next photo', async ({ page }) => {
  await openPreview(page, VISIT_PATH, { scenario: 'family' });
  await page.getByText('1 / 5').waitFor();

  await dragFingers(page, 180, [340, 40]);

  await expect(page.getByRole('button', { name: 'Open photo 2 of 5' })).toBeVisible();
});

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  await openViewer(page);

  await dragFingers(page, 420, [340, 40]);

  await expect(page.getByText('2 / 5')).toBeVisible();
});

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  const getPhotoBox = await openViewer(page);

  await page.mouse.dblclick(195, 420);
  await expect.poll(getPhotoBox).toMatchObject({ width: 2.5 * SCREEN_WIDTH });

  await page.mouse.dblclick(195, 420);
  await expect.poll(getPhotoBox).toMatchObject({ width: SCREEN_WIDTH });
});

test('after a pinch, a drag moves the photo as far as its edge', async ({ page }) => {
  const getPhotoBox = await openViewer(page);
  await dragFingers(page, 420, [135, 45], [255, 345]);
  await expect.poll(async () => (await getPhotoBox()).x).toBeLessThan(-50);

  await dragFingers(page, 420, [30, 380]);

  await expect.poll(async () => (await getPhotoBox()).x).toBeCloseTo(0, 0);
});
